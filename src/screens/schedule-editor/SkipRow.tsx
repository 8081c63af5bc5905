import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { canUndoSkip, type UpcomingRun } from '@/domain/plannedRun';
import { capitalizeText } from '@/hooks/textFormat';
import { useCommand } from '@/hooks/useCommand';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useEngine } from '@/hooks/useEngine';
import { useTimeFormat } from '@/hooks/useTimeFormat';

/** Skips `run` or undoes its skip at once, without a save. */
export function SkipRow({ run }: { run: UpcomingRun }): ReactNode {
  const engine = useEngine();
  const now = useCurrentTime();
  const { formatDay, formatTime } = useTimeFormat();
  const [skipRun] = useCommand('skip the sunrise', () => engine.skipRun(run.occurrenceKey));
  const [undoSkip] = useCommand('undo the skip', () => engine.undoSkip(run.occurrenceKey));
  const undoButton = canUndoSkip(run, now) && <Button variant="text" label="Undo" onPress={undoSkip} />;
  return (
    <Row
      icon="play-skip-forward-outline"
      iconColor="twilight"
      title={run.skipped ? 'Skipped once' : 'Next wake-up'}
      subtitle={`${capitalizeText(formatDay(run.alarmAt, now))} at ${formatTime(run.alarmAt)}`}
      action={run.skipped ? undoButton : <Button variant="text" label="Skip" onPress={skipRun} />}
    />
  );
}
