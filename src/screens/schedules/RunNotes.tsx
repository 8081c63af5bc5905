import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { InlineNote } from '@/components/InlineNote';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import { sizes, spacing } from '@/constants/theme';
import type { UpcomingRun } from '@/domain/plannedRun';
import { formatClashCause } from '@/hooks/textFormat';
import { useClashSummaries } from '@/hooks/useClashSummaries';
import { useCommand } from '@/hooks/useCommand';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';


function ClashNotes({ runs }: { runs: UpcomingRun[] }): ReactNode {
  return useClashSummaries(runs).map(({ run, clash, days }) => (
    <InlineNote key={run.occurrenceKey} tone="warning" style={cardNoteStyle}>
      {`Won't run ${days}: ${formatClashCause(clash)} on ${clash.lightName}`}
    </InlineNote>
  ));
}

function SkipNote({ run }: { run: UpcomingRun }): ReactNode {
  const engine = useEngine();
  const now = useCurrentTime();
  const { formatDayPhrase } = useTimeFormat();
  const [undoSkip] = useCommand('undo the skip', () => engine.undoSkip(run.occurrenceKey));
  return (
    <>
      <Divider />
      <View style={styles.skipRow}>
        <InlineNote icon="play-skip-forward-outline" style={styles.skipNote}>
          {`Skipped ${formatDayPhrase(run.alarmAt, now)}`}
        </InlineNote>
        {now < run.timeline.runStart && <Button variant="text" label="Undo" onPress={undoSkip} />}
      </View>
    </>
  );
}

/** Lists the upcoming runs of a schedule that will not start. A null `scheduleId` selects the phone alarm. */
export function RunNotes({ scheduleId }: { scheduleId: string | null }): ReactNode {
  const runs = useFocusedEngineStatus(({ upcomingRuns }) =>
    upcomingRuns.filter((run) => run.scheduleId === scheduleId && (run.skipped || run.clash)),
  );
  if (runs.length === 0) return null;
  return (
    <>
      <ClashNotes runs={runs} />
      {runs.map((run) => run.skipped && <SkipNote key={run.occurrenceKey} run={run} />)}
    </>
  );
}

const styles = StyleSheet.create({
  skipRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  skipNote: { flex: 1 },
});
