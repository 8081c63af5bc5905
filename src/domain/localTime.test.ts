import { formatClockTime } from './localTime';

test.each([
  [5, '12:05 AM'],
  [390, '6:30 AM'],
  [720, '12:00 PM'],
  [1439, '11:59 PM'],
])('formats minute %d on the 12-hour clock as %s', (minuteOfDay, expectedText) => {
  expect(formatClockTime(minuteOfDay, false)).toBe(expectedText);
});
