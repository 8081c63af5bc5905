import type { AppDependencies } from '@/platform/dependencies';
import type { InstalledApps } from '@/platform/device';
import type { PermissionKind, Permissions } from '@/platform/permissions';

import type { AppActivity } from './appActivity';
import type { AppProcess } from './appProcess';
import type { FakePhone } from './fakePhone';
import { CLOCK_PACKAGE } from './phoneSettings';

/** Returns the phone as one process sees it. */
export function createAppDependencies(
  phone: FakePhone,
  process: AppProcess,
  activity: AppActivity,
): AppDependencies {
  const { clock, exactAlarms, notifications, power, records, settings } = phone;
  return {
    ...phone.storage.createDependencies(process),
    ...phone.network.createDependencies(process),
    clock: phone.wallClock,
    timer: { startTimer: process.startTimer },
    locale: { uses24HourClock: () => settings.uses24HourClock, getFirstWeekday: () => settings.firstWeekday },
    wakeLock: {
      acquireLock: process.guardSync(power.acquireLock),
      releaseLock: process.guardSync(power.releaseLock),
    },
    exactAlarms: {
      scheduleExactAlarm: process.guardSync(exactAlarms.scheduleExactAlarm),
      cancelExactAlarm: process.guardSync(exactAlarms.cancelExactAlarm),
    },
    nextAlarmReader: phone.nextAlarm,
    notifier: {
      showServiceNotification: process.guardAsync(notifications.showServiceNotification),
      showAlert: process.guardAsync(notifications.showAlert),
      cancelAlert: process.guardAsync(notifications.cancelAlert),
    },
    broadcaster: {
      sendBroadcast: process.guardSync((action, extras) =>
        records.broadcasts.push({ timestamp: clock.getCurrentTime(), action, extras }),
      ),
    },
    permissions: createPermissions(phone, process, activity),
    createId: phone.createId,
    appVisibility: activity,
    notificationPresses: activity,
    installedApps: createInstalledApps(phone, process),
    deviceInfo: settings.deviceInfo,
    shareSheet: {
      shareTextFile: process.guardAsync(
        (fileName, content) => void records.sharedFiles.push({ fileName, content }),
      ),
    },
    clipboard: { copyText: process.guardAsync((text) => void records.copiedTexts.push(text)) },
    timePicker: { pickTime: process.guardAsync((initialTime) => phone.timePicker.pickTime(initialTime)) },
  };
}

function createPermissions(
  { records, settings }: FakePhone,
  process: AppProcess,
  activity: AppActivity,
): Permissions {
  const answerRequest = (kind: PermissionKind): void => {
    if (settings.grantsPermissionRequests) settings.setPermissionGranted(kind, true);
    activity.returnFromSettings();
  };
  return {
    getPermissionState: process.guardAsync(() => ({ ...settings.permissions })),
    requestPermission: process.guardAsync((kind) => {
      records.openedSettings.push(kind);
      answerRequest(kind);
    }),
    openNotificationSettings: process.guardAsync(() => {
      records.openedSettings.push('notificationSettings');
      answerRequest('notifications');
    }),
    openAppSettings: process.guardAsync(() => {
      records.openedSettings.push('appSettings');
      activity.returnFromSettings();
    }),
  };
}

function createInstalledApps({ records, settings }: FakePhone, process: AppProcess): InstalledApps {
  return {
    getAppLabel: (packageName) => settings.appLabels.get(packageName) ?? null,
    openClockApp: process.guardAsync((requestedPackage) => {
      const packageName = requestedPackage ?? CLOCK_PACKAGE;
      if (!settings.appLabels.has(packageName))
        throw new Error(`App is not installed: packageName=${packageName}`);
      records.openedApps.push(packageName);
    }),
    openUrl: process.guardAsync((url) => void records.openedUrls.push(url)),
  };
}
