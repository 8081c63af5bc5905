import { isWithinActiveHours, type AlarmFollow } from './alarmFollow';
import { isIgnoredSource, type PublishedAlarm } from './alarmSource';
import { DAY_MS, getLocalTime, MINUTE_MS, SECOND_MS, type ClockReading } from './localTime';
import type { PhoneAlarmStatus } from './phoneAlarmStatus';

/** A change of the published value from this long before an alarm means that the alarm fired. */
const FIRING_TOLERANCE_MS = 30 * SECOND_MS;
const FOLLOW_UP_WINDOW_MS = 30 * MINUTE_MS;

export interface TrackedAlarm {
  /** The first published time, rounded to the minute. It identifies the alarm. */
  publishedAt: number;
  alarmAt: number;
}

interface PendingAlarm extends TrackedAlarm {
  /** Differs from `publishedAt` after a clock app that publishes early has published the real time. */
  lastPublishedAt: number;
  sourcePackage: string | null;
  /** A snooze or backup alarm of the fired alarm. */
  isFollowUp: boolean;
}

interface FiredAlarm extends TrackedAlarm {
  /** The time of the alarm or of its latest follow-up that fired. */
  lastFiredAt: number;
}

export interface AlarmTracking {
  /** The accepted alarm that has not fired, whether or not it is followed. */
  pending: PendingAlarm | null;
  /** The last followed alarm that fired. */
  fired: FiredAlarm | null;
}

export interface AlarmObservation {
  published: PublishedAlarm | null;
  follow: AlarmFollow;
  clock: ClockReading;
  /** The pending alarm's run has started, so later changes to `follow` do not affect the alarm. */
  hasStartedRun: boolean;
}

export function getAlarmKey({ publishedAt }: TrackedAlarm): string {
  return `alarm:${publishedAt}`;
}

export function isAlarmFollowed(
  { alarmAt }: TrackedAlarm,
  follow: AlarmFollow,
  clock: ClockReading,
): boolean {
  return (
    follow.enabled && isWithinActiveHours(follow, getLocalTime(alarmAt, clock.getUtcOffsetMs).minuteOfDay)
  );
}

function roundToMinute(timestamp: number): number {
  return Math.round(timestamp / MINUTE_MS) * MINUTE_MS;
}

function classifyChange(
  pending: PendingAlarm,
  observation: AlarmObservation,
): 'kept' | 'republished' | 'fired' | 'removed' {
  const { published, follow, clock } = observation;
  if (isIgnoredSource(pending.sourcePackage, follow.ignoredPackages)) return 'removed';

  if (published && roundToMinute(published.triggerAt) <= pending.alarmAt) {
    const isUnchanged = roundToMinute(published.triggerAt) === pending.lastPublishedAt;
    const isMasked = isIgnoredSource(published.sourcePackage, follow.ignoredPackages);
    if (isUnchanged || isMasked) return 'kept';
    if (clock.now >= pending.publishedAt - FIRING_TOLERANCE_MS) return 'republished';
  }
  return clock.now >= pending.alarmAt - FIRING_TOLERANCE_MS ? 'fired' : 'removed';
}

function applyCorrection(alarm: PendingAlarm, follow: AlarmFollow): PendingAlarm {
  if (alarm.isFollowUp) return alarm;
  return { ...alarm, alarmAt: alarm.publishedAt + follow.alarmCorrectionMin * MINUTE_MS };
}

function acceptAlarm({ published, follow }: AlarmObservation, fired: FiredAlarm | null): PendingAlarm | null {
  if (!published || isIgnoredSource(published.sourcePackage, follow.ignoredPackages)) return null;
  const publishedAt = roundToMinute(published.triggerAt);
  const isFollowUp = fired !== null && publishedAt <= fired.lastFiredAt + FOLLOW_UP_WINDOW_MS;
  const { sourcePackage } = published;
  return applyCorrection(
    { publishedAt, lastPublishedAt: publishedAt, alarmAt: publishedAt, sourcePackage, isFollowUp },
    follow,
  );
}

/** A fired alarm lies in the future only after the clock was set back, and then it will fire again. */
function hasFiredRecently(alarm: FiredAlarm, now: number): boolean {
  return now >= alarm.alarmAt - FIRING_TOLERANCE_MS && now < alarm.lastFiredAt + DAY_MS;
}

function recordFiring(
  alarm: PendingAlarm,
  fired: FiredAlarm | null,
  { follow, clock, hasStartedRun }: AlarmObservation,
): FiredAlarm | null {
  if (alarm.isFollowUp) return fired && { ...fired, lastFiredAt: alarm.alarmAt };
  if (!hasStartedRun && !isAlarmFollowed(alarm, follow, clock)) return fired;
  return { publishedAt: alarm.publishedAt, alarmAt: alarm.alarmAt, lastFiredAt: alarm.alarmAt };
}

/** Returns the tracking state after `observation`, and the alarm that the user removed or moved, if any. */
export function trackAlarm(
  previous: AlarmTracking,
  observation: AlarmObservation,
): { tracking: AlarmTracking; removedAlarm: TrackedAlarm | null } {
  const { pending } = previous;
  let fired =
    previous.fired && hasFiredRecently(previous.fired, observation.clock.now) ? previous.fired : null;
  const change = pending && classifyChange(pending, observation);

  if (pending && change === 'kept') {
    const corrected = observation.hasStartedRun ? pending : applyCorrection(pending, observation.follow);
    return { tracking: { pending: corrected, fired }, removedAlarm: null };
  }
  if (pending && observation.published && change === 'republished') {
    const lastPublishedAt = roundToMinute(observation.published.triggerAt);
    return { tracking: { pending: { ...pending, lastPublishedAt }, fired }, removedAlarm: null };
  }
  if (pending && change === 'fired') fired = recordFiring(pending, fired, observation);
  return {
    tracking: { pending: acceptAlarm(observation, fired), fired },
    removedAlarm: change === 'removed' && !pending?.isFollowUp ? pending : null,
  };
}

export function getPhoneAlarmStatus(
  { pending }: AlarmTracking,
  observation: AlarmObservation,
): PhoneAlarmStatus {
  const { published, follow, clock, hasStartedRun } = observation;
  const maskedBy =
    published && isIgnoredSource(published.sourcePackage, follow.ignoredPackages) ? published : null;
  if (!pending) return maskedBy ? { type: 'hidden', maskedBy } : { type: 'none' };

  const alarm = { alarmAt: pending.alarmAt, sourcePackage: pending.sourcePackage, maskedBy };
  if (!follow.enabled) return { type: 'followOff', ...alarm };
  if (pending.isFollowUp) return { type: 'followUp', ...alarm };
  const isFollowed = hasStartedRun || isAlarmFollowed(pending, follow, clock);
  return { type: isFollowed ? 'followed' : 'outsideActiveHours', ...alarm };
}
