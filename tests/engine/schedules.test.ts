import { DAY_MS, HOUR_MS } from '@/domain/localTime';

import { createTestApp, type TestAppOptions } from './createTestApp';

const WORK = { id: 'work', time: '06:45', weekdays: [1, 2, 3, 4, 5], targetIds: ['bedside'] };

async function createScheduleApp(time: string, options?: TestAppOptions) {
  const app = await createTestApp({ schedules: [WORK], ...options });
  await app.advanceClockTo(time);
  app.clearTrace();
  return app;
}

test('does not plan an occurrence whose wake time was before the save', async () => {
  const app = await createScheduleApp('06:46', { schedules: [] });

  await app.saveSchedule(WORK);

  expect(await app.getRuns()).toEqual([]);
});

test('runs a repeated local time once, at its first occurrence', async () => {
  const app = await createScheduleApp('12:00', {
    startAt: '2027-10-30T22:00:00+02:00',
    schedules: [{ ...WORK, time: '02:30', weekdays: [0] }],
  });

  expect(await app.getRuns()).toMatchObject([{ alarmAt: Date.parse('2027-10-31T02:30:00+02:00') }]);
});

test('does not repeat an occurrence after the phone moves west', async () => {
  const app = await createScheduleApp('07:00');

  app.phone.wallClock.setTimeZone('America/New_York');
  await app.advanceClockTo('12:00');

  expect(await app.getRuns()).toHaveLength(1);
});

test('does not repeat an occurrence after the clock is set back', async () => {
  const app = await createScheduleApp('07:00');

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() - 2 * HOUR_MS);
  await app.advanceClockTo('12:00');

  expect(await app.getRuns()).toHaveLength(1);
});

test.each([false, true])(
  'runs an occurrence that a wrong clock had passed, with exportToBridge=%s',
  async (exportToBridge) => {
    const app = await createScheduleApp('23:00', { schedules: [{ ...WORK, exportToBridge }] });
    app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() + 2 * DAY_MS);
    await app.advanceClockBy(0);

    app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime());
    await app.advanceClockTo('06:45');

    expect(app.getBrightness()).toBe(100);
  },
);

test('runs a schedule that was saved while the clock was ahead', async () => {
  const app = await createScheduleApp('23:00', { schedules: [] });
  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() + 365 * DAY_MS);
  await app.saveSchedule(WORK);

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime());
  await app.advanceClockTo('06:45');

  expect(app.getBrightness()).toBe(100);
});

test('runs a missed occurrence that is ahead again after a move to the west', async () => {
  const app = await createScheduleApp('23:00');
  app.phone.wallClock.setTimeZone('Pacific/Auckland');
  await app.advanceClockBy(0);

  app.phone.wallClock.setTimeZone('Europe/Berlin');
  await app.advanceClockTo('06:45');

  expect(app.getBrightness()).toBe(100);
});

test('logs no occurrence from before the save after the clock was behind', async () => {
  const app = await createScheduleApp('23:00');
  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime() - DAY_MS);
  await app.advanceClockBy(0);

  app.phone.wallClock.setCurrentTime(app.clock.getCurrentTime());
  await app.advanceClockBy(0);

  expect(await app.getRuns()).toEqual([]);
});

test('logs each occurrence that passed while the phone was off', async () => {
  const app = await createScheduleApp('23:00');

  await app.powerOffUntil('2027-01-14T12:00:00+01:00');

  expect((await app.getRuns()).map((run) => run.reason)).toEqual(['missed', 'missed', 'missed']);
});

describe('during a run', () => {
  test('an edit of the profile does not change the run', async () => {
    const app = await createScheduleApp('06:20');

    await app.updateProfile({ endBri: 40 });
    await app.advanceClockTo('06:45');

    expect(app.getBrightness()).toBe(100);
  });

  test('an edit of the lights does not change the run', async () => {
    const app = await createScheduleApp('06:20');

    await app.saveSchedule({ ...WORK, targetIds: ['ceiling'] });
    await app.advanceClockTo('06:45');

    expect([app.getBrightness('bedside'), app.getBrightness('ceiling')]).toEqual([100, 'off']);
  });

  test.each([
    ['a new time', { time: '09:00' }],
    ['disabling the schedule', { enabled: false }],
  ])('%s cancels the run', async (_, changes) => {
    const app = await createScheduleApp('06:20');

    await app.saveSchedule({ ...WORK, ...changes });

    expect(await app.getRuns()).toMatchObject([{ state: 'cancelled', reason: 'triggerChanged' }]);
  });

  test('Stop in the notification ends the commands', async () => {
    const app = await createScheduleApp('06:20:10', { profile: { autoOff: true } });

    app.phone.pressNotificationAction();
    await app.advanceClockTo('09:00');

    expect(app.getLightChanges()).toEqual([]);
  });
});

describe('Skip', () => {
  async function createSkippedApp() {
    const app = await createScheduleApp('23:00');
    await app.runCommand((engine) => engine.skipNextRun());
    const { occurrenceKey } = (await app.getStatus()).upcomingRuns[0]!;
    return { app, undoSkip: () => app.runCommand((engine) => engine.undoSkip(occurrenceKey)) };
  }

  test('cancels the next occurrence only', async () => {
    const { app } = await createSkippedApp();

    await app.advanceClockBy(2 * DAY_MS);

    expect(await app.getRuns()).toMatchObject([{ reason: 'skipped' }, { state: 'done' }]);
  });

  test('leaves no log entry once it is undone', async () => {
    const { app, undoSkip } = await createSkippedApp();

    await undoSkip();
    await app.advanceClockTo('08:00');

    expect(await app.getRuns()).toMatchObject([{ state: 'done' }]);
  });

  test('cannot be undone from the start time', async () => {
    const { app, undoSkip } = await createSkippedApp();
    await app.advanceClockTo('06:15');

    await undoSkip();

    expect(await app.getRuns()).toMatchObject([{ reason: 'skipped' }]);
  });

  test('pressed twice in the notification skips one occurrence', async () => {
    const app = await createScheduleApp('23:00');

    app.phone.pressNotificationAction();
    app.phone.pressNotificationAction();
    await app.advanceClockBy(0);

    expect(await app.getRuns()).toHaveLength(1);
  });
});
