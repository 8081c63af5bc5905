import { hueRateLimit } from '@dev/soak/invariants/hueRateLimit';
import { noLeakedWakeLock } from '@dev/soak/invariants/noLeakedWakeLock';
import { noRepeatedRun, noRepeatedWebhook, oneBroadcastPerEvent } from '@dev/soak/invariants/noRepetition';
import { noUnexpectedError } from '@dev/soak/invariants/noUnexpectedError';

import { createRecord, createRun, parseTime } from './testRecord';

const STARTED = { timestamp: parseTime('06:30'), action: 'app.foredawn.event.SUNRISE_STARTED', extras: {} };
const ENDED = { timestamp: parseTime('07:20'), action: 'app.foredawn.event.SUNRISE_ENDED', extras: {} };

test('a second run for one alarm violates noRepeatedRun', () => {
  const record = createRecord({ runs: [createRun(), createRun({ startAt: parseTime('06:40') })] });

  expect(noRepeatedRun(record).violations).toHaveLength(1);
});

test.each([
  ['a repeated start', [STARTED, STARTED, ENDED]],
  ['a repeated end', [STARTED, ENDED, { ...ENDED, timestamp: parseTime('07:21') }]],
  ['a missing end', [STARTED]],
])('%s violates oneBroadcastPerEvent', (_description, broadcasts) => {
  const record = createRecord({ runs: [createRun()], broadcasts });

  expect(oneBroadcastPerEvent(record).violations).toHaveLength(1);
});

test('two webhooks for one start violate noRepeatedWebhook', () => {
  const webhook = { timestamp: parseTime('06:30'), event: 'started', values: {} };
  const record = createRecord({ broadcasts: [STARTED], webhooks: [webhook, webhook] });

  expect(noRepeatedWebhook(record)).toMatchObject({ heldCount: 1, violations: [expect.anything()] });
});

test('a wake lock that outlasts the sunrise violates noLeakedWakeLock from the end of the sunrise', () => {
  const wakeLockPeriods = [{ startAt: parseTime('06:30'), endAt: parseTime('07:03') }];
  const record = createRecord({ runs: [createRun()], wakeLockPeriods });

  expect(noLeakedWakeLock(record).violations).toMatchObject([{ timestamp: parseTime('07:00') }]);
});

test('the eleventh command within a second violates hueRateLimit', () => {
  const hueCommands = Array.from({ length: 11 }, (_, index) => ({
    timestamp: parseTime('06:30') + index * 99,
    address: '127.0.1.20',
    lightId: 'lamp',
  }));

  expect(hueRateLimit(createRecord({ hueCommands })).violations).toHaveLength(1);
});

test('a TypeError in the log violates noUnexpectedError even during an outage', () => {
  const errors = [
    { timestamp: parseTime('06:30'), message: 'reconcileRuns failed: TypeError: run is undefined' },
  ];
  const record = createRecord(
    { errors },
    { faults: [{ type: 'offline', startAt: parseTime('06:00'), endAt: parseTime('07:00') }] },
  );

  expect(noUnexpectedError(record).violations).toHaveLength(1);
});

test('a connection error without a network fault violates noUnexpectedError', () => {
  const errors = [
    { timestamp: parseTime('06:30'), message: 'Exporting failed: ConnectionError: status=400' },
  ];

  expect(noUnexpectedError(createRecord({ errors })).violations).toHaveLength(1);
});
