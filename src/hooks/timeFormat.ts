import {
  DAY_MS,
  DAYS_PER_WEEK,
  formatClockTime,
  getLocalTime,
  type GetUtcOffsetMs,
  MINUTE_MS,
  parseTimeOfDay,
  SECOND_MS,
  type TimeOfDay,
} from '@/domain/localTime';

import { formatCount } from './textFormat';

const NO_BREAK_SPACE = '\u00A0';
const FIRST_SUNDAY_EPOCH_DAY = 3;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

// An epoch day is a local date already, so it is formatted in UTC.
const DAY_FORMATS = {
  long: new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', weekday: 'long' }),
  short: new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', weekday: 'short' }),
  date: new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', day: 'numeric', month: 'short' }),
};

type WeekdayStyle = 'long' | 'short';

interface TimeFormatOptions {
  getUtcOffsetMs: GetUtcOffsetMs;
  uses24HourClock: boolean;
  firstWeekday: number;
}

export interface TimeFormat {
  /** The seven weekdays (0 is Sunday), from the phone's first weekday. */
  orderedWeekdays: number[];
  /** Returns `06:30` or `6:30 AM`. */
  formatTime: (timestamp: number) => string;
  formatTimeOfDay: (time: TimeOfDay) => string;
  /** Returns `yesterday`, `today`, `tomorrow`, `Sat` or `Saturday` within six days of `now`, or `Sat 16 Jan`. */
  formatDay: (timestamp: number, now: number, style?: WeekdayStyle) => string;
  /** Like `formatDay`, for use in a sentence: `tomorrow`, `on Saturday` or `on Sat 16 Jan`. */
  formatDayPhrase: (timestamp: number, now: number) => string;
  /** Returns `Every day`, `Mon–Fri` or `Mon, Wed, Sat`. */
  formatWeekdays: (weekdays: readonly number[]) => string;
}

function formatEpochDay(epochDay: number, style: keyof typeof DAY_FORMATS): string {
  return DAY_FORMATS[style].format(epochDay * DAY_MS);
}

export function getWeekdayName(weekday: number, style: WeekdayStyle): string {
  return formatEpochDay(FIRST_SUNDAY_EPOCH_DAY + weekday, style);
}

function formatRelativeDay(epochDay: number, today: number, style: WeekdayStyle, prefix: string): string {
  const dayName =
    Math.abs(epochDay - today) < DAYS_PER_WEEK
      ? formatEpochDay(epochDay, style)
      : `${formatEpochDay(epochDay, 'short')} ${formatEpochDay(epochDay, 'date')}`;
  return RELATIVE_DAY_NAMES[epochDay - today] ?? prefix + dayName;
}

function formatWeekdayList(weekdays: readonly number[], orderedWeekdays: number[]): string {
  const isChosenByIndex = orderedWeekdays.map((weekday) => weekdays.includes(weekday));
  const names = orderedWeekdays
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'short'));
  if (names.length === DAYS_PER_WEEK) return 'Every day';
  const isConsecutive =
    isChosenByIndex.lastIndexOf(true) - isChosenByIndex.indexOf(true) + 1 === names.length;
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function createTimeFormat({
  getUtcOffsetMs,
  uses24HourClock,
  firstWeekday,
}: TimeFormatOptions): TimeFormat {
  const orderedWeekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
  const getEpochDay = (timestamp: number): number => getLocalTime(timestamp, getUtcOffsetMs).epochDay;
  const formatMinuteOfDay = (minuteOfDay: number): string =>
    formatClockTime(minuteOfDay, uses24HourClock).replace(' ', NO_BREAK_SPACE);
  return {
    orderedWeekdays,
    formatTime: (timestamp) => formatMinuteOfDay(getLocalTime(timestamp, getUtcOffsetMs).minuteOfDay),
    formatTimeOfDay: (time) => formatMinuteOfDay(parseTimeOfDay(time)),
    formatDay: (timestamp, now, style = 'short') =>
      formatRelativeDay(getEpochDay(timestamp), getEpochDay(now), style, ''),
    formatDayPhrase: (timestamp, now) =>
      formatRelativeDay(getEpochDay(timestamp), getEpochDay(now), 'long', 'on '),
    formatWeekdays: (weekdays) => formatWeekdayList(weekdays, orderedWeekdays),
  };
}

/** Splits a formatted time into its digits and, on the 12-hour clock, AM or PM. */
export function splitClockTime(time: string): string[] {
  return time.split(/\s/);
}

function formatUnitPair(major: string, minorValue: number, minorUnit: string): string {
  return minorValue === 0 ? major : `${major} ${minorValue} ${minorUnit}`;
}

/** Returns `45 s`, `12 min`, `7 h 49 min` or `2 days 3 h`. Seconds and minutes are rounded up. */
export function formatDuration(durationMs: number): string {
  if (durationMs > 0 && durationMs < MINUTE_MS) return `${Math.ceil(durationMs / SECOND_MS)} s`;
  const minutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 24) return formatUnitPair(`${hours} h`, minutes % 60, 'min');
  return formatUnitPair(formatCount(Math.floor(hours / 24), 'day'), hours % 24, 'h');
}
