import type { ScreenshotState } from '../previewDriver';

const GATE_STEPS = ['overlay', 'notifications', 'battery'];

function createGateState(step: string, isRefused: boolean): ScreenshotState {
  return {
    name: `gate-${step}${isRefused ? '-refused' : ''}`,
    prepareState: async (driver) => {
      await driver.resetApp();
      for (let index = 0; index < GATE_STEPS.indexOf(step); index++) await driver.pressButton('Allow');
      if (!isRefused) return;
      await driver.changeEnvironment(({ phone }) => (phone.settings.grantsPermissionRequests = false));
      await driver.pressButton('Allow');
    },
  };
}

export const states: ScreenshotState[] = [
  ...GATE_STEPS.flatMap((step) => [createGateState(step, false), createGateState(step, true)]),
  {
    name: 'app-loading',
    prepareState: async (driver) => {
      await driver.resetApp();
      await driver.changeEnvironment(({ phone }) => {
        phone.killProcess();
        phone.openApp().loadEngine = () => new Promise(() => {});
      });
    },
  },
  {
    name: 'app-database-error',
    prepareState: async (driver) => {
      await driver.resetApp();
      await driver.changeEnvironment(({ phone }) => (phone.storage.failsToOpenDatabase = true));
      await driver.page.evaluate(() => window.foredawnDev.restartApp());
    },
  },
  {
    name: 'app-crash',
    prepareState: async (driver) => {
      await driver.resetApp({});
      await driver.changeEnvironment(({ phone }) => {
        phone.openApp().dependencies.installedApps.getAppLabel = () => {
          throw new Error('Injected render failure');
        };
      });
      await driver.setAlarm('07:00');
    },
  },
];
