import type { ScheduleInput } from '@/domain/schedule';
import type { LightChange } from '@dev/fake-services/fakeLight';
import { getNextOccurrence } from '@dev/fake-services/hue/weeklyTime';

import type { AlarmRing, ObservedRun, SoakRecord } from '../replay/soakRecord';
import { getClockSegment, listClockSegments } from '../scenario/scenarioQueries';
import type { SoakLight, SoakScenario } from '../scenario/soakScenario';
import { formatLocalTime, formatTimeOfDay, type Period } from '../time';

/** An instant at which the user expects light. It is derived from the scenario, never from the app. */
export interface WakeTime {
  timestamp: number;
  targetIds: string[];
  /** Null for a schedule. */
  ring: AlarmRing | null;
  /** The latest log entry of this alarm or occurrence. */
  run: ObservedRun | undefined;
}

export interface WakeCase extends WakeTime {
  light: SoakLight;
  deadline: number;
  /** The light's changes until `deadline`. */
  changes: LightChange[];
}

function isFollowed(scenario: SoakScenario, { timestamp, alarmAt }: AlarmRing): boolean {
  const { activeStart, activeEnd, enabled } = scenario.follow;
  const switches = scenario.events.filter((event) => event.type === 'setFollowEnabled');
  if (!(switches.findLast((event) => event.timestamp <= timestamp)?.enabled ?? enabled)) return false;
  const time = formatTimeOfDay(alarmAt, getClockSegment(scenario, timestamp).timeZone);
  return activeStart < activeEnd
    ? time >= activeStart && time <= activeEnd
    : time >= activeStart || time <= activeEnd;
}

function listAlarmWakeTimes({ scenario, alarmRings, runs }: SoakRecord): WakeTime[] {
  return alarmRings
    .filter((ring) => isFollowed(scenario, ring))
    .map((ring) => ({
      timestamp: ring.timestamp,
      targetIds: scenario.follow.targetIds,
      ring,
      run: runs.findLast(({ trigger, alarmAt }) => trigger === 'alarm' && alarmAt === ring.alarmAt),
    }));
}

/** Returns each version of each schedule with the period in which it was in force. */
function listScheduleVersions({
  schedules,
  events,
  startAt,
  endAt,
}: SoakScenario): (ScheduleInput & Period)[] {
  const versions = schedules.map((schedule) => ({ ...schedule, startAt, endAt }));
  for (const event of events) {
    if (!('schedule' in event || 'scheduleId' in event)) continue;
    const scheduleId = event.type === 'saveSchedule' ? event.schedule.id : event.scheduleId;
    const current = versions.find((version) => version.id === scheduleId && version.endAt === endAt);
    const period = { startAt: event.timestamp, endAt };
    if (current) current.endAt = event.timestamp;
    if (event.type === 'saveSchedule') versions.push({ ...event.schedule, ...period });
    if (event.type === 'setScheduleEnabled' && current)
      versions.push({ ...current, ...period, enabled: event.enabled });
  }
  return versions;
}

/** Returns the occurrences strictly inside the period. The fake bridge's calendar resolves the local times. */
function listOccurrences(
  { time, weekdays }: ScheduleInput,
  timeZone: string,
  { startAt, endAt }: Period,
): number[] {
  const weekdayMask = weekdays.reduce((mask, weekday) => mask | (1 << ((7 - weekday) % 7)), 0);
  const weeklyTime = `W${String(weekdayMask).padStart(3, '0')}/T${time}:00`;
  const occurrences: number[] = [];
  for (;;) {
    const timestamp = getNextOccurrence(weeklyTime, timeZone, occurrences.at(-1) ?? startAt);
    if (timestamp >= endAt) return occurrences;
    occurrences.push(timestamp);
  }
}

function getOccurrenceId(scheduleId: string, time: string, alarmAt: number, timeZone: string): string {
  return `${scheduleId} ${formatLocalTime(alarmAt, timeZone).slice(0, 10)} ${time}`;
}

/** Identifies the alarm, or the schedule with its local date and time. */
export function getRunOccurrenceId(scenario: SoakScenario, run: ObservedRun): string {
  const { scheduleId, occurrenceKey, timeline } = run;
  if (scheduleId === null || occurrenceKey === null) return `${run.trigger} ${timeline.alarmAt}`;
  // The key ends with the schedule's time, which a daylight-saving gap sets apart from the time of `alarmAt`.
  const time = occurrenceKey.slice(-'HH:MM'.length);
  return getOccurrenceId(scheduleId, time, timeline.alarmAt, getClockSegment(scenario, run.startAt).timeZone);
}

/** A local date and time that the phone's clock reaches again is a wake time only once. */
function listScheduleWakeTimes({ scenario, runs }: SoakRecord): WakeTime[] {
  const wakeTimes = new Map<string, WakeTime>();
  const versions = listScheduleVersions(scenario).filter((version) => version.enabled);
  for (const { startAt, endAt, skewMs, timeZone } of listClockSegments(scenario)) {
    for (const version of versions) {
      const phonePeriod = {
        startAt: Math.max(startAt, version.startAt) + skewMs,
        endAt: Math.min(endAt, version.endAt) + skewMs,
      };
      for (const alarmAt of listOccurrences(version, timeZone, phonePeriod)) {
        const id = getOccurrenceId(version.id, version.time, alarmAt, timeZone);
        const run = runs.findLast((candidate) => getRunOccurrenceId(scenario, candidate) === id);
        const wakeTime = { timestamp: alarmAt - skewMs, targetIds: version.targetIds, ring: null, run };
        if (!wakeTimes.has(id)) wakeTimes.set(id, wakeTime);
      }
    }
  }
  return [...wakeTimes.values()];
}

export function listWakeTimes(record: SoakRecord): WakeTime[] {
  return [...listAlarmWakeTimes(record), ...listScheduleWakeTimes(record)];
}
