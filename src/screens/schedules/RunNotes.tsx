import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { InlineNote } from '@/components/InlineNote';
import { cardNoteStyle } from '@/components/cardNoteStyle';
import { sizes, spacing } from '@/constants/theme';
import { canUndoSkip, type UpcomingRun } from '@/domain/plannedRun';
import { formatClashCause } from '@/hooks/textFormat';
import { useClashSummaries } from '@/hooks/useClashSummaries';
import { useCommand } from '@/hooks/useCommand';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEngine } from '@/hooks/useEngine';
import { useFocusedEngineStatus } from '@/hooks/useEngineStatus';
import { useTimeFormat } from '@/hooks/useTimeFormat';

interface RunNotesProps {
  /** Null selects the runs of the phone alarm. */
  scheduleId: string | null;
}

function ClashSummaries({ runs }: { runs: UpcomingRun[] }): ReactNode {
  return useClashSummaries(runs).map(({ run, clash, days }) => (
    <InlineNote key={run.occurrenceKey} tone="warning" style={cardNoteStyle}>
      {`Won't run ${days}: ${formatClashCause(clash)} on ${clash.lightName}`}
    </InlineNote>
  ));
}

export function ClashNotes({ scheduleId }: RunNotesProps): ReactNode {
  const runs = useFocusedEngineStatus(({ upcomingRuns }) =>
    upcomingRuns.filter((run) => run.scheduleId === scheduleId && run.clash),
  );
  // The summaries subscribe to the clock, which a card without a clash does not need.
  return runs.length > 0 && <ClashSummaries runs={runs} />;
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
        {canUndoSkip(run, now) && <Button variant="text" label="Undo" onPress={undoSkip} />}
      </View>
    </>
  );
}

export function SkipNotes({ scheduleId }: RunNotesProps): ReactNode {
  const runs = useFocusedEngineStatus(({ upcomingRuns }) =>
    upcomingRuns.filter((run) => run.scheduleId === scheduleId && run.skipped),
  );
  return runs.map((run) => <SkipNote key={run.occurrenceKey} run={run} />);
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
