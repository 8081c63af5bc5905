import type { AppSetup } from '@dev/environment/setUpApp';

import type { PreviewDriver, ScreenshotState } from '../previewDriver';

type Step = ScreenshotState['prepareState'];

/** Returns a state that begins on the Settings tab. A string step presses the button of that name. */
function createState(name: string, steps: (string | Step)[], setup: AppSetup = {}): ScreenshotState {
  return {
    name: `settings-${name}`,
    prepareState: async (driver) => {
      await driver.resetApp({ selectedIds: ['bedroom'], ...setup });
      await driver.openTab('Settings');
      for (const step of steps) await (typeof step === 'string' ? driver.pressButton(step) : step(driver));
    },
  };
}

function createScrollStep(text: string): Step {
  return ({ page }) => page.getByText(text).evaluate((element) => element.scrollIntoView());
}

async function publishAlarms(driver: PreviewDriver): Promise<void> {
  await driver.changeEnvironment(async (environment) => {
    await environment.setAlarm('06:00', 'com.urbandroid.sleep');
    await environment.setAlarm('09:00', 'com.android.providers.calendar');
    await environment.setAlarm('07:00');
  });
}

async function denyPermissions(driver: PreviewDriver): Promise<void> {
  await driver.changeEnvironment(({ phone: { settings } }) => {
    settings.deviceInfo.manufacturer = 'samsung';
    settings.setPermissionGranted('batteryExempt', false);
    settings.setPermissionGranted('hibernationExempt', false);
  });
  await driver.resumeApp();
}

async function runFailingSunrise(driver: PreviewDriver): Promise<void> {
  await driver.setAlarm('07:00');
  await driver.changeEnvironment((environment) => environment.setFault('hue', 'unauthorized'));
  await driver.advanceClockTo('07:30');
}

const publishCalendarAlarm: Step = (driver) =>
  driver.changeEnvironment((environment) => environment.setAlarm('23:30', 'com.android.providers.calendar'));

const enterInvalidEventName: Step = ({ page }) => page.getByLabel('Start event').fill('good morning');

export const states: ScreenshotState[] = [
  createState('root', [], { ifttt: {} }),
  createState('root-warnings', [denyPermissions, runFailingSunrise], {
    follow: { ignoredPackages: ['com.urbandroid.sleep'], alarmCorrectionMin: 15 },
  }),
  createState('ifttt-empty', ['IFTTT']),
  createState('ifttt-help', ['IFTTT', 'Where to get the key']),
  createState('ifttt-invalid', ['IFTTT', enterInvalidEventName, 'Save']),
  createState('ifttt-saved', ['IFTTT'], { ifttt: {} }),
  createState('ifttt-remove-key', ['IFTTT', 'Remove key'], { ifttt: {} }),
  createState('intents', ['Tasker and Automate']),
  createState('intents-tasker', ['Tasker and Automate', 'Set up Tasker']),
  createState('intents-broadcasts', ['Tasker and Automate', createScrollStep('Both carry')]),
  createState('alarm-source-empty', ['Alarm source']),
  createState('alarm-source', [publishAlarms, 'Alarm source']),
  createState('alarm-source-hidden', [publishCalendarAlarm, 'Alarm source']),
  createState('permissions', [denyPermissions, 'Permissions and battery']),
  createState('permissions-vendors', [
    denyPermissions,
    'Permissions and battery',
    createScrollStep('Battery savers and autostart'),
  ]),
  createState('bug-report', ['Report a bug']),
  createState('bug-report-invalid', ['Report a bug', 'Share report']),
  createState('debug-menu', ['Debug menu']),
  createState('log', [runFailingSunrise, 'Debug menu', 'Log,']),
  createState('log-empty', ['Debug menu', 'Log,', 'Clear log', 'Clear']),
];
