import { tzOffset } from '@date-fns/tz';

const DAY_MS = 86_400_000;

/** `W<mask>/Thh:mm:ss`, with a mask from 001 to 127 in which Monday is 64 and Sunday is 1. */
export const WEEKLY_TIME_PATTERN = /^W(?!000)(0\d\d|1[01]\d|12[0-7])\/T([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

// `tzOffset` formats a date through Intl, which would dominate the time of a simulated night.
const midnightOffsets = new Map<string, number>();

function getOffsetMs(timeZoneId: string, timestamp: number): number {
  return tzOffset(timeZoneId, new Date(timestamp)) * 60_000;
}

function getMidnightOffsetMs(timeZoneId: string, epochDay: number): number {
  const key = `${timeZoneId} ${epochDay}`;
  const offsetMs = midnightOffsets.get(key) ?? getOffsetMs(timeZoneId, epochDay * DAY_MS);
  midnightOffsets.set(key, offsetMs);
  return offsetMs;
}

/** A skipped local time moves forward by the gap, and a repeated one resolves to its first occurrence. */
function convertToTimestamp(timeZoneId: string, epochDay: number, timeOfDayMs: number): number {
  const localMs = epochDay * DAY_MS + timeOfDayMs;
  const earlierOffsetMs = getMidnightOffsetMs(timeZoneId, epochDay - 1);
  const laterOffsetMs = getMidnightOffsetMs(timeZoneId, epochDay + 2);
  if (earlierOffsetMs === laterOffsetMs) return localMs - earlierOffsetMs;
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(timeZoneId, localMs - offsetMs) === offsetMs,
  );
  return localMs - (validOffsetMs ?? earlierOffsetMs);
}

/** Returns the first occurrence later than `afterTimestamp`. `localtime` must match `WEEKLY_TIME_PATTERN`. */
export function getNextOccurrence(localtime: string, timeZoneId: string, afterTimestamp: number): number {
  const mask = Number(localtime.slice(1, 4));
  const timeOfDayMs = Date.parse(`1970-01-01${localtime.slice(5)}Z`);
  for (let epochDay = Math.floor(afterTimestamp / DAY_MS) - 1; ; epochDay += 1) {
    const daysSinceMonday = (epochDay + 3) % 7;
    if ((mask & (64 >> daysSinceMonday)) === 0) continue;
    const timestamp = convertToTimestamp(timeZoneId, epochDay, timeOfDayMs);
    if (timestamp > afterTimestamp) return timestamp;
  }
}
