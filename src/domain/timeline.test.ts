import { createDefaultProfile } from './profile';
import { getActualTimeline, planTimeline } from './timeline';

function parseTime(time: string) {
  return Date.parse(`2027-01-12T${time}Z`);
}

function planForSeven(changes = {}) {
  return planTimeline({ ...createDefaultProfile('main'), twilightOn: true, ...changes }, parseTime('07:00'));
}

test('derives every instant from the wake time', () => {
  expect(planForSeven({ durationMin: 20 })).toEqual({
    runStart: parseTime('06:20'),
    sunriseStart: parseTime('06:30'),
    sunriseEnd: parseTime('06:50'),
    alarmAt: parseTime('07:00'),
    autoOffAt: parseTime('07:20'),
  });
});

test('shortens only the twilight of a run that starts before its sunrise', () => {
  expect(getActualTimeline(planForSeven(), parseTime('06:25'))).toEqual({
    ...planForSeven(),
    runStart: parseTime('06:25'),
  });
});

test('keeps the sunrise of a run that starts 5 s late', () => {
  expect(getActualTimeline(planForSeven(), parseTime('06:30:05')).sunriseStart).toBe(parseTime('06:30'));
});

test.each([
  [30, '06:50', '07:00'],
  [10, '06:35', '06:45'],
  [45, '06:50', '07:15'],
  [30, '07:05', '07:05:30'],
  [0, '06:50', '06:50'],
])('ends a %d-minute sunrise that starts at %s at %s', (durationMin, startTime, expectedEnd) => {
  expect(getActualTimeline(planForSeven({ durationMin }), parseTime(startTime)).sunriseEnd).toBe(
    parseTime(expectedEnd),
  );
});
