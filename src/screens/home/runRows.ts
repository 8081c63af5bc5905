import { getCurveState } from '@/domain/curve';
import { DAY_MS } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import { findNextRun, type UpcomingRun } from '@/domain/plannedRun';
import type { RunIdentity, RunTrigger } from '@/domain/runLog';
import { getHoldEnd } from '@/domain/timeline';
import {
  formatClashCause,
  formatCount,
  formatLightColor,
  formatNames,
  getRunName,
  joinDetails,
} from '@/hooks/textFormat';

import type { HomeInput, RowContent } from './homeModel';
import { isRunDisconnected } from './serviceState';

const MAX_CLASH_ROWS = 3;
const KELVIN_PRECISION = 50;

const TRIGGER_ICONS: Record<RunTrigger, Pick<RowContent, 'icon' | 'iconColor'>> = {
  alarm: { icon: 'alarm-outline' },
  schedule: { icon: 'calendar-outline', iconColor: 'twilight' },
  intent: { icon: 'flash-outline' },
  test: { icon: 'play-circle-outline' },
};

/** Returns the icon, title and action of a run's trigger. The title names the day of a wake time a day or more away. */
export function createTriggerRow(
  key: string,
  run: RunIdentity,
  { phoneAlarm, now, timeFormat }: HomeInput,
): RowContent {
  const { trigger, scheduleId, alarmAt } = run;
  const row = { key, ...TRIGGER_ICONS[trigger], title: getRunName(run) };
  if (alarmAt === null || trigger === 'intent') return row;
  const dayPrefix = alarmAt - now >= DAY_MS ? `${timeFormat.formatDay(alarmAt, now)} ` : '';
  return {
    ...row,
    title: joinDetails(row.title, dayPrefix + timeFormat.formatTime(alarmAt)),
    action: scheduleId
      ? { type: 'editSchedule', scheduleId }
      : {
          type: 'openClockApp',
          packageName: 'sourcePackage' in phoneAlarm ? phoneAlarm.sourcePackage : null,
        },
  };
}

function getSourceLabel({ trigger }: RunIdentity, { phoneAlarm, getAppLabel }: HomeInput): string | null {
  return trigger === 'alarm' && 'sourcePackage' in phoneAlarm ? getAppLabel(phoneAlarm.sourcePackage) : null;
}

function createLightsRow({ id, profile, timeline, targetNames, lights }: OpenRun, now: number): RowContent {
  const { color } = getCurveState(profile, timeline, now);
  const lightColor =
    typeof color === 'number' ? Math.round(color / KELVIN_PRECISION) * KELVIN_PRECISION : color;
  return {
    key: `${id}:lights`,
    lightColor,
    title: formatNames(targetNames),
    subtitle: joinDetails(formatCount(lights.length, 'light'), formatLightColor(lightColor)),
  };
}

function describeRunEnd({ trigger, timeline, lights }: OpenRun, { timeFormat }: HomeInput): string {
  if (lights.length === 0) return 'Sends an event when it ends';
  if (trigger === 'test') return 'Lights go back to how they were';
  return timeline.autoOffAt === null
    ? 'Lights stay on'
    : `Lights off at ${timeFormat.formatTime(timeline.autoOffAt)}`;
}

export function getOpenRunRows(input: HomeInput): RowContent[] {
  return input.openRuns.flatMap((run) => {
    const triggerRow: RowContent = {
      ...createTriggerRow(run.id, run, input),
      subtitle: joinDetails(getSourceLabel(run, input), describeRunEnd(run, input)),
      button:
        input.openRuns.length > 1
          ? {
              label: 'Stop',
              accessibilityLabel: `Stop ${getRunName(run)}`,
              action: { type: 'stopRun', runId: run.id },
            }
          : undefined,
    };
    return run.lights.length === 0 || isRunDisconnected(run)
      ? [triggerRow]
      : [createLightsRow(run, input.now), triggerRow];
  });
}

function createUpcomingRow(run: UpcomingRun, isNextRun: boolean, input: HomeInput): RowContent {
  const { occurrenceKey, clash } = run;
  const row = createTriggerRow(occurrenceKey, run, input);
  const day = input.timeFormat.formatDayPhrase(run.alarmAt, input.now);
  if (run.skipped) {
    return {
      ...row,
      subtitle: joinDetails(`Skipped ${day}`, run.trigger === 'alarm' && 'The alarm still rings'),
      button: {
        label: 'Undo',
        accessibilityLabel: `Undo skipping ${row.title}`,
        action: { type: 'undoSkip', occurrenceKey },
      },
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
