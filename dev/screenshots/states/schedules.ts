import type { ScreenshotState } from '../previewDriver';
import { createSchedulesState, LONG_RUN, removeTargets, SCHOOL } from '../scheduleSetup';

const MORNING_FOLLOW = { follow: { activeStart: '05:00', activeEnd: '09:00' } };
const EXPORTED_SCHEDULES = { schedules: [{ ...SCHOOL, exportToBridge: true }, LONG_RUN] };

export const states: ScreenshotState[] = [
  createSchedulesState('schedules-list', MORNING_FOLLOW, (driver) => driver.setAlarm('07:00')),
  createSchedulesState('schedules-empty', { schedules: [] }),
  createSchedulesState('schedules-follow-off', { follow: { enabled: false } }),
  createSchedulesState('schedules-alarm-clash', {}, (driver) => driver.setAlarm('07:20')),
  createSchedulesState('schedules-ifttt-only', { iftttOnlyMode: true }),
  createSchedulesState('schedules-export-paused', { schedules: [LONG_RUN] }, async (driver) => {
    await driver.changeEnvironment((environment) => environment.runCommand((engine) => engine.skipNextRun()));
    await driver.page.getByText('Paused on the bridge').scrollIntoViewIfNeeded();
  }),
  createSchedulesState('schedules-skipped', {}, async (driver) => {
    await driver.changeEnvironment((environment) => environment.runCommand((engine) => engine.skipNextRun()));
    await driver.getControl('button', 'Undo').scrollIntoViewIfNeeded();
  }),
  createSchedulesState(
    'schedules-missing-targets',
    { schedules: [{ ...SCHOOL, targetIds: ['ceiling', 'floor'] }, LONG_RUN] },
    async (driver) => {
      await removeTargets(driver);
      await driver.page.getByText('No lights:').scrollIntoViewIfNeeded();
    },
  ),
  createSchedulesState('schedules-export-pending', EXPORTED_SCHEDULES, async (driver) => {
    await driver.changeEnvironment((environment) => {
      environment.setFault('hue', 'unreachable');
      return environment.runCommand((engine) => engine.deleteSchedule('school'));
    });
    await driver.pressControl('switch', 'Long run');
    await driver.advanceClockBy(20_000);
    await driver.page.getByText('Bridge update pending').scrollIntoViewIfNeeded();
  }),
  createSchedulesState('schedules-export-failed', {}, async (driver) => {
    await driver.changeEnvironment(({ home }) => home.bridge.schedules.addForeignSchedules());
    await driver.pressButton('School');
    await driver.pressControl('switch', 'Export to bridge');
    await driver.pressButton('Save');
    await driver.advanceClockBy(20_000);
    await driver.pressButton('Close');
    await driver.page.getByText('Export failed').scrollIntoViewIfNeeded();
  }),
  createSchedulesState('schedules-swipe', {}, async ({ page }) => {
    const time = page.getByText(/7:10/).last();
    await time.hover();
    const top = await time.evaluate((element) => element.getBoundingClientRect().top);
    await page.mouse.down();
    await page.mouse.move(0, top, { steps: 10 });
    await page.mouse.up();
  }),
  createSchedulesState('schedules-active-hours', MORNING_FOLLOW, (driver) =>
    driver.pressButton('Active hours'),
  ),
  createSchedulesState('schedules-all-day', {}, (driver) => driver.pressButton('Active hours')),
  createSchedulesState('schedules-profile-picker', {}, (driver) => driver.pressButton(/^Sunrise,/)),
  createSchedulesState('schedules-target-picker', {}, (driver) => driver.pressButton(/^Lights,/)),
];
