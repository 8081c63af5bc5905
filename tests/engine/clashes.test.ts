import { createAlarmApp, createTestApp } from './createTestApp';

const EARLY = { id: 'early', name: 'Early', time: '06:45', targetIds: ['bedroom'] };

test('names the winner in the log entry of the run that starts later', async () => {
  const app = await createAlarmApp('08:00', { schedules: [EARLY] });

  expect((await app.getRuns())[1]).toMatchObject({
    trigger: 'alarm',
    reason: 'clash',
    clashWinner: { scheduleName: 'Early' },
  });
});

test('cancels the later run on its other lights too', async () => {
  const app = await createAlarmApp('07:00', { schedules: [EARLY], selectedIds: ['bedside', 'floor'] });

  expect(app.getBrightness('floor')).toBe('off');
});

test('starts a run after the conflicting run was stopped', async () => {
  const app = await createAlarmApp('06:20', { schedules: [EARLY] });

  await app.runCommand((engine) => engine.stopAllRuns());
  await app.advanceClockTo('08:00');

  expect(await app.getRuns()).toMatchObject([{ reason: 'stopped' }, { trigger: 'alarm', state: 'done' }]);
});

test('starts a run at the instant when the earlier one releases its lights', async () => {
  const app = await createAlarmApp('08:00', { schedules: [{ ...EARLY, time: '06:30' }] });

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }, { state: 'done' }]);
});

test('prefers the phone alarm in a tie', async () => {
  const app = await createAlarmApp('06:31', { schedules: [{ ...EARLY, time: '07:00' }] });

  expect((await app.getStatus()).openRuns).toMatchObject([{ trigger: 'alarm' }]);
});

test('prefers the older schedule in a tie, also after it was edited and the phone rebooted', async () => {
  const app = await createTestApp({ schedules: [EARLY, { ...EARLY, id: 'another' }] });
  await app.saveSchedule({ ...EARLY, name: 'Edited' });
  await app.rebootPhone();

  await app.advanceClockTo('06:16');

  expect((await app.getStatus()).openRuns).toMatchObject([{ scheduleId: 'early' }]);
});

test('orders runs that are due at once by their planned start', async () => {
  const app = await createAlarmApp('06:00', { schedules: [EARLY] });

  await app.powerOffUntil('06:35');

  expect((await app.getStatus()).openRuns).toMatchObject([{ scheduleId: 'early' }]);
});

test('frees the lights of a holding run whose alarm was removed', async () => {
  const app = await createAlarmApp('06:45', {
    profile: { durationMin: 10 },
    schedules: [{ ...EARLY, time: '07:20' }],
  });

  await app.clearAlarm();
  await app.advanceClockTo('08:00');

  expect((await app.getRuns())[1]).toMatchObject({ trigger: 'schedule', state: 'done' });
});

test('omits from an auto-off only the lights that a later run took over', async () => {
  const app = await createAlarmApp('06:51', {
    profile: { autoOff: true, autoOffMin: 20 },
    schedules: [{ ...EARLY, time: '06:30' }],
  });

  expect([app.getBrightness('bedside'), app.getBrightness('ceiling')]).toEqual([100, 'off']);
});

test('has no clashes in IFTTT-only mode', async () => {
  const app = await createAlarmApp('08:00', { schedules: [EARLY], iftttOnlyMode: true });

  expect(await app.getRuns()).toMatchObject([{ state: 'done' }, { state: 'done' }]);
});
