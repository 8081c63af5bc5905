import { INTENT_ACTIONS } from '@/domain/intents';
import { HOUR_MS, MINUTE_MS } from '@/domain/localTime';

import { createHeadlessApp } from './headlessApp';

const BOOT_ACTION = 'android.intent.action.BOOT_COMPLETED';

afterEach(() => jest.restoreAllMocks());

describe('sunrise', () => {
  test.each([
    ['Hue', 'bedside'],
    ['LIFX', 'floor'],
  ])('completes on a %s light without an activity or JavaScript timers', async (_source, lightId) => {
    const { app, environment } = await createHeadlessApp({ selectedIds: [lightId] });
    const sunriseStart = environment.resolveTime('06:30');
    await app.setAlarm('07:00');

    await environment.advanceClockTo('07:00');

    const { lightChanges } = environment.getTrace();
    expect(lightChanges).toHaveLength(61);
    expect(lightChanges[0]).toMatchObject({ timestamp: sunriseStart, on: true });
    expect(environment.getLightOutput(lightId)).toMatchObject({ on: true, brightness: 100 });
  });

  test.each(['03:00', '06:40'])('completes after the process is killed at %s', async (killTime) => {
    const { app, environment } = await createHeadlessApp();
    await app.setAlarm('07:00');
    await environment.advanceClockTo(killTime);

    app.killProcess();
    await environment.advanceClockTo('07:00');

    expect(environment.getLightOutput('bedside')).toMatchObject({ on: true, brightness: 100 });
  });

  test('leaves no task, wake lock or wake-up running through the night', async () => {
    const { app, environment } = await createHeadlessApp();
    await app.setAlarm('07:00');

    await environment.advanceClockTo('06:29');

    expect(app.activeTasks.size).toBe(0);
    expect(environment.getTrace().wakeLockSec).toBe(0);
    expect(app.firedAlarmKinds).toEqual([]);
  });

  test('starts from an intent with its duration', async () => {
    const { app, environment } = await createHeadlessApp();

    await app.sendBroadcast(INTENT_ACTIONS.start, { durationMin: 5 });
    await environment.advanceClockBy(5 * MINUTE_MS);

    expect(environment.getLightOutput('bedside')).toMatchObject({ on: true, brightness: 100 });
  });
});

describe('foreground service', () => {
  test('is restored after a boot', async () => {
    const { app } = await createHeadlessApp();

    await app.sendBroadcast(BOOT_ACTION);

    expect(app.notifee.notifications.get('service').title).toBe('Waiting for an alarm');
  });

  test('starts from an exact alarm after Android refused it', async () => {
    const { app, environment } = await createHeadlessApp();
    app.exactAlarms.deliveryDelayMs = 5000;
    app.notifee.refusesServiceStart = true;
    await app.setAlarm('07:00');

    app.notifee.refusesServiceStart = false;
    await environment.advanceClockBy(5000);

    expect(app.notifee.notifications.get('service').title).toBe('Next sunrise 06:30');
  });

  test('is retried only once if Android keeps refusing it', async () => {
    const { app, environment } = await createHeadlessApp();
    app.notifee.refusesServiceStart = true;

    await app.setAlarm('07:00');
    await environment.advanceClockBy(HOUR_MS);

    expect(app.firedAlarmKinds).toEqual(['serviceRetry']);
  });

  test('is retried only once if the process dies before the retry', async () => {
    const { app, environment } = await createHeadlessApp();
    app.exactAlarms.deliveryDelayMs = 5000;
    app.notifee.refusesServiceStart = true;
    await app.setAlarm('07:00');

    app.killProcess();
    await environment.advanceClockBy(HOUR_MS);

    expect(app.firedAlarmKinds).toEqual(['serviceRetry']);
  });
});

describe('database that cannot be opened', () => {
  async function bootWithoutDatabase() {
    const { app, environment } = await createHeadlessApp();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    environment.phone.storage.failsToOpenDatabase = true;
    await app.sendBroadcast(BOOT_ACTION);
    return { app, environment };
  }

  test('finishes the task, so that its wake lock is released', async () => {
    const { app } = await bootWithoutDatabase();

    expect(app.activeTasks.size).toBe(0);
  });

  test('shows a failure notification', async () => {
    const { app } = await bootWithoutDatabase();

    expect(app.notifee.notifications.get('failure').title).toBe('Foredawn could not start');
  });

  test("is opened again by the receiver's retry alarm", async () => {
    const { app, environment } = await bootWithoutDatabase();

    environment.phone.storage.failsToOpenDatabase = false;
    await environment.advanceClockBy(HOUR_MS);

    expect(app.firedAlarmKinds).toEqual(['taskRetry']);
    expect(app.notifee.notifications.has('service')).toBe(true);
  });
});

test('passes the engine of the headless tasks to the root component', async () => {
  const { app } = await createHeadlessApp();
  const Root = app.startProcess();
  jest.doMock('@/App', () => ({}));
  const engine = await Root().props.loadEngine();

  await app.sendBroadcast(INTENT_ACTIONS.start);

  expect(engine.statusStore.getState().openRuns).toHaveLength(1);
});
