import { canUndoSkip, findNextRun, type UpcomingRun } from '@/domain/plannedRun';
import { getHoldEnd } from '@/domain/timeline';
import { formatClashCause, formatNames, joinDetails } from '@/hooks/textFormat';

import type { HomeInput, RowContent } from './homeModel';
import { createTriggerRow, getSourceLabel } from './triggerRow';

const MAX_CLASH_ROWS = 3;

function createUpcomingRow(run: UpcomingRun, isNextRun: boolean, input: HomeInput): RowContent {
  const { occurrenceKey, clash } = run;
  const row = createTriggerRow(occurrenceKey, run, input);
  const day = input.timeFormat.formatDayPhrase(run.alarmAt, input.now);
  if (run.skipped) {
    return {
      ...row,
      subtitle: run.trigger === 'alarm' ? 'Skipped, but the alarm rings' : `Skipped ${day}`,
      button: canUndoSkip(run, input.now)
        ? {
            label: 'Undo',
            accessibilityLabel: `Undo skipping ${row.title}`,
            action: { type: 'undoSkip', occurrenceKey },
          }
        : undefined,
    };
  }
  if (clash) {
    return {
      ...row,
      subtitle: `Won't run ${day}: ${formatClashCause(clash)} on ${clash.lightName}`,
      subtitleColor: 'warning',
    };
  }
  const hasNoLights = run.lights.length === 0 && !input.settings.iftttOnlyMode;
  return {
    ...row,
    subtitle: joinDetails(
      run.trigger === 'schedule' ? 'Next schedule' : getSourceLabel(run, input),
      hasNoLights ? 'No lights' : formatNames(run.targetNames),
    ),
    subtitleColor: hasNoLights ? 'warning' : undefined,
    button: isNextRun
      ? {
          label: 'Skip',
          accessibilityLabel: 'Skip the next sunrise',
          action: { type: 'skipRun', occurrenceKey },
        }
      : undefined,
  };
}

/** Lists the alarm's run, the next schedule, every skip, and the runs that lose a clash to the next sunrise. */
export function getUpcomingRunRows(input: HomeInput): RowContent[] {
  const { upcomingRuns } = input;
  const nextRun = findNextRun(upcomingRuns);
  const nextScheduleRun = findNextRun(upcomingRuns.filter((run) => run.trigger === 'schedule'));
  const clashHorizon = nextRun ? getHoldEnd(nextRun.timeline) : Infinity;
  const losingRuns = upcomingRuns
    .filter((run) => run.clash && run.timeline.runStart < clashHorizon)
    .slice(0, MAX_CLASH_ROWS);
  return upcomingRuns
    .filter(
      (run) => run.trigger === 'alarm' || run.skipped || run === nextScheduleRun || losingRuns.includes(run),
    )
    .map((run) => createUpcomingRow(run, run === nextRun, input));
}
