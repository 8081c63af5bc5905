import { MINUTE_MS } from '@/domain/localTime';

import { createExportApp, WORK } from './createExportApp';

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
