import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { NON_CLOCK_PACKAGES } from '@/domain/alarmSource';
import { APP_PACKAGE, INTENT_ACTIONS } from '@/domain/intents';

import withNotifee from '../../plugins/withNotifee';

const MODULE_SOURCE_DIRECTORY = 'modules/foredawn-android/android/src/main';

let appConfig;
let appManifest;
let moduleManifest;

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const listActions = (receiver) => receiver['intent-filter'][0].action.map(getName);
const listPermissions = () => [...appManifest['uses-permission'], ...moduleManifest['uses-permission']];
const listComponents = () =>
  [appManifest, moduleManifest].flatMap(({ application: [application] }) =>
    ['activity', 'service', 'receiver', 'provider'].flatMap((tag) => application[tag] ?? []),
  );
const findComponent = (name) => listComponents().find((component) => getName(component) === name);

async function applyGradleMod(contents) {
  const config = withNotifee({ name: 'Test', slug: 'test' });
  const result = await config.mods.android.projectBuildGradle({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return result.modResults.contents;
}

beforeAll(async () => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  appConfig = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
  appManifest = appConfig._internal.modResults.android.manifest.manifest;
  const manifestPath = `${MODULE_SOURCE_DIRECTORY}/AndroidManifest.xml`;
  moduleManifest = (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
});

describe('permissions', () => {
  test('requests only the permissions that the app uses', () => {
    const names = listPermissions()
      .filter((permission) => !isRemoved(permission))
      .map(getName);

    expect([...new Set(names)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.alarm.permission.SET_ALARM',
    ]);
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'ACCESS_NOTIFICATION_POLICY',
  ])('removes %s, which a library adds', (name) => {
    expect(listPermissions().filter(isRemoved).map(getName)).toContain(`android.permission.${name}`);
  });

  test('requests the revocable exact-alarm permission only up to Android 12L', () => {
    expect(listPermissions()).toContainEqual({
      $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
    });
  });
});

describe('Notifee plugin', () => {
  test('replaces the service type with specialUse', () => {
    expect(findComponent('app.notifee.core.ForegroundService')).toMatchObject({
      $: { 'android:foregroundServiceType': 'specialUse', 'tools:replace': 'android:foregroundServiceType' },
      property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
    });
  });

  test.each(['NotificationReceiverActivity', 'AlarmPermissionBroadcastReceiver'])(
    'stops exporting %s',
    (name) => {
      expect(findComponent(`app.notifee.core.${name}`).$).toMatchObject({
        'android:exported': 'false',
        'tools:replace': 'android:exported',
      });
    },
  );

  test("adds the Maven repository that contains Notifee's core", async () => {
    const [, repositoryPath] = (await applyGradleMod('')).match(/maven \{ url "\$rootDir\/\.\.\/(.+)" \}/);

    expect(existsSync(`${repositoryPath}/app/notifee/core/maven-metadata.xml`)).toBe(true);
  });

  test('leaves the Gradle file unchanged in a second prebuild', async () => {
    const contents = await applyGradleMod('');

    expect(await applyGradleMod(contents)).toBe(contents);
  });
});

describe('components', () => {
  test('exports only the main activity and the automation receiver', () => {
    const exportedComponents = listComponents().filter(({ $ }) => $['android:exported'] === 'true');

    expect(exportedComponents.map(getName)).toEqual([
      '.MainActivity',
      'app.foredawn.platform.AutomationReceiver',
    ]);
  });

  test('receives every system broadcast that can move a sunrise or clear its alarm', () => {
    expect(listActions(findComponent('app.foredawn.platform.WakeUpReceiver'))).toEqual([
      'android.app.action.NEXT_ALARM_CLOCK_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.intent.action.TIME_SET',
    ]);
  });

  test('receives the intents of the help page under its package name', () => {
    expect(listActions(findComponent('app.foredawn.platform.AutomationReceiver'))).toEqual(
      Object.values(INTENT_ACTIONS),
    );
    expect(appConfig.android.package).toBe(APP_PACKAGE);
  });

  test('has a Kotlin file for each receiver', () => {
    const paths = moduleManifest.application[0].receiver.map(
      (receiver) => `${MODULE_SOURCE_DIRECTORY}/java/${getName(receiver).replaceAll('.', '/')}.kt`,
    );

    expect(paths.filter((path) => !existsSync(path))).toEqual([]);
  });
});

describe('application', () => {
  test('can see every non-clock package', () => {
    expect(moduleManifest.queries[0].package.map(getName)).toEqual(NON_CLOCK_PACKAGES);
  });

  test('can see every app that has a launcher icon', () => {
    expect(moduleManifest.queries[0].intent[0].category.map(getName)).toEqual([
      'android.intent.category.LAUNCHER',
    ]);
  });

  test('permits HTTP in release builds, for a bridge without HTTPS', () => {
    expect(appManifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'includes only the database and the settings in %s',
    (attribute) => {
      const resourcePath = moduleManifest.application[0].$[attribute].replace('@', 'res/');
      const rules = readFileSync(`${MODULE_SOURCE_DIRECTORY}/${resourcePath}.xml`, 'utf8');

      expect(new Set(rules.match(/(?<=<include ).+(?= \/>)/g))).toEqual(
        new Set(['domain="file" path="SQLite"', 'domain="database" path="RKStorage"']),
      );
    },
  );
});
