import { DAY_MS, HOUR_MS } from '@/domain/localTime';

import { createAlarmApp, createTestApp } from './createTestApp';

const AUTO_OFF = { profile: { autoOff: true, autoOffMin: 5 } };

function failDatabaseWrites(call: { kind: string; isWrite: boolean }, phase: string) {
  if (call.kind === 'database' && call.isWrite && phase === 'before') throw new Error('SQLITE_FULL');
}

test('is back on the curve two minutes after process death', async () => {
  const app = await createAlarmApp('06:38:05');

  app.phone.killProcess();
  await app.advanceClockTo('06:40');

  expect(app.getBrightness()).toBe(34);
});

test('does not repeat the start event after a reboot', async () => {
  const app = await createAlarmApp('06:40');

  await app.powerOffUntil('06:45');
  await app.advanceClockTo('08:00');

  expect(app.getTrace().broadcasts).toMatchObject([{ action: 'app.foredawn.event.SUNRISE_ENDED' }]);
});

test('starts a run 10 minutes after its end', async () => {
  const app = await createAlarmApp('06:00');

  await app.powerOffUntil('07:10');
  await app.advanceClockTo('07:10:30');

  expect(app.getBrightness()).toBe(100);
});

test('logs and notifies a run that is more than 10 minutes late as missed', async () => {
  const app = await createAlarmApp('06:00');

  await app.powerOffUntil('07:10:01');

  expect(await app.getRuns()).toMatchObject([{ state: 'failed', reason: 'missed' }]);
  expect(app.getNotifications('failure')).toHaveLength(1);
});

test('sends nothing for a run that has not started by its auto-off', async () => {
  const app = await createAlarmApp('06:00', AUTO_OFF);

  await app.powerOffUntil('07:05');

  expect(app.getTrace()).toMatchObject({ lightChanges: [], broadcasts: [] });
});

test('sends an auto-off that is 10 minutes overdue', async () => {
  const app = await createAlarmApp('07:01', AUTO_OFF);

  await app.powerOffUntil('07:15');

  expect(app.getBrightness()).toBe('off');
});

test('omits an auto-off that is more than 10 minutes overdue', async () => {
  const app = await createAlarmApp('07:01', AUTO_OFF);

  await app.powerOffUntil('07:15:01');

  expect(app.getBrightness()).toBe(100);
});

test('switches the light on although the process dies before the only command of the run', async () => {
  const app = await createAlarmApp('06:00', { profile: { offsetMin: 0, durationMin: 0 } });
  await app.advanceClockTo('06:59:45');
  await app.clearAlarm();
  app.phone.ioInterceptor = (call) => {
    if (call.kind !== 'network') return;
    app.phone.ioInterceptor = null;
    app.phone.killProcess();
  };

  await app.advanceClockTo('07:01:30');

  expect(app.getBrightness()).toBe(100);
});

test('plays the sunrise while every database write fails', async () => {
  const app = await createAlarmApp('06:00');

  app.phone.ioInterceptor = failDatabaseWrites;
  await app.advanceClockTo('07:05');

  expect(app.getLightChanges()).toHaveLength(61);
});

test('stores a finished run once the database accepts writes again', async () => {
  const app = await createAlarmApp('06:00');
  app.phone.ioInterceptor = failDatabaseWrites;
  await app.advanceClockTo('07:05');

  app.phone.ioInterceptor = null;
  await app.advanceClockTo('07:07');

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('rejects an edit that cannot be stored, and keeps the previous value', async () => {
  const app = await createTestApp();
  app.phone.ioInterceptor = failDatabaseWrites;

  await expect(app.updateProfile({ offsetMin: 45 })).rejects.toThrow();

  expect((await app.getStatus()).profiles).toMatchObject([{ offsetMin: 30 }]);
});

test('plays the sunrise although Android refuses the foreground service', async () => {
  const app = await createAlarmApp('06:00');
  app.phone.killProcess();

  app.phone.notifications.refusesServiceStart = true;
  await app.advanceClockTo('07:00');

  expect(app.getBrightness()).toBe(100);
});

test('retries a start that could not open the database', async () => {
  const app = await createAlarmApp('06:00');
  app.phone.killProcess();
  app.phone.storage.failsToOpenDatabase = true;
  await app.advanceClockTo('06:30:30');

  app.phone.storage.failsToOpenDatabase = false;
  await app.advanceClockTo('06:31');

  expect(app.getBrightness()).toBe(1);
});

test('releases the wake lock when the clock is set back during a sunrise', async () => {
  const app = await createAlarmApp('06:40');

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() - HOUR_MS);
  await app.advanceClockTo('06:30');

  expect(app.getTrace().wakeLockSec).toBe(0);
});

test('cancels a run that started while the clock was a day ahead', async () => {
  const app = await createAlarmApp('06:40');

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() - DAY_MS);
  await app.advanceClockBy(0);

  expect(await app.getRuns()).toMatchObject([{ state: 'cancelled' }]);
});

test('does not take an unrecorded step for a change by the user', async () => {
  const app = await createAlarmApp('06:30:10', { profile: { ...AUTO_OFF.profile, durationMin: 2 } });
  app.phone.ioInterceptor = (call, phase) => {
    if (call.kind !== 'network' || phase !== 'after') return;
    app.phone.ioInterceptor = null;
    app.phone.powerOff();
  };
  await app.advanceClockTo('06:31');

  await app.powerOffUntil('07:06');

  expect(app.getBrightness()).toBe('off');
});
