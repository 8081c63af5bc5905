import type { AppSetup } from '@dev/environment/setUpApp';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

const SETUP: AppSetup = {
  selectedIds: ['bedroom'],
  profiles: [{ id: 'gentle', name: 'Gentle', twilightOn: true }],
  schedules: [{ id: 'school', name: 'School', time: '07:10', targetIds: ['bedroom'] }],
};

async function openHistory(driver: PreviewDriver): Promise<void> {
  await driver.openTab('Settings');
  await driver.pressButton('History');
}

/** Records a failed run, a lost clash, a completed run and an open one. */
async function openFilledHistory(driver: PreviewDriver): Promise<void> {
  await driver.resetApp(SETUP);
  await driver.setAlarm('07:00');
  await driver.changeEnvironment((environment) => environment.setFault('hue', 'unreachable'));
  await driver.advanceClockTo('06:42');
  await driver.changeEnvironment((environment) => environment.setFault('hue', 'none'));
  for (const time of ['22:00', '08:00', '06:50']) await driver.advanceClockTo(time);
  await openHistory(driver);
}

function createDetailState(name: string, summary: string): ScreenshotState {
  return {
    name,
    prepareState: async (driver) => {
      await openFilledHistory(driver);
      await driver.pressButton(summary);
    },
  };
}

export const states: ScreenshotState[] = [
  {
    name: 'history-empty',
    prepareState: async (driver) => {
      await driver.resetApp(SETUP);
      await openHistory(driver);
    },
  },
  { name: 'history-list', prepareState: openFilledHistory },
  createDetailState('history-detail-completed', 'Completed'),
  createDetailState('history-detail-failed', "didn't answer"),
  createDetailState('history-detail-clash', 'lights in use'),
  {
    name: 'history-detail-phone-off',
    prepareState: async (driver) => {
      await driver.resetApp({
        schedules: [
          { id: 'work', name: 'Work', time: '07:00', targetIds: ['bedside', 'floor'], exportToBridge: true },
        ],
      });
      await driver.changeEnvironment(async (environment) => {
        environment.phone.powerOff();
        await environment.advanceClockTo('09:00');
        environment.phone.powerOn();
        environment.phone.openApp();
      });
      await openHistory(driver);
      await driver.pressButton('stayed off');
    },
  },
];
