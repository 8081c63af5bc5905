import { createAlarmApp, createTestApp } from './createTestApp';

const BOTH_SOURCES = { selectedIds: ['bedside', 'floor'] };

describe.each(['hue', 'lifx'] as const)('%s', (service) => {
  test.each(['unreachable', 'serverError', 'malformed'] as const)(
    'retries the fault "%s" 3 times 10 s apart, then every 30 s',
    async (fault) => {
      const app = await createAlarmApp('06:39:50', BOTH_SOURCES);

      app.setFault(service, fault);
      await app.advanceClockTo('06:41:30');

      expect(app.getRequestTimes(service)).toEqual([
        '06:40:00',
        '06:40:10',
        '06:40:20',
        '06:40:30',
        '06:41:00',
        '06:41:30',
      ]);
    },
  );

  test('sends no further request after an unauthorized response', async () => {
    const app = await createAlarmApp('06:39:50', { ...BOTH_SOURCES, profile: { autoOff: true } });

    app.setFault(service, 'unauthorized');
    await app.advanceClockTo('09:00');

    expect(app.getRequestTimes(service)).toEqual(['06:40:00']);
    expect(await app.getRuns()).toMatchObject([{ state: 'failed', reason: 'unauthorized' }]);
  });
});

test('does not fail the run if the third retry succeeds', async () => {
  const app = await createAlarmApp('06:39:50');
  app.setFault('hue', 'unreachable');
  await app.advanceClockTo('06:40:25');

  app.setFault('hue', 'none');
  await app.advanceClockTo('08:00');

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('shows one notification, when the third retry fails', async () => {
  const app = await createAlarmApp('06:39:50');

  app.setFault('hue', 'unreachable');
  await app.advanceClockTo('08:00');

  expect(app.getNotifications('failure').map(({ timestamp }) => app.formatTime(timestamp))).toEqual([
    '06:40:30',
  ]);
});

test('rejoins the curve after a recovery, and the run stays failed', async () => {
  const app = await createAlarmApp('06:00');
  app.setFault('hue', 'unreachable');
  await app.advanceClockTo('06:45:10');

  app.setFault('hue', 'none');
  await app.advanceClockTo('06:50');

  expect(app.getBrightness()).toBe(67);
  expect(await app.getRuns()).toMatchObject([{ state: 'failed', reason: 'unreachable' }]);
});

test('keeps the run open while a retry is pending', async () => {
  const app = await createAlarmApp('06:59', { profile: { offsetMin: 0, durationMin: 0 } });
  app.setFault('hue', 'serverError');
  await app.advanceClockTo('07:00:15');

  app.setFault('hue', 'none');
  await app.advanceClockTo('07:00:20');

  expect(app.getBrightness()).toBe(100);
});

test('does not delay Hue while LIFX times out', async () => {
  const app = await createAlarmApp('06:00', BOTH_SOURCES);

  app.setFault('lifx', 'timeout');
  await app.advanceClockTo('06:31');

  expect(app.getLightChanges().map(({ time }) => time)).toEqual([
    '06:30:00',
    '06:30:00',
    '06:30:30',
    '06:31:00',
  ]);
});

test('waits for the reset time after a 429 response', async () => {
  const app = await createAlarmApp('06:39:50', BOTH_SOURCES);

  app.setFault('lifx', 'rateLimited');
  await app.advanceClockTo('06:40:25');

  expect(app.getRequestTimes('lifx')).toEqual(['06:40:00']);
});

test('fails the run if its only LIFX light accepts no command', async () => {
  const app = await createAlarmApp('06:00', { selectedIds: ['floor'] });

  app.home.getLight('floor').reachable = false;
  await app.advanceClockTo('06:31');

  expect(await app.getRuns()).toMatchObject([{ state: 'failed', reason: 'unreachable' }]);
});

test.each(['ceiling', 'desk'])('starts the light "%s" when it responds late', async (lightId) => {
  const app = await createAlarmApp('06:00', { selectedIds: ['bedside', 'ceiling', 'floor', 'desk'] });
  app.home.getLight(lightId).reachable = false;
  await app.advanceClockTo('06:35:10');

  app.home.getLight(lightId).reachable = true;
  await app.advanceClockTo('06:40');

  expect(app.getBrightness(lightId)).toBe(34);
});

test('starts a Hue light that responds late in a profile that dims', async () => {
  const app = await createAlarmApp('06:00', { profile: { startBri: 80, endBri: 20 } });
  app.home.getLight('bedside').reachable = false;
  await app.advanceClockTo('06:30:10');

  app.home.getLight('bedside').reachable = true;
  await app.advanceClockTo('07:00');

  expect(app.getBrightness()).toBe(20);
});

test('starts on time after the bridge has moved to another address', async () => {
  const app = await createAlarmApp('06:00');

  app.home.changeBridgeAddress();
  await app.advanceClockTo('06:30');

  expect(app.getBrightness()).toBe(1);
});

test('treats a missing secret as unauthorized', async () => {
  const app = await createAlarmApp('06:00', { connections: ['hue'] });
  app.phone.killProcess();

  app.phone.storage.secrets.clear();
  await app.advanceClockTo('06:31');

  expect((await app.getStatus()).connections).toMatchObject([{ status: 'unauthorized' }]);
});

test('logs a run without lights as failed', async () => {
  const app = await createAlarmApp('08:00', { selectedIds: [] });

  expect((await app.getStatus()).lastFailedRun).toMatchObject({ reason: 'noLights' });
});

describe('readiness check', () => {
  test('names an unreachable light 9 hours before the run', async () => {
    const app = await createTestApp();
    await app.setAlarm('09:00');

    app.home.getLight('bedside').reachable = false;
    await app.advanceClockTo('08:00');

    expect(app.getNotifications('readiness')).toMatchObject([
      { text: 'Not responding: Bedside lamp', timestamp: Date.parse('2027-01-11T23:30:00+01:00') },
    ]);
  });

  test('is not repeated after a reboot', async () => {
    const app = await createAlarmApp('23:00');

    await app.rebootPhone();

    expect(app.getTrace().requests).toEqual([]);
  });

  test('wakes the phone once for several runs of one morning', async () => {
    const schedules = ['09:00', '09:45', '10:30'].map((time) => ({ id: time, time, targetIds: ['bedside'] }));
    const app = await createTestApp({ schedules });

    await app.advanceClockTo('08:29');

    expect(app.getTrace().firedAlarms).toHaveLength(1);
  });
});
