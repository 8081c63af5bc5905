import { Linking, PermissionsAndroid } from 'react-native';

import type { Permissions, PermissionState } from '@/platform/permissions';

import { deviceInfo } from './deviceInfo';
import { foredawnAndroid } from './foredawnAndroid';
import { openNotificationSettings } from './notifications';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;

async function getPermissionState(): Promise<PermissionState> {
  const { canDrawOverlays, isLowRamDevice, ...state } = await foredawnAndroid.getPermissions();
  if (deviceInfo.apiLevel < ANDROID_10_API_LEVEL || isLowRamDevice)
    return { ...state, overlay: 'notRequired' };
  return { ...state, overlay: canDrawOverlays ? 'granted' : 'denied' };
}

/** Opens the settings where Android shows no dialog: before Android 13, and after two refusals. */
async function requestNotifications(): Promise<void> {
  if (deviceInfo.apiLevel >= ANDROID_13_API_LEVEL) {
    const result = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    if (result !== 'never_ask_again') return;
  }
  await openNotificationSettings();
}

export const permissions: Permissions = {
  getPermissionState,
  requestPermission: (kind) =>
    kind === 'notifications' ? requestNotifications() : foredawnAndroid.openPermissionSettings(kind),
  openNotificationSettings,
  openAppSettings: () => Linking.openSettings(),
};
