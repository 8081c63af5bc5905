import { lightOnByWakeTime } from '@dev/soak/invariants/lightOnByWakeTime';

import { createChange, createRecord, createRun, parseTime, SCHEDULE } from './testRecord';

const ALARM = {
  alarmRings: [{ timestamp: parseTime('07:00'), alarmAt: parseTime('07:00') }],
  alarmAnnouncements: [{ timestamp: parseTime('00:00'), publishedAt: parseTime('07:00') }],
};

const STOPPED_RUN = createRun({
  state: 'cancelled',
  reason: 'stopped',
  events: [{ type: 'cancelled', reason: 'stopped', timestamp: parseTime('06:30') }],
});

function createOutage(endTime: string) {
  return {
    type: 'service',
    service: 'hue',
    fault: 'unreachable',
    startAt: parseTime('06:00'),
    endAt: parseTime(endTime),
  } as const;
}

test('a light that is on when the alarm rings satisfies the invariant', () => {
  const record = createRecord({ ...ALARM, lightChanges: [createChange('06:30')] });

  expect(lightOnByWakeTime(record)).toEqual({ heldCount: 1, exemptions: [], violations: [] });
});

test('a light that is off although the log says done is a violation', () => {
  const record = createRecord({ ...ALARM, runs: [createRun()] });

  expect(lightOnByWakeTime(record).violations).toHaveLength(1);
});

test('a schedule that the app never ran is a violation at its local time', () => {
  const record = createRecord({}, { schedules: [SCHEDULE], timeZone: 'Europe/Berlin' });

  expect(lightOnByWakeTime(record).violations).toMatchObject([{ timestamp: parseTime('06:00') }]);
});

test('a light that comes on a minute late is a violation', () => {
  const record = createRecord({ ...ALARM, lightChanges: [createChange('07:01')] });

  expect(lightOnByWakeTime(record).violations).toHaveLength(1);
});

test('process death at the wake time extends the deadline by the watchdog interval', () => {
  const deaths = [{ timestamp: parseTime('07:00'), cause: '', unsavedSince: null }];
  const record = createRecord({ ...ALARM, deaths, lightChanges: [createChange('07:01')] });

  expect(lightOnByWakeTime(record).heldCount).toBe(1);
});

test('a logged stop that the user pressed is exempt', () => {
  const record = createRecord(
    { ...ALARM, runs: [STOPPED_RUN] },
    { events: [{ type: 'stopRun', timestamp: parseTime('06:30') }] },
  );

  expect(lightOnByWakeTime(record).exemptions).toEqual(['cancelledByUser']);
});

test('a logged stop that the user never pressed is a violation', () => {
  const record = createRecord({ ...ALARM, runs: [STOPPED_RUN] });

  expect(lightOnByWakeTime(record).violations).toHaveLength(1);
});

test.each(['clash', 'missed', 'unreachable'] as const)(
  'the logged reason %s without a cause is a violation',
  (reason) => {
    const record = createRecord({
      ...ALARM,
      runs: [createRun({ reason, hasStarted: reason === 'unreachable' })],
    });

    expect(lightOnByWakeTime(record).violations).toHaveLength(1);
  },
);

test('an outage that lasts until the wake time is exempt', () => {
  const record = createRecord(ALARM, { faults: [createOutage('07:00')] });

  expect(lightOnByWakeTime(record).exemptions).toEqual(['unreachable']);
});

test('a light that stays off after an outage has ended is a violation', () => {
  const record = createRecord(ALARM, { faults: [createOutage('06:55')] });

  expect(lightOnByWakeTime(record).violations).toHaveLength(1);
});
