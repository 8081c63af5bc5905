import { Linking } from 'react-native';

import type { InstalledApps } from '@/platform/device';

import { foredawnAndroid } from './foredawnAndroid';

export const installedApps: InstalledApps = {
  getAppLabel: (packageName) => foredawnAndroid.getAppLabel(packageName),
  openClockApp: (packageName) => foredawnAndroid.openClockApp(packageName),
  openUrl: (url) => Linking.openURL(url),
};
