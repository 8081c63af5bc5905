import { PermissionsAndroid } from 'react-native';

import { deviceInfo } from '@/native-modules/deviceInfo';
import { foredawnAndroid } from '@/native-modules/foredawnAndroid';
import { openNotificationSettings } from '@/native-modules/notifications';
import { permissions } from '@/native-modules/permissions';

jest.mock('react-native', () => ({ PermissionsAndroid: { request: jest.fn() } }));
jest.mock('@/native-modules/deviceInfo', () => ({ deviceInfo: {} }));
jest.mock('@/native-modules/foredawnAndroid', () => ({ foredawnAndroid: { getPermissions: jest.fn() } }));
jest.mock('@/native-modules/notifications', () => ({ openNotificationSettings: jest.fn() }));

afterEach(() => jest.resetAllMocks());

test.each([
  { apiLevel: 28, isLowRamDevice: false, canDrawOverlays: false, expected: 'notRequired' },
  { apiLevel: 29, isLowRamDevice: false, canDrawOverlays: false, expected: 'denied' },
  { apiLevel: 29, isLowRamDevice: true, canDrawOverlays: false, expected: 'notRequired' },
  { apiLevel: 36, isLowRamDevice: false, canDrawOverlays: true, expected: 'granted' },
])(
  'reports overlay=$expected for apiLevel=$apiLevel isLowRamDevice=$isLowRamDevice',
  async ({ apiLevel, expected, ...nativeState }) => {
    deviceInfo.apiLevel = apiLevel;
    foredawnAndroid.getPermissions.mockResolvedValue(nativeState);

    expect(await permissions.getPermissionState()).toEqual({ overlay: expected });
  },
);

describe('notification request', () => {
  test('opens the settings before Android 13, which has no dialog', async () => {
    deviceInfo.apiLevel = 32;

    await permissions.requestPermission('notifications');

    expect(openNotificationSettings).toHaveBeenCalled();
  });

  test('stays in the app when the user refuses the dialog', async () => {
    deviceInfo.apiLevel = 33;
    PermissionsAndroid.request.mockResolvedValue('denied');

    await permissions.requestPermission('notifications');

    expect(openNotificationSettings).not.toHaveBeenCalled();
  });

  test('opens the settings when Android no longer shows the dialog', async () => {
    deviceInfo.apiLevel = 33;
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');

    await permissions.requestPermission('notifications');

    expect(openNotificationSettings).toHaveBeenCalled();
  });
});
