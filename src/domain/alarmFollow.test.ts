import { isWithinActiveHours } from './alarmFollow';
import { parseTimeOfDay } from './localTime';

test.each([
  ['05:00', '09:00', '05:00', true],
  ['05:00', '09:00', '09:00', true],
  ['05:00', '09:00', '09:01', false],
  ['22:00', '10:00', '23:30', true],
  ['22:00', '10:00', '10:00', true],
  ['22:00', '10:00', '14:00', false],
  ['08:00', '08:00', '14:00', true],
])('active hours %s to %s contain %s: %s', (activeStart, activeEnd, time, expected) => {
  expect(isWithinActiveHours({ activeStart, activeEnd }, parseTimeOfDay(time))).toBe(expected);
});
