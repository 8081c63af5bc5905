import type { CancelReason, LightEventType, RunEvent } from '@/domain/runLog';
import type { LightChange } from '@dev/fake-services/fakeLight';

import type { ObservedRun, SoakRecord } from '../replay/soakRecord';
import type { SoakLight } from '../scenario/soakScenario';
import { hasOverlap, HOUR_MS, isWithinPeriod, MINUTE_MS, type Period } from '../time';

/** A bridge stores brightness in 254 levels. */
export const MAX_BRIGHTNESS_ERROR = 0.5;
const MAX_OVERDUE_MS = 10 * MINUTE_MS;

export function listLightChanges({ lightChanges }: SoakRecord, lightId: string): LightChange[] {
  return lightChanges.filter((change) => change.lightId === lightId);
}

/** Returns each command of the app or the bridge that switched a light on. */
export function listSwitchOns(record: SoakRecord): LightChange[] {
  return record.scenario.lights.flatMap(({ id }) =>
    listLightChanges(record, id).filter(
      (change, index, changes) => change.on && change.origin !== 'user' && !changes[index - 1]?.on,
    ),
  );
}

/** A bridge starts its run on time, even if the app logs it later. */
export function getPlayedPeriod(run: ObservedRun): Period {
  return hasRunEvent(run, 'drivenByBridge')
    ? { startAt: Math.min(run.startAt, run.timeline.runStart), endAt: run.endAt }
    : run;
}

/** Returns the started runs that were open on the light at the time of the change, oldest first. */
export function listOpenRuns(
  { runs }: SoakRecord,
  { lightId, origin, timestamp }: LightChange,
): ObservedRun[] {
  return runs.filter(
    (run) =>
      run.hasStarted &&
      run.lightIds.includes(lightId) &&
      isWithinPeriod(timestamp, origin === 'app' ? run : getPlayedPeriod(run)),
  );
}

/** Returns true if `change` belongs to a test, and repeats a brightness that the light had before its first step. */
export function isTestRestore(record: SoakRecord, change: LightChange): boolean {
  const run = listOpenRuns(record, change).at(-1);
  if (run?.trigger !== 'test' || change.origin !== 'app') return false;
  const changes = listLightChanges(record, change.lightId);
  const startIndex = changes.findLastIndex(({ timestamp }) => timestamp < run.startAt);
  const endIndex = changes.findIndex(
    ({ origin, timestamp, transitionSec }) =>
      origin === 'app' && timestamp > run.startAt && transitionSec > 0,
  );
  return changes
    .slice(Math.max(startIndex, 0), endIndex === -1 ? changes.indexOf(change) : endIndex)
    .some(({ on, brightness }) => on && Math.abs(brightness - change.brightness) <= MAX_BRIGHTNESS_ERROR);
}

export function hasRunEvent(run: ObservedRun, type: RunEvent['type']): boolean {
  return run.events.some((event) => event.type === type);
}

export function hasLightEvent({ events }: ObservedRun, light: SoakLight, type: LightEventType): boolean {
  return events.some((event) => event.type === type && event.lightNames.includes(light.id));
}

/** Returns true if the run started while the phone's clock was hours ahead of `phoneTime`. */
export function isDatedInFuture(run: ObservedRun, phoneTime: number | null): boolean {
  return phoneTime !== null && run.timeline.runStart > phoneTime + 2 * HOUR_MS;
}

export function wasCancelled(run: ObservedRun, reason: CancelReason): boolean {
  return run.events.some((event) => event.type === 'cancelled' && event.reason === reason);
}

export function getRunEnd({ timeline: { alarmAt, sunriseEnd, autoOffAt } }: ObservedRun): number {
  return autoOffAt ?? Math.max(alarmAt, sunriseEnd);
}

export function isDrivenByBridge(run: ObservedRun, light: SoakLight): boolean {
  return light.source === 'hue' && hasRunEvent(run, 'drivenByBridge');
}

/** Returns the time on the phone's clock from which the run is missed. */
export function getLastStartTime({ timeline: { alarmAt, sunriseEnd, autoOffAt } }: ObservedRun): number {
  return Math.min(autoOffAt ?? Infinity, Math.max(alarmAt, sunriseEnd) + MAX_OVERDUE_MS);
}

/** Returns true if the app only logged the run, after it was over. */
export function wasPlayedByBridgeAlone(run: ObservedRun): boolean {
  return (
    hasRunEvent(run, 'drivenByBridge') &&
    run.endAt === run.startAt &&
    Number(run.closedAt) >= getLastStartTime(run)
  );
}

export function hasDeath({ deaths }: SoakRecord, period: Period): boolean {
  return deaths.some(({ timestamp }) => isWithinPeriod(timestamp, period));
}

/** Returns true if the app could not store what happened in `period`, and its process died before it could. */
export function wasStateLost({ deaths }: SoakRecord, period: Period): boolean {
  return deaths.some(
    ({ timestamp, unsavedSince }) =>
      unsavedSince !== null && hasOverlap({ startAt: unsavedSince, endAt: timestamp }, period),
  );
}
