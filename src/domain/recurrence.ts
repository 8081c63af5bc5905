import { weakMapMemoize } from 'reselect';

import {
  DAYS_PER_WEEK,
  getLocalTime,
  getWeekday,
  parseTimeOfDay,
  resolveLocalTime,
  type ClockReading,
} from './localTime';
import type { CustomSchedule } from './schedule';
import { MAX_OVERDUE_MS } from './timeline';

export interface Occurrence {
  /** Derived from the schedule, local date and time, so it survives clock and time zone changes. */
  key: string;
  alarmAt: number;
}

/** Prevents an alarm or schedule occurrence from being planned again. */
export interface OccurrenceRecord {
  /** The occurrence key. */
  id: string;
  runId: string;
  alarmAt: number;
  /** `missed` and `playedByBridge` occurrences were over when the app first saw them. */
  outcome: 'started' | 'skipped' | 'clash' | 'missed' | 'playedByBridge';
}

/** By occurrence key. */
export type Outcomes = ReadonlyMap<string, OccurrenceRecord['outcome']>;

// Memoized so that the cost of a reconcile does not grow with the number of records.
export const getOutcomes = weakMapMemoize(
  (records: OccurrenceRecord[]): Outcomes => new Map(records.map((record) => [record.id, record.outcome])),
);

/** Returns the occurrences of the 7 local days that begin `firstDayOffset` days from today. */
export function listWeekOccurrences(
  schedule: Pick<CustomSchedule, 'id' | 'time' | 'weekdays'>,
  firstDayOffset: number,
  { now, getUtcOffsetMs }: ClockReading,
): Occurrence[] {
  const firstDay = getLocalTime(now, getUtcOffsetMs).epochDay + firstDayOffset;
  const minuteOfDay = parseTimeOfDay(schedule.time);
  const occurrences: Occurrence[] = [];
  for (let epochDay = firstDay; epochDay < firstDay + DAYS_PER_WEEK; epochDay += 1) {
    if (!schedule.weekdays.includes(getWeekday(epochDay))) continue;
    occurrences.push({
      key: `schedule:${schedule.id}:${epochDay}:${schedule.time}`,
      alarmAt: resolveLocalTime({ epochDay, minuteOfDay }, getUtcOffsetMs),
    });
  }
  return occurrences;
}

/**
 * Returns the occurrences since `savedAt` and since the last recorded one in the past, at most a week back. The
 * list reaches a week ahead, and further if necessary to end with an unrecorded occurrence.
 */
export function listOccurrences(
  schedule: CustomSchedule,
  clock: ClockReading,
  isRecorded: (occurrence: Occurrence) => boolean,
): Occurrence[] {
  const occurrences = listWeekOccurrences(schedule, 1 - DAYS_PER_WEEK, clock);
  for (let dayOffset = 1; ; dayOffset += DAYS_PER_WEEK) {
    occurrences.push(...listWeekOccurrences(schedule, dayOffset, clock));
    const lastOccurrence = occurrences.at(-1);
    if (!lastOccurrence || !isRecorded(lastOccurrence)) break;
  }
  const lastPastIndex = occurrences.findLastIndex(
    (occurrence) => occurrence.alarmAt <= clock.now && isRecorded(occurrence),
  );
  // A `savedAt` in the future means that the clock is or was wrong, and must not suppress occurrences.
  const plannedFrom = schedule.savedAt <= clock.now ? schedule.savedAt : clock.now - MAX_OVERDUE_MS;
  return occurrences.slice(lastPastIndex + 1).filter(({ alarmAt }) => alarmAt > plannedFrom);
}

/** Returns true if the occurrence was planned for the schedule's current `time`. */
export function matchesScheduleTime(occurrenceKey: string | null, { time }: CustomSchedule): boolean {
  return occurrenceKey?.endsWith(`:${time}`) ?? false;
}
