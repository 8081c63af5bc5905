import type {
  AppVisibility,
  Broadcaster,
  Clipboard,
  DeviceInfo,
  InstalledApps,
  NextAlarmReader,
  ShareSheet,
  TimePicker,
} from './device';
import type { BridgeDiscovery, BridgeTransport, HttpTransport, NetworkMonitor } from './network';
import type { NotificationPresses, Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { KeyValueStore, SecretStore, SqlDatabase } from './persistence';
import type { Clock, LocaleSettings, Timer } from './time';
import type { ExactAlarmScheduler, WakeLock } from './wakeUps';

/** Base URLs, without a trailing slash. */
export interface ServiceUrls {
  lifx: string;
  ifttt: string;
}

/** What the engine needs from the phone. All of it works without an activity. */
export interface EngineDependencies {
  clock: Clock;
  timer: Timer;
  locale: LocaleSettings;
  wakeLock: WakeLock;
  exactAlarms: ExactAlarmScheduler;
  nextAlarmReader: NextAlarmReader;
  notifier: Notifier;
  broadcaster: Broadcaster;
  permissions: Permissions;
  httpTransport: HttpTransport;
  bridgeTransport: BridgeTransport;
  bridgeDiscovery: BridgeDiscovery;
  serviceUrls: ServiceUrls;
  openDatabase: () => Promise<SqlDatabase>;
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  createId: () => string;
}

/** What an entry point passes to `createEngine` and `App`. */
export interface AppDependencies extends EngineDependencies {
  appVisibility: AppVisibility;
  networkMonitor: NetworkMonitor;
  notificationPresses: NotificationPresses;
  installedApps: InstalledApps;
  deviceInfo: DeviceInfo;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  timePicker: TimePicker;
}
