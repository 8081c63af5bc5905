import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from '@/platform/dependencies';

import { appVisibility } from './appVisibility';
import { bridgeDiscovery } from './bridgeDiscovery';
import { bridgeTransport } from './bridgeTransport';
import { clock } from './clock';
import { openDatabase } from './database';
import { deviceInfo } from './deviceInfo';
import { foredawnAndroid } from './foredawnAndroid';
import { httpTransport } from './httpTransport';
import { installedApps } from './installedApps';
import { locale } from './locale';
import { networkMonitor } from './networkMonitor';
import { notificationPresses } from './notificationPresses';
import { notifier } from './notifications';
import { permissions } from './permissions';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { timePicker } from './timePicker';
import { timer } from './timer';

export const androidDependencies: AppDependencies = {
  clock,
  timer,
  locale,
  wakeLock: {
    acquireLock: (timeoutMs) => foredawnAndroid.acquireWakeLock(timeoutMs),
    releaseLock: () => foredawnAndroid.releaseWakeLock(),
  },
  exactAlarms: foredawnAndroid,
  nextAlarmReader: foredawnAndroid,
  broadcaster: foredawnAndroid,
  notifier,
  permissions,
  httpTransport,
  bridgeTransport,
  bridgeDiscovery,
  serviceUrls: { lifx: 'https://api.lifx.com/v1', ifttt: 'https://maker.ifttt.com' },
  openDatabase,
  secretStore,
  keyValueStore: AsyncStorage,
  createId: randomUUID,
  appVisibility,
  networkMonitor,
  notificationPresses,
  installedApps,
  deviceInfo,
  shareSheet,
  clipboard: {
    async copyText(text) {
      await setStringAsync(text);
    },
  },
  timePicker,
};
