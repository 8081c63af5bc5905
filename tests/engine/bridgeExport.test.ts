import { MINUTE_MS } from '@/domain/localTime';

import { createTestApp, type TestAppOptions } from './createTestApp';

const WORK = { id: 'work', time: '06:45', targetIds: ['bedside', 'ceiling'], exportToBridge: true };

async function createExportApp(time: string, options?: TestAppOptions) {
  const app = await createTestApp({
    profile: { autoOff: true, autoOffMin: 10 },
    schedules: [WORK],
    ...options,
  });
  await app.advanceClockTo(time);
  app.clearTrace();
  return app;
}

test('logs the run and sends no command while the bridge drives', async () => {
  const app = await createExportApp('23:00');

  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toEqual([]);
  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('does not log an occurrence as missed that the bridge played with the phone off', async () => {
  const app = await createExportApp('23:00');

  await app.powerOffUntil('12:00');

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('drives the LIFX lights of an exported schedule from the phone', async () => {
  const app = await createExportApp('06:45', { schedules: [{ ...WORK, targetIds: ['bedside', 'floor'] }] });

  expect([app.getBrightness('bedside'), app.getBrightness('floor')]).toEqual([100, 100]);
});

test('starts on the day before a wake time after midnight', async () => {
  const app = await createExportApp('23:00', { schedules: [{ ...WORK, time: '00:10', weekdays: [2] }] });

  await app.powerOffUntil('00:10');

  expect(app.getLightChanges('bridge')[0]?.time).toBe('23:40:00');
});

test('drives from the phone an occurrence that was moved to before its start', async () => {
  const app = await createExportApp('06:00');

  await app.saveSchedule({ ...WORK, time: '06:20' });
  await app.advanceClockTo('06:20');

  expect(app.getLightChanges('bridge')).toEqual([]);
  expect(app.getBrightness()).toBe(100);
});

test('drives from the phone an occurrence across a daylight-saving change', async () => {
  const app = await createExportApp('23:00', {
    startAt: '2027-03-27T22:00:00+01:00',
    schedules: [{ ...WORK, time: '03:10' }],
  });

  await app.advanceClockTo('03:00');

  expect(app.getBrightness()).toBe(67);
});

test('keeps the bridge silent for a skipped occurrence', async () => {
  const app = await createExportApp('23:00');

  await app.runCommand((engine) => engine.skipNextRun());
  await app.advanceClockTo('12:00');

  expect(app.getTrace().lightChanges).toEqual([]);
});

test('enables the bridge schedules again after a skipped occurrence', async () => {
  const app = await createExportApp('23:00');
  await app.runCommand((engine) => engine.skipNextRun());
  await app.advanceClockTo('12:00');

  await app.powerOffUntil('06:45');

  expect(app.getBrightness()).toBe(100);
});

test('keeps the auto-off of today when tomorrow is skipped', async () => {
  const app = await createExportApp('06:50');

  await app.runCommand((engine) => engine.skipNextRun());
  await app.advanceClockTo('2027-01-13T12:00:00+01:00');

  expect(app.getLightChanges('bridge').map(({ time }) => time)).toEqual(['06:55:00', '06:55:00']);
});

test('fires no further bridge schedule after Stop', async () => {
  const app = await createExportApp('06:20');

  await app.runCommand((engine) => engine.stopAllRuns());
  await app.advanceClockTo('12:00');

  expect(app.getTrace().lightChanges).toEqual([]);
});

test('switches the other lights off from the phone when auto-off must omit one', async () => {
  const app = await createExportApp('06:54:30');

  app.home.getLight('bedside').applyUserChange({ brightness: 30 });
  await app.advanceClockTo('07:00');

  expect([app.getBrightness('bedside'), app.getBrightness('ceiling')]).toEqual([30, 'off']);
});

test('updates the bridge when the profile changes', async () => {
  const app = await createExportApp('23:00');

  await app.updateProfile({ endBri: 60 });
  await app.powerOffUntil('06:46');

  expect(app.getBrightness()).toBe(60);
});

test('finishes a started run when export is switched off', async () => {
  const app = await createExportApp('06:20');

  await app.saveSchedule({ ...WORK, exportToBridge: false });
  await app.advanceClockTo('06:45');

  expect(app.getBrightness()).toBe(100);
});

test('restores at the readiness check a bridge schedule that another app deleted', async () => {
  const app = await createExportApp('12:00');
  const { bridgeScheduleCount } = app.getTrace();

  app.home.bridge.schedules.deleteResource('1');
  await app.advanceClockTo('23:00');

  expect(app.getTrace().bridgeScheduleCount).toBe(bridgeScheduleCount);
});

describe('a failed export', () => {
  test('reports a full bridge and is rolled back', async () => {
    const app = await createExportApp('23:00', { schedules: [] });
    app.home.bridge.schedules.addForeignSchedules(95);

    expect(await app.saveSchedule(WORK)).toBe('bridgeFull');
    expect(app.getTrace().bridgeScheduleCount).toBe(95);
  });

  test.each(['Europe/London', null])('reports the bridge time zone %s', async (timeZoneId) => {
    const app = await createExportApp('23:00', { schedules: [] });
    app.home.bridge.schedules.setTimeZoneId(timeZoneId);

    expect(await app.saveSchedule(WORK)).toBe('timeZoneMismatch');
  });

  test('is not caused by another name for the same offsets', async () => {
    const app = await createExportApp('23:00', { schedules: [] });
    app.home.bridge.schedules.setTimeZoneId('Europe/Amsterdam');

    expect(await app.saveSchedule(WORK)).toBeNull();
  });

  test('follows when the phone moves to another time zone', async () => {
    const app = await createExportApp('23:00');

    app.phone.wallClock.setTimeZone('Europe/London');
    await app.advanceClockBy(0);

    expect((await app.getStatus()).schedules).toMatchObject([
      { exportToBridge: false, exportFailure: 'timeZoneMismatch' },
    ]);
    expect(app.getTrace().bridgeScheduleCount).toBe(0);
  });
});

describe('a removal that cannot reach the bridge', () => {
  async function createPendingRemoval() {
    const app = await createExportApp('23:00');
    app.setFault('hue', 'serverError');
    await app.runCommand((engine) => engine.deleteSchedule('work'));
    return app;
  }

  test('is shown as pending', async () => {
    const app = await createPendingRemoval();

    expect((await app.getStatus()).exportStatuses).toEqual({ work: 'pending' });
  });

  test('is retried every 15 minutes', async () => {
    const app = await createPendingRemoval();

    await app.advanceClockTo('23:40');

    expect(app.getRequestTimes('hue')).toEqual(['23:00:00', '23:15:00', '23:30:00']);
  });

  test('completes after process death', async () => {
    const app = await createPendingRemoval();
    app.phone.killProcess();

    app.setFault('hue', 'none');
    await app.advanceClockBy(15 * MINUTE_MS);

    expect(app.getTrace().bridgeScheduleCount).toBe(0);
  });
});
