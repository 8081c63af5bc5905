import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localTime';

import { createTimeFormat, formatDuration } from './timeFormat';

const MONDAY_EVENING = Date.parse('2027-01-11T22:41:00-08:00');
const OPTIONS = { getUtcOffsetMs: () => -8 * HOUR_MS, uses24HourClock: true, firstWeekday: 1 };
const timeFormat = createTimeFormat(OPTIONS);

test('formats a time with the injected UTC offset', () => {
  expect(timeFormat.formatTime(MONDAY_EVENING)).toBe('22:41');
});

test('keeps PM on the line of its time', () => {
  expect(createTimeFormat({ ...OPTIONS, uses24HourClock: false }).formatTime(MONDAY_EVENING)).toBe(
    '10:41\u00A0PM',
  );
});

test.each([
  [-DAY_MS, 'yesterday', 'yesterday'],
  [HOUR_MS, 'today', 'today'],
  [2 * HOUR_MS, 'tomorrow', 'tomorrow'],
  [6 * DAY_MS, 'Sun', 'on Sunday'],
  [7 * DAY_MS, 'Mon 18 Jan', 'on Mon 18 Jan'],
])('names the day %d ms after a Monday evening "%s"', (offsetMs, day, phrase) => {
  expect(timeFormat.formatDay(MONDAY_EVENING + offsetMs, MONDAY_EVENING)).toBe(day);
  expect(timeFormat.formatDayPhrase(MONDAY_EVENING + offsetMs, MONDAY_EVENING)).toBe(phrase);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[5, 4, 3, 2, 1], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[1, 2, 4], 'Mon, Tue, Thu'],
])('formats the weekdays %j as "%s"', (weekdays, expected) => {
  expect(timeFormat.formatWeekdays(weekdays)).toBe(expected);
});

test("orders weekdays from the phone's first weekday", () => {
  expect(createTimeFormat({ ...OPTIONS, firstWeekday: 6 }).orderedWeekdays).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test.each([
  [-1, '0 min'],
  [44_200, '45 s'],
  [MINUTE_MS + 1, '2 min'],
  [HOUR_MS, '1 h'],
  [7 * HOUR_MS + 49 * MINUTE_MS, '7 h 49 min'],
  [2 * DAY_MS + 3 * HOUR_MS + MINUTE_MS, '2 days 3 h'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
