import { INTENT_ACTIONS } from '@/domain/intents';
import { MINUTE_MS, SECOND_MS } from '@/domain/localTime';

import { createAlarmApp, createTestApp } from './createTestApp';

test.each([5, '5', ' 5.0 '])('accepts durationMin=%p', async (durationMin) => {
  const app = await createTestApp();

  await app.sendIntent(INTENT_ACTIONS.start, { durationMin });

  expect(await app.getRuns()).toMatchObject([{ alarmAt: app.clock.getCurrentTime() + 5 * MINUTE_MS }]);
});

test.each([91, -1, 'five', '', true])('logs durationMin=%p and starts no run', async (durationMin) => {
  const app = await createTestApp();

  await app.sendIntent(INTENT_ACTIONS.start, { durationMin });

  const [entry] = await app.runCommand((engine) => engine.listLogEntries());
  expect(entry?.message).toContain(`durationMin=${JSON.stringify(durationMin)}`);
  expect(await app.getRuns()).toEqual([]);
});

test('counts the auto-off of an intent run from the end of its sunrise', async () => {
  const app = await createTestApp({ profile: { autoOff: true, autoOffMin: 4 } });

  await app.sendIntent(INTENT_ACTIONS.start, { durationMin: 5 });
  await app.advanceClockTo('23:00');

  expect(app.getLightChanges().at(-1)).toMatchObject({ time: '22:50:00', on: false });
});

test.each([false, true])(
  'starts one run for a burst of intents with iftttOnlyMode=%s',
  async (iftttOnlyMode) => {
    const app = await createTestApp({ iftttOnlyMode });

    for (let index = 0; index < 100; index += 1) {
      await app.sendIntent(INTENT_ACTIONS.start);
      await app.advanceClockBy(100);
    }

    expect(await app.getRuns()).toHaveLength(1);
  },
);

test('logs one clash for repeated start intents during a sunrise', async () => {
  const app = await createAlarmApp('06:35');

  for (let index = 0; index < 10; index += 1) {
    await app.sendIntent(INTENT_ACTIONS.start);
    await app.advanceClockBy(10 * SECOND_MS);
  }

  expect(await app.getRuns()).toMatchObject([{ trigger: 'alarm' }, { trigger: 'intent', reason: 'clash' }]);
});

test('logs one entry for a burst of invalid intents', async () => {
  const app = await createTestApp();
  await app.runCommand((engine) => engine.clearLog());

  for (let index = 0; index < 100; index += 1)
    await app.sendIntent(INTENT_ACTIONS.start, { durationMin: 100 + index });

  expect(await app.runCommand((engine) => engine.listLogEntries())).toHaveLength(1);
});

test('stops a run on the cancel intent from a dead process', async () => {
  const app = await createAlarmApp('06:35:10');
  app.phone.killProcess();

  await app.sendIntent(INTENT_ACTIONS.cancel);

  expect(await app.getRuns()).toMatchObject([{ reason: 'stopped' }]);
});

test('stops an overdue run on the cancel intent', async () => {
  const app = await createTestApp();
  app.phone.exactAlarms.deliveryDelayMs = 5 * MINUTE_MS;
  await app.setAlarm('07:00');
  await app.advanceClockTo('06:32');

  await app.sendIntent(INTENT_ACTIONS.cancel);

  expect(await app.getRuns()).toMatchObject([{ reason: 'stopped' }]);
});

test('skips the next run on the skip intent', async () => {
  const app = await createAlarmApp('23:00');

  await app.sendIntent(INTENT_ACTIONS.skip);
  await app.advanceClockTo('08:00');

  expect(await app.getRuns()).toMatchObject([{ reason: 'skipped' }]);
});

test('ignores intents while they are switched off', async () => {
  const app = await createTestApp();
  await app.runCommand((engine) => engine.updateSettings({ intentsEnabled: false }));

  await app.sendIntent(INTENT_ACTIONS.start);

  expect(await app.getRuns()).toEqual([]);
});

test('sends the end event of a stopped run', async () => {
  const app = await createAlarmApp('06:35', { ifttt: {} });

  await app.runCommand((engine) => engine.stopAllRuns());

  expect(app.getTrace()).toMatchObject({
    webhooks: [{ event: 'sunrise_end' }],
    broadcasts: [{ extras: { trigger: 'alarm', state: 'cancelled' } }],
  });
});

test('makes only the two webhook requests in IFTTT-only mode', async () => {
  const app = await createAlarmApp('23:00', { ifttt: {}, iftttOnlyMode: true });

  await app.advanceClockTo('08:00');

  expect(app.getTrace().requests).toMatchObject([{ service: 'ifttt' }, { service: 'ifttt' }]);
});
