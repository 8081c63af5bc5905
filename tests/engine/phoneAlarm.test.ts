import { createAlarmApp, createTestApp } from './createTestApp';

const CALENDAR_PACKAGE = 'com.android.providers.calendar';

test('compresses the sunrise of an alarm that is set late', async () => {
  const app = await createTestApp();
  await app.advanceClockTo('06:54');

  await app.setAlarm('07:00');
  await app.advanceClockTo('06:56');

  expect(app.getBrightness()).toBe(34);
});

test('leaves no log entry for an alarm that is removed while waiting', async () => {
  const app = await createAlarmApp('23:00');

  await app.clearAlarm();
  await app.advanceClockTo('08:00');

  expect(await app.getRuns()).toEqual([]);
});

test('sends no command after the alarm is removed during the sunrise', async () => {
  const app = await createAlarmApp('06:40:10', { profile: { autoOff: true } });

  await app.clearAlarm();
  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toEqual([]);
  expect(await app.getRuns()).toMatchObject([{ state: 'cancelled', reason: 'alarmChanged' }]);
});

test('notices a removal without a broadcast at the next step', async () => {
  const app = await createAlarmApp('06:40:10');

  app.phone.nextAlarm.publishAlarm(null, { sendsBroadcast: false });
  await app.advanceClockTo('06:40:30');

  expect(await app.getRuns()).toMatchObject([{ reason: 'alarmChanged' }]);
});

test('completes the sunrise when the clock app publishes its alarm late after a reboot', async () => {
  const app = await createAlarmApp('06:40');
  app.phone.nextAlarm.publishAlarm(null, { sendsBroadcast: false });
  await app.rebootPhone();

  await app.setAlarm('07:00');
  await app.advanceClockTo('07:00');

  expect(app.getBrightness()).toBe(100);
});

test('does not cancel the run when the alarm fires during the sunrise', async () => {
  const app = await createAlarmApp('07:05', { profile: { offsetMin: 20 } });

  expect(await app.getRuns()).toMatchObject([{ state: 'sunrise' }]);
});

test('starts a waiting run whose alarm fires 20 s early', async () => {
  const app = await createAlarmApp('06:59:40', { profile: { offsetMin: 0 } });

  await app.clearAlarm();
  await app.advanceClockTo('07:10');

  expect(app.getBrightness()).toBe(34);
});

test('keeps auto-off when the alarm is removed while holding', async () => {
  const app = await createAlarmApp('06:50', { profile: { durationMin: 10, autoOff: true, autoOffMin: 5 } });

  await app.clearAlarm();
  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toMatchObject([{ time: '07:05:00', on: false }]);
});

test('keeps an alarm that a calendar entry masks', async () => {
  const app = await createAlarmApp('23:00');

  await app.setAlarm('06:45', CALENDAR_PACKAGE);
  await app.advanceClockTo('06:40');

  expect(app.getBrightness()).toBe(34);
});

test('reports a calendar entry without a known alarm as hidden', async () => {
  const app = await createTestApp();

  await app.setAlarm('06:45', CALENDAR_PACKAGE);

  expect(await app.getStatus()).toMatchObject({ phoneAlarm: { type: 'hidden' }, upcomingRuns: [] });
});

test('drops the alarm when the user ignores its source', async () => {
  const app = await createTestApp();
  await app.setAlarm('07:00', 'com.example.reminder');

  await app.runCommand((engine) => engine.updateFollow({ ignoredPackages: ['com.example.reminder'] }));

  expect((await app.getStatus()).upcomingRuns).toEqual([]);
});

test('moves a waiting run when the correction changes', async () => {
  const app = await createAlarmApp('23:00');

  await app.runCommand((engine) => engine.updateFollow({ alarmCorrectionMin: 15 }));

  expect(app.phone.notifications.serviceNotification?.text).toBe('Next sunrise 06:45');
});

test('does not correct twice an early alarm that is outside active hours', async () => {
  const app = await createTestApp({
    follow: { activeStart: '05:00', activeEnd: '09:00', alarmCorrectionMin: 5 },
  });
  await app.setAlarm('04:50');
  await app.advanceClockTo('04:49:59');

  await app.setAlarm('04:55');
  await app.advanceClockTo('06:00');

  expect(await app.getRuns()).toEqual([]);
});

test('keeps a republished alarm when the clock is set back', async () => {
  const app = await createTestApp({ follow: { alarmCorrectionMin: 5 } });
  await app.setAlarm('06:55');
  await app.advanceClockTo('06:54:59');
  await app.setAlarm('07:00');

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() - 600_000);
  await app.advanceClockTo('08:00');

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
});

test('cancels the run when following is switched off', async () => {
  const app = await createAlarmApp('06:40');

  await app.runCommand((engine) => engine.updateFollow({ enabled: false }));

  expect(await app.getRuns()).toMatchObject([{ state: 'cancelled', reason: 'triggerChanged' }]);
});

describe('after the alarm fired', () => {
  test('auto-off counts from a snooze outside active hours', async () => {
    const app = await createAlarmApp('07:00:10', {
      profile: { autoOff: true, autoOffMin: 5 },
      follow: { activeStart: '05:00', activeEnd: '07:00' },
    });

    await app.setAlarm('07:09');
    await app.advanceClockTo('08:00');

    expect(app.getLightChanges()).toMatchObject([{ time: '07:14:00', on: false }]);
  });

  test('an alarm 30 minutes later starts no run', async () => {
    const app = await createAlarmApp('07:00');

    await app.setAlarm('07:30');
    await app.advanceClockTo('08:00');

    expect(await app.getRuns()).toHaveLength(1);
  });

  test('an alarm 31 minutes later starts a run', async () => {
    const app = await createAlarmApp('07:00');

    await app.setAlarm('07:31');
    await app.advanceClockTo('08:00');

    expect(await app.getRuns()).toHaveLength(2);
  });

  test('a follow-up that fires opens another 30 minutes', async () => {
    const app = await createAlarmApp('07:00');
    await app.setAlarm('07:25');
    await app.advanceClockTo('07:25');

    await app.setAlarm('07:50');

    expect((await app.getStatus()).phoneAlarm.type).toBe('followUp');
  });
});
