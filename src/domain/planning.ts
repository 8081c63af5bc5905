import { weakMapMemoize } from 'reselect';

import { getAlarmKey, isAlarmFollowed, type TrackedAlarm } from './alarmTracking';
import type { AppData } from './appData';
import { predictClashes } from './clashes';
import { getById } from './collections';
import { listActiveExports } from './exportPlanning';
import type { LightTarget } from './light';
import type { ClockReading } from './localTime';
import type { PlannedRun, RunRequest, UpcomingRun } from './plannedRun';
import { getOutcomes, listOccurrences, type Outcomes } from './recurrence';
import { getScheduleName, type CustomSchedule } from './schedule';
import { expandTargets, findTargets, getFollowTargetIds } from './targetExpansion';
import { planTimeline } from './timeline';

type RunTargets = Pick<RunRequest, 'lights' | 'targetNames'>;

// Memoized so that consecutive plans share their arrays, which makes them cheap to compare.
const resolveTargets = weakMapMemoize((targets: LightTarget[], targetIds: string[]): RunTargets => ({
  lights: expandTargets(targetIds, targets),
  targetNames: findTargets(targetIds, targets).map((target) => target.name),
}));

export function resolveRunTargets(data: AppData, targetIds: string[]): RunTargets {
  return data.settings.iftttOnlyMode
    ? { lights: [], targetNames: [] }
    : resolveTargets(data.targets, targetIds);
}

function planAlarmRuns(data: AppData, outcomes: Outcomes, clock: ClockReading): PlannedRun[] {
  const { follow } = data;
  const { fired, pending } = data.alarmTracking;
  const alarms: TrackedAlarm[] = [];
  if (fired && follow.enabled) alarms.push(fired);
  if (pending && !pending.isFollowUp && isAlarmFollowed(pending, follow, clock)) alarms.push(pending);

  const profile = getById(data.profiles, follow.profileId);
  const targets = resolveRunTargets(data, getFollowTargetIds(follow, data.targets));
  return alarms.map((alarm) => ({
    trigger: 'alarm',
    scheduleId: null,
    scheduleName: null,
    occurrenceKey: getAlarmKey(alarm),
    alarmAt: alarm.alarmAt,
    profile,
    ...targets,
    timeline: planTimeline(profile, alarm.alarmAt),
    skipped: outcomes.get(getAlarmKey(alarm)) === 'skipped',
    drivingBridgeIds: [],
  }));
}

function planScheduleRuns(
  schedule: CustomSchedule,
  data: AppData,
  outcomes: Outcomes,
  clock: ClockReading,
): PlannedRun[] {
  const profile = getById(data.profiles, schedule.profileId);
  const { lights, targetNames } = resolveRunTargets(data, schedule.targetIds);
  const activeExports = listActiveExports(schedule, data, clock);
  return listOccurrences(schedule, clock, ({ key }) => outcomes.has(key)).map(({ key, alarmAt }) => {
    const timeline = planTimeline(profile, alarmAt);
    return {
      trigger: 'schedule',
      scheduleId: schedule.id,
      scheduleName: getScheduleName(schedule),
      occurrenceKey: key,
      alarmAt,
      profile,
      lights,
      targetNames,
      timeline,
      skipped: outcomes.get(key) === 'skipped',
      // A `syncedAt` in the future comes from before the clock was set back.
      drivingBridgeIds: activeExports
        .filter(({ syncedAt }) => syncedAt !== null && (syncedAt < timeline.runStart || syncedAt > clock.now))
        .map(({ bridgeId }) => bridgeId),
    };
  });
}

/**
 * Returns every run that has not started, overdue ones included, in start order. A skipped run is listed until its
 * wake time.
 */
export function planRuns(data: AppData, clock: ClockReading): UpcomingRun[] {
  const outcomes = getOutcomes(data.occurrences);
  const scheduleRuns = data.schedules
    .filter((schedule) => schedule.enabled)
    .flatMap((schedule) => planScheduleRuns(schedule, data, outcomes, clock));
  // The sort is stable, so in a tie the phone alarm is first, then the older schedule.
  const plannedRuns = [...planAlarmRuns(data, outcomes, clock), ...scheduleRuns]
    .filter((run) => (run.skipped ? run.alarmAt > clock.now : !outcomes.has(run.occurrenceKey)))
    .sort((first, second) => first.timeline.runStart - second.timeline.runStart);
  return predictClashes(plannedRuns, data.openRuns, clock.now);
}
