import type { ReactNode } from 'react';

import { DayList } from '@/components/DayList';
import { EmptyState } from '@/components/EmptyState';
import { InstructionsCard } from '@/components/InstructionsCard';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Row } from '@/components/Row';
import { StackScreen } from '@/components/StackScreen';
import type { RunLog } from '@/domain/runLog';
import { getRunName, joinDetails } from '@/hooks/textFormat';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { describeOutcome } from './runOutcome';
import { useRunHistory } from './useRunHistory';

const MISSING_RUN_STEPS = [
  'On the Schedules tab, check that “Follow phone alarm” is on and that your alarm is inside the active hours.',
  "Check that Home shows your alarm. Some wake-up apps don't tell Android about theirs.",
  'An alarm that you switch off before its sunrise starts leaves no entry.',
];

/** Users know a run by its wake time, which a test or an intent run does not have. */
function getListedTime({ trigger, timeline, startedAt }: RunLog): number {
  return trigger === 'alarm' || trigger === 'schedule' ? timeline.alarmAt : startedAt;
}

function RunRow({ run }: { run: RunLog }): ReactNode {
  const navigation = useAppNavigation();
  const { formatTime } = useTimeFormat();
  const { icon, color, summary } = describeOutcome(run);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={joinDetails(getRunName(run), formatTime(getListedTime(run)))}
      subtitle={summary}
      subtitleColor={color === 'success' ? 'textSecondary' : color}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const query = useRunHistory();
  return (
    <StackScreen title="History" scrollable={false}>
      <DayList
        items={query.value ?? []}
        getTimestamp={getListedTime}
        renderItem={(run) => <RunRow run={run} />}
        emptyState={
          <QueryPlaceholder query={query} subject="the history">
            <EmptyState
              icon="time-outline"
              title="No sunrises yet"
              message="After each sunrise, come here to see what your lights did and why."
            />
          </QueryPlaceholder>
        }
        footer={
          <InstructionsCard icon="help-circle-outline" title="Missing a morning?" steps={MISSING_RUN_STEPS} />
        }
      />
    </StackScreen>
  );
}
