import type { AlarmRing, ObservedRun, SoakRecord } from '../replay/soakRecord';
import { createInstant, MINUTE_MS, SECOND_MS } from '../time';
import type { Exemptions } from './invariant';
import { hasDeath, hasRunEvent, wasCancelled, wasStateLost } from './recordQueries';
import type { WakeTime } from './wakeTimes';

const FIRING_TOLERANCE_MS = 30 * SECOND_MS;
const FOLLOW_UP_WINDOW_MS = 30 * MINUTE_MS;

function getFirstPublishedTime({ alarmAt }: AlarmRing, { scenario }: SoakRecord): number {
  return alarmAt - scenario.follow.alarmCorrectionMin * MINUTE_MS;
}

/** Returns when the app saw the alarm's first published time, since it last saw another alarm or none. */
function listAnnouncementTimes(ring: AlarmRing, record: SoakRecord): number[] {
  const firstTime = getFirstPublishedTime(ring, record);
  const announcements = record.alarmAnnouncements.filter(({ timestamp }) => timestamp < ring.timestamp);
  return announcements
    .slice(
      announcements.findLastIndex(
        ({ publishedAt }) => publishedAt !== firstTime && publishedAt !== ring.alarmAt,
      ) + 1,
    )
    .filter(({ publishedAt }) => publishedAt === firstTime)
    .map(({ timestamp }) => timestamp);
}

/** Each alarm that was announced for a time within the window extends it. */
function getFollowUpWindowEnd(firedAt: number, { alarmAnnouncements }: SoakRecord): number {
  return alarmAnnouncements
    .flatMap(({ publishedAt }) => publishedAt ?? [])
    .sort((first, second) => first - second)
    .reduce(
      (endAt, alarmAt) => (alarmAt <= endAt ? Math.max(endAt, alarmAt + FOLLOW_UP_WINDOW_MS) : endAt),
      firedAt + FOLLOW_UP_WINDOW_MS,
    );
}

function hasAlarmFired(run: ObservedRun): boolean {
  return run.trigger === 'alarm' && !wasCancelled(run, 'alarmChanged') && !hasRunEvent(run, 'alarmRemoved');
}

/** Why a phone alarm may ring without a run. */
export const ALARM_EXEMPTIONS: Exemptions<WakeTime> = {
  /** It was masked, set without a broadcast, or set after the time at which the clock app publishes early. */
  alarmNeverAnnounced: ({ ring }, record) =>
    ring !== null && listAnnouncementTimes(ring, record).length === 0,

  /** Each time that the app saw the alarm, its process died before it could store it. */
  alarmNeverStored: ({ ring }, record) =>
    ring !== null &&
    listAnnouncementTimes(ring, record)
      .map(createInstant)
      .every((instant) => hasDeath(record, instant) || wasStateLost(record, instant)),

  /** From an alarm's early time until its real one, any value up to the real one counts as that same alarm. */
  takenAsRepublished({ ring }, record) {
    if (!ring) return false;
    const [announcedAt = -Infinity] = listAnnouncementTimes(ring, record);
    const firstTime = getFirstPublishedTime(ring, record);
    const leadMs = ring.alarmAt - firstTime;
    return record.alarmAnnouncements.some(
      ({ timestamp, publishedAt }) =>
        publishedAt !== null &&
        timestamp <= announcedAt &&
        publishedAt - FIRING_TOLERANCE_MS <= announcedAt &&
        publishedAt < firstTime &&
        firstTime <= publishedAt + leadMs,
    );
  },

  /** An alarm that follows a fired one within 30 minutes starts no run. */
  backupAlarm: ({ ring, run }, record) =>
    ring !== null &&
    (run === undefined || wasCancelled(run, 'alarmChanged')) &&
    record.runs
      .filter(hasAlarmFired)
      .some(
        ({ timeline: { alarmAt } }) =>
          alarmAt < ring.alarmAt &&
          getFirstPublishedTime(ring, record) <= getFollowUpWindowEnd(alarmAt, record),
      ),
};
