import { DEFAULT_HOME } from '@dev/environment/homeDescription';
import type { AppSetup } from '@dev/environment/setUpApp';
import type { ServiceFault } from '@dev/fake-services/fakeService';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

const SETUP: AppSetup = {
  selectedIds: ['bedroom'],
  schedules: [
    { id: 'school', name: 'School', time: '07:10', targetIds: ['bedroom'] },
    { id: 'run', name: 'Long run', time: '08:15', targetIds: ['bedside'], exportToBridge: true },
  ],
};

async function openLights(driver: PreviewDriver, setup = SETUP, home = DEFAULT_HOME): Promise<void> {
  await driver.resetApp(setup, home);
  await driver.openTab('Lights');
}

async function pressBridgeMenuItem(driver: PreviewDriver, name: string): Promise<void> {
  await driver.pressButton('Options for Hue Bridge');
  await driver.pressButton(name);
}

async function refreshWithFault(driver: PreviewDriver, fault: ServiceFault): Promise<void> {
  await driver.changeEnvironment((environment, value) => {
    environment.setFault('hue', value);
    environment.setFault('lifx', value);
  }, fault);
  await pressBridgeMenuItem(driver, 'Refresh lights');
}

function createFaultState(name: string, fault: ServiceFault): ScreenshotState {
  return {
    name,
    prepareState: async (driver) => {
      await openLights(driver);
      await refreshWithFault(driver, fault);
    },
  };
}

export const states: ScreenshotState[] = [
  { name: 'lights-empty', prepareState: (driver) => openLights(driver, { connections: [] }) },
  { name: 'lights-ifttt-only', prepareState: (driver) => openLights(driver, { iftttOnlyMode: true }) },
  {
    name: 'lights-list',
    prepareState: async (driver) => {
      await openLights(driver);
      await driver.changeEnvironment(({ home }) => (home.getLight('desk').reachable = false));
      await pressBridgeMenuItem(driver, 'Refresh lights');
    },
  },
  {
    name: 'lights-unusable-targets',
    prepareState: async (driver) => {
      await openLights(
        driver,
        { selectedIds: ['old'], follow: { targetIds: ['hall'] } },
        {
          lights: [
            { id: 'old', name: 'Reading lamp' },
            { id: 'hall', name: 'Hall', type: 'dimmable' },
            { id: 'plug', name: 'Fan plug', type: 'onOff' },
          ],
          groups: [],
        },
      );
      await driver.changeEnvironment(({ home }) => home.bridge.removeLight('old'));
      await pressBridgeMenuItem(driver, 'Refresh lights');
    },
  },
  {
    name: 'lights-none-on-connection',
    prepareState: (driver) =>
      openLights(driver, { connections: ['hue', 'lifx'] }, { lights: [], groups: [] }),
  },
  {
    name: 'lights-loading',
    prepareState: async (driver) => {
      await openLights(driver, { connections: ['hue'] }, { lights: [], groups: [] });
      await refreshWithFault(driver, 'timeout');
    },
  },
  createFaultState('lights-refreshing', 'timeout'),
  createFaultState('lights-unreachable', 'serverError'),
  createFaultState('lights-unauthorized', 'unauthorized'),
  {
    name: 'lights-menu',
    prepareState: async (driver) => {
      await openLights(driver);
      await driver.pressButton('Options for Hue Bridge');
    },
  },
  {
    name: 'lights-removal',
    prepareState: async (driver) => {
      await openLights(driver);
      await pressBridgeMenuItem(driver, 'Remove bridge');
    },
  },
  {
    name: 'lights-removal-exports-remain',
    prepareState: async (driver) => {
      await openLights(driver);
      await refreshWithFault(driver, 'unauthorized');
      await pressBridgeMenuItem(driver, 'Remove bridge');
      await driver.pressButton(/^Remove$/);
    },
  },
];
