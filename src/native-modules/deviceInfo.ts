import { nativeApplicationVersion } from 'expo-application';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import type { DeviceInfo } from '@/platform/device';

const { constants } = Platform as PlatformAndroidStatic;

export const deviceInfo: DeviceInfo = {
  appVersion: nativeApplicationVersion ?? 'unknown',
  androidVersion: constants.Release,
  apiLevel: constants.Version,
  manufacturer: constants.Manufacturer,
  model: constants.Model,
};
