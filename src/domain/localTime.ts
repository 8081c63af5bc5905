import { z } from 'zod/v3';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

/** A wall-clock time as `HH:MM` on the 24-hour clock. */
export type TimeOfDay = string;

/** Returns the UTC offset of the phone's time zone at `timestamp` (epoch milliseconds). */
export type GetUtcOffsetMs = (timestamp: number) => number;

/** One reading of the phone's clock and time zone. */
export interface ClockReading {
  now: number;
  timeZoneId: string;
  getUtcOffsetMs: GetUtcOffsetMs;
}

export interface LocalTime {
  /** The local date, as days since 1970-01-01. */
  epochDay: number;
  minuteOfDay: number;
}

/** Returns the minutes since midnight. */
export function parseTimeOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): TimeOfDay {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns `06:30` or `6:30 AM`. */
export function formatClockTime(minuteOfDay: number, uses24HourClock: boolean): string {
  const time = formatTimeOfDay(minuteOfDay);
  if (uses24HourClock) return time;
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(epochDay: number): number {
  return new Date(epochDay * DAY_MS).getUTCDay();
}

export function getLocalTime(timestamp: number, getUtcOffsetMs: GetUtcOffsetMs): LocalTime {
  const wallClockMs = timestamp + getUtcOffsetMs(timestamp);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  return { epochDay, minuteOfDay: Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS) };
}

/**
 * Returns the instant of a local time. A time that a daylight-saving change skips moves forward by the gap,
 * and a time that occurs twice resolves to its first occurrence.
 */
export function resolveLocalTime(
  { epochDay, minuteOfDay }: LocalTime,
  getUtcOffsetMs: GetUtcOffsetMs,
): number {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMs((epochDay - 1) * DAY_MS);
  const offsetAfter = getUtcOffsetMs((epochDay + 2) * DAY_MS);
  if (offsetBefore === offsetAfter) return wallClockMs - offsetBefore;

  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClockMs - offset) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore);
}
