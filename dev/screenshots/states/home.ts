import type { AppSetup, ProfileDescription, ScheduleDescription } from '@dev/environment/setUpApp';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

const LONG_RUN: ScheduleDescription = {
  id: 'run',
  name: 'Long run',
  time: '08:15',
  weekdays: [6],
  targetIds: ['bedside'],
};
const SCHOOL: ScheduleDescription = { id: 'school', name: 'School', time: '07:10', targetIds: ['bedroom'] };

function createSetup(profile: Partial<ProfileDescription> = {}): AppSetup {
  return { selectedIds: ['bedroom'], profiles: [{ id: 'gentle', twilightOn: true, ...profile }] };
}

async function setMorningAlarm(driver: PreviewDriver, setup: AppSetup = {}): Promise<void> {
  await driver.resetApp({ ...createSetup(), ...setup });
  await driver.setAlarm('07:00');
}

/** Returns a state that begins on the evening before an alarm at 07:00. */
function createAlarmState(
  name: string,
  setup: AppSetup,
  continueState?: ScreenshotState['prepareState'],
): ScreenshotState {
  return {
    name: `home-${name}`,
    prepareState: async (driver) => {
      await setMorningAlarm(driver, setup);
      await continueState?.(driver);
    },
  };
}

function createRunState(name: string, time: string, setup: AppSetup = {}): ScreenshotState {
  return createAlarmState(name, setup, (driver) => driver.advanceClockTo(time));
}

function createBridgeFaultState(
  name: string,
  fault: 'unreachable' | 'unauthorized',
  time: string,
): ScreenshotState {
  return createAlarmState(name, {}, async (driver) => {
    await driver.changeEnvironment((environment, value) => environment.setFault('hue', value), fault);
    await driver.setAlarm('07:05');
    await driver.advanceClockTo(time);
  });
}

export const states: ScreenshotState[] = [
  {
    name: 'home-idle',
    prepareState: async (driver) => {
      await driver.resetApp({ connections: [] });
      await driver.changeEnvironment(({ phone }) =>
        phone.settings.setPermissionGranted('batteryExempt', false),
      );
      await driver.resumeApp();
    },
  },
  {
    name: 'home-alarm-hidden',
    prepareState: async (driver) => {
      await driver.resetApp(createSetup());
      await driver.changeEnvironment((environment) =>
        environment.setAlarm('23:50', 'com.android.providers.calendar'),
      );
    },
  },
  createAlarmState(
    'outside-active-hours',
    { follow: { activeStart: '05:00', activeEnd: '09:00' } },
    (driver) => driver.setAlarm('14:00'),
  ),
  createAlarmState('follow-off', { follow: { enabled: false } }),
  createAlarmState('waiting', { schedules: [LONG_RUN] }),
  createAlarmState('waiting-schedule', { schedules: [LONG_RUN] }, (driver) =>
    driver.changeEnvironment((environment) => environment.clearAlarm()),
  ),
  createAlarmState('skipped', {}, (driver) => driver.pressButton('Skip')),
  createAlarmState('clash', { schedules: [SCHOOL] }),
  createAlarmState('ifttt-only', { connections: [], selectedIds: [], iftttOnlyMode: true, ifttt: {} }),
  createAlarmState('timeline-zero-duration', createSetup({ durationMin: 0, twilightOn: false })),
  createAlarmState(
    'timeline-ends-early',
    createSetup({ offsetMin: 90, durationMin: 89, twilightMin: 1, autoOffMin: 1 }),
  ),
  createAlarmState(
    'timeline-auto-off-first',
    createSetup({ offsetMin: 10, durationMin: 60, autoOffMin: 15 }),
  ),
  createRunState('twilight', '06:23'),
  createRunState('sunrise', '06:48:30'),
  createRunState('holding', '07:08'),
  createRunState('several-runs', '06:52', { schedules: [{ ...SCHOOL, targetIds: ['floor'] }] }),
  createAlarmState('test', {}, async (driver) => {
    await driver.pressButton('Test sunrise now');
    await driver.advanceClockBy(20_000);
  }),
  createBridgeFaultState('unreachable', 'unreachable', '22:45'),
  createBridgeFaultState('unauthorized', 'unauthorized', '22:45'),
  createBridgeFaultState('error-running', 'unreachable', '06:45'),
  createBridgeFaultState('error', 'unreachable', '08:00'),
  createAlarmState('error-missed', {}, async (driver) => {
    await driver.changeEnvironment(async (environment) => {
      environment.phone.powerOff();
      await environment.advanceClockTo('08:00');
      environment.phone.powerOn();
      environment.phone.openApp();
    });
  }),
  ...['banners', 'banners-expanded'].map((name) =>
    createAlarmState(name, {}, async (driver) => {
      await driver.changeEnvironment(({ home, network, phone }) => {
        home.getLight('bedside').reachable = false;
        network.setOnline(false);
        Object.assign(phone.settings.permissions, {
          notifications: false,
          batteryExempt: false,
          exactAlarms: false,
        });
      });
      await driver.setAlarm('07:05');
      await driver.resumeApp();
      if (name === 'banners') return;
      await driver.pressButton('more warnings');
      await driver.getControl('button', 'Sunrise history').scrollIntoViewIfNeeded();
    }),
  ),
];
