import { z } from 'zod/v3';

import { getLocalTime, parseTimeOfDay, resolveLocalTime, SECOND_MS } from '@/domain/localTime';
import type { Clock } from '@/platform/time';

/** Epoch milliseconds, an ISO 8601 instant with an offset, or a local time as `HH:MM` or `HH:MM:SS`. */
export type TimeInput = number | string;

export const instantSchema = z.string().datetime({ offset: true }).transform(Date.parse);
const localTimeSchema = z.string().time();

export function parseInstant(time: TimeInput): number {
  if (typeof time === 'number') return time;
  const { data } = instantSchema.safeParse(time);
  if (data === undefined)
    throw new Error(`Expected an instant such as 2027-01-12T07:00:00+01:00: time=${time}`);
  return data;
}

/** A local time resolves to its first occurrence on `clock` from now on, the current instant included. */
export function resolveTimeInput(time: TimeInput, clock: Clock): number {
  if (typeof time === 'number' || !localTimeSchema.safeParse(time).success) return parseInstant(time);
  const minuteOfDay = parseTimeOfDay(time.slice(0, 5));
  const resolveOnDay = (epochDay: number): number =>
    resolveLocalTime({ epochDay, minuteOfDay }, clock.getUtcOffsetMs) + Number(time.slice(6)) * SECOND_MS;
  const today = getLocalTime(clock.getCurrentTime(), clock.getUtcOffsetMs).epochDay;
  const timestamp = resolveOnDay(today);
  return timestamp >= clock.getCurrentTime() ? timestamp : resolveOnDay(today + 1);
}
