import { createExportApp, WORK } from './createExportApp';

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

test("keeps the bridge's auto-off when the phone returns long after the wake time", async () => {
  const app = await createExportApp('23:00', { profile: { autoOff: true, autoOffMin: 60 } });

  await app.powerOffUntil('07:15');
  await app.advanceClockTo('07:45');

  expect(app.getBrightness()).toBe('off');
});

test('drives the LIFX lights of an exported schedule from the phone', async () => {
  const app = await createExportApp('06:45', { schedules: [{ ...WORK, targetIds: ['bedside', 'floor'] }] });

  expect([app.getBrightness('bedside'), app.getBrightness('floor')]).toEqual([100, 100]);
});

test('logs the LIFX lights that stayed off while the phone was off', async () => {
  const app = await createExportApp('23:00', { schedules: [{ ...WORK, targetIds: ['bedside', 'floor'] }] });

  await app.powerOffUntil('12:00');

  expect((await app.getRuns())[0]?.events.at(-1)).toMatchObject({
    type: 'notPlayed',
    lightNames: ['Floor lamp'],
  });
});

test('reports the export of a skipped occurrence as paused', async () => {
  const app = await createExportApp('23:00');

  await app.runCommand((engine) => engine.skipNextRun());

  expect((await app.getStatus()).exportStatuses).toEqual({ work: 'paused' });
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

test('keeps the bridge silent when the schedule loses a tie', async () => {
  const app = await createExportApp('23:00');

  await app.setAlarm('06:45');
  await app.advanceClockTo('08:00');

  expect(app.getLightChanges('bridge')).toEqual([]);
});

test('switches off a light whose xy white is outside its colour temperature range', async () => {
  const app = await createExportApp('07:10', {
    lights: [
      { id: 'bedside', minKelvin: 2700 },
      { id: 'ceiling', type: 'color' },
    ],
    profile: { autoOff: true, endColor: { mode: 'kelvin', kelvin: 2000 } },
  });

  expect(app.getBrightness()).toBe('off');
});

test('leaves to the bridge a schedule that was exported while the clock was ahead', async () => {
  const app = await createExportApp('23:00', { schedules: [] });
  app.phone.wallClock.setCurrentTime(Date.parse('2027-01-12T23:00+01:00'));
  await app.saveSchedule(WORK);

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime());
  await app.advanceClockTo('08:00');

  expect(app.getLightChanges()).toEqual([]);
});

describe("with the phone's clock 2 s ahead of the bridge's", () => {
  async function createSkewedApp(durationMin: number) {
    const app = await createExportApp('23:00', { profile: { autoOff: true, durationMin } });
    app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() + 2000);
    return app;
  }

  test("does not take the bridge's first command for the user's", async () => {
    const app = await createSkewedApp(0);

    await app.advanceClockTo('08:00');

    expect(app.getBrightness()).toBe('off');
  });

  test('keeps the auto-off of a run whose profile was edited', async () => {
    const app = await createSkewedApp(30);
    await app.advanceClockTo('06:30');

    await app.updateProfile({ autoOff: false });
    await app.advanceClockTo('08:00');

    expect(app.getBrightness()).toBe('off');
  });
});
