import { getZoneOffsetMs } from '@dev/fake-phone/wallClock';

// The invariants share no code with the app's domain, so that a fault there cannot hide itself.
export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Both ends are included. */
export interface Period {
  startAt: number;
  endAt: number;
}

export function createInstant(timestamp: number): Period {
  return { startAt: timestamp, endAt: timestamp };
}

export function isWithinPeriod(timestamp: number, { startAt, endAt }: Period): boolean {
  return timestamp >= startAt && timestamp <= endAt;
}

export function hasOverlap(first: Period, second: Period): boolean {
  return first.startAt <= second.endAt && second.startAt <= first.endAt;
}

/** Returns the local date and time as `YYYY-MM-DDTHH:MM:SS.mmm`. */
export function formatLocalTime(timestamp: number, timeZone: string): string {
  return new Date(timestamp + getZoneOffsetMs(timeZone, timestamp)).toISOString().slice(0, -1);
}

export function formatTimeOfDay(timestamp: number, timeZone: string): string {
  return formatLocalTime(timestamp, timeZone).slice(11, 16);
}
