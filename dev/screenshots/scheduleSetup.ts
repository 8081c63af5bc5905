import type { AppSetup, ProfileDescription, ScheduleDescription } from '@dev/environment/setUpApp';

import type { PreviewDriver, ScreenshotState } from './previewDriver';

export const SCHOOL: ScheduleDescription = {
  id: 'school',
  name: 'School',
  time: '07:10',
  weekdays: [1, 2, 3, 4, 5],
  targetIds: ['bedroom'],
};

export const LONG_RUN: ScheduleDescription = {
  id: 'long-run',
  name: 'Long run',
  time: '08:15',
  weekdays: [6],
  targetIds: ['bedside'],
  exportToBridge: true,
};

const SLOW_SUNDAY = {
  ...SCHOOL,
  id: 'sunday',
  name: 'Slow Sunday',
  time: '09:30',
  weekdays: [0],
  enabled: false,
};

const PROFILES: ProfileDescription[] = [
  { id: 'gentle', name: 'Gentle', twilightOn: true },
  {
    id: 'quick',
    name: 'Quick',
    offsetMin: 10,
    durationMin: 10,
    startColor: { mode: 'kelvin', kelvin: 3500 },
  },
  {
    id: 'weekend',
    name: 'Weekend',
    durationMin: 60,
    endColor: { mode: 'kelvin', kelvin: 2700 },
    autoOff: false,
  },
];

/** Returns a state that begins on the Schedules tab. */
export function createSchedulesState(
  name: string,
  setup: AppSetup,
  continueState?: ScreenshotState['prepareState'],
): ScreenshotState {
  const schedules = [SCHOOL, LONG_RUN, SLOW_SUNDAY];
  return {
    name,
    prepareState: async (driver) => {
      await driver.resetApp({ selectedIds: ['bedroom'], profiles: PROFILES, schedules, ...setup });
      await driver.openTab('Schedules');
      await continueState?.(driver);
    },
  };
}

/** Deletes the bedside lamp from the bridge, and removes the LIFX account from the app. */
export function removeTargets(driver: PreviewDriver): Promise<void> {
  return driver.changeEnvironment((environment) =>
    environment.runCommand(async (engine) => {
      const { lights } = environment.home.bridge;
      lights.deleteLight(lights.getLight('bedside').remoteId);
      await engine.refreshLights();
      const floorLamp = environment.home.getTarget('floor', engine.statusStore.getState().targets);
      await engine.removeConnection(floorLamp.parentId, { force: true });
    }),
  );
}
