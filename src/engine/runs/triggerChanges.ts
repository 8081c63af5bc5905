import { dequal } from 'dequal';

import type { PublishedAlarm } from '@/domain/alarmSource';
import { getAlarmKey, trackAlarm, type AlarmObservation, type TrackedAlarm } from '@/domain/alarmTracking';
import { findById, removeById } from '@/domain/collections';
import { listActiveExports } from '@/domain/exportPlanning';
import { MINUTE_MS, type ClockReading } from '@/domain/localTime';
import type { OpenRun } from '@/domain/openRun';
import { getOutcomes, matchesScheduleTime } from '@/domain/recurrence';

import type { EngineState } from '../engineState';
import { addRunEvent } from './runEvents';
import { cancelRun } from './runLifecycle';

export function observeAlarm(
  state: EngineState,
  published: PublishedAlarm | null,
  clock: ClockReading,
): AlarmObservation {
  const { pending } = state.alarmTracking;
  const hasStartedRun =
    pending !== null && getOutcomes(state.occurrences).get(getAlarmKey(pending)) === 'started';
  return { published, follow: state.follow, clock, hasStartedRun };
}

function findAlarmRun(draft: EngineState, alarm: TrackedAlarm): OpenRun | undefined {
  return draft.openRuns.find((run) => run.occurrenceKey === getAlarmKey(alarm));
}

function handleRemovedAlarm(draft: EngineState, alarm: TrackedAlarm, now: number): void {
  const run = findAlarmRun(draft, alarm);
  if (!run) return;
  if (now >= run.timeline.sunriseEnd) {
    run.lightsReleased = true;
    addRunEvent(run, { type: 'alarmRemoved' }, now);
    return;
  }
  cancelRun(draft, run, 'alarmChanged', now);
  // The same time counts as a new alarm if it returns, as it does when a clock app registers again after a reboot.
  draft.occurrences = removeById(draft.occurrences, getAlarmKey(alarm));
}

export function applyAlarmObservation(draft: EngineState, observation: AlarmObservation): void {
  const sourcePackage = observation.published?.sourcePackage;
  if (sourcePackage && !draft.alarmSourcePackages.includes(sourcePackage)) {
    draft.alarmSourcePackages.push(sourcePackage);
  }
  const { tracking, removedAlarm } = trackAlarm(draft.alarmTracking, observation);
  if (removedAlarm) handleRemovedAlarm(draft, removedAlarm, observation.clock.now);
  if (!dequal(tracking, draft.alarmTracking)) draft.alarmTracking = tracking;
}

/** Makes auto-off count from a pending snooze or backup alarm. */
export function applyFollowUp(draft: EngineState, now: number): void {
  const { pending, fired } = draft.alarmTracking;
  if (!pending?.isFollowUp || !fired) return;
  const run = findAlarmRun(draft, fired);
  if (!run || run.timeline.autoOffAt === null) return;
  const autoOffAt = pending.alarmAt + run.profile.autoOffMin * MINUTE_MS;
  if (autoOffAt === run.timeline.autoOffAt) return;

  run.timeline.autoOffAt = autoOffAt;
  addRunEvent(run, { type: 'snoozed', followUpAt: pending.alarmAt }, now);
  for (const connection of run.connections) {
    if (connection.stage === 'final') connection.stage = 'steps';
  }
}

function isTriggerCurrent({ follow, schedules }: EngineState, run: OpenRun): boolean {
  if (run.trigger === 'alarm') return follow.enabled;
  if (run.scheduleId === null) return true;
  const schedule = findById(schedules, run.scheduleId);
  return schedule !== undefined && schedule.enabled && matchesScheduleTime(run.occurrenceKey, schedule);
}

export function cancelRunsWithChangedTrigger(draft: EngineState, now: number): void {
  for (const run of draft.openRuns) {
    if (!isTriggerCurrent(draft, run)) cancelRun(draft, run, 'triggerChanged', now);
  }
}

/** An outdated export is replaced as soon as its run closes, which may be before the bridge has sent auto-off. */
export function takeOverOutdatedAutoOffs(draft: EngineState, state: EngineState, clock: ClockReading): void {
  for (const run of draft.openRuns) {
    const schedule = state.schedules.find(({ id }) => id === run.scheduleId);
    if (!schedule || run.timeline.autoOffAt === null) continue;
    const activeBridgeIds = listActiveExports(schedule, state, clock).map(({ bridgeId }) => bridgeId);
    for (const connection of run.connections) {
      if (!activeBridgeIds.includes(connection.id)) connection.autoOffDriver = 'phone';
    }
  }
}
