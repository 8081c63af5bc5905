import type { PublishedAlarm } from '@/domain/alarmSource';
import type { TimeOfDay } from '@/domain/localTime';

export interface NextAlarmReader {
  getNextAlarm(): PublishedAlarm | null;
}

export interface Broadcaster {
  /** Sends an implicit broadcast with string extras. */
  sendBroadcast(action: string, extras: Record<string, string>): void;
}

export interface InstalledApps {
  /** Returns null if the package is not installed or not visible. */
  getAppLabel(packageName: string): string | null;
  /** Opens `packageName`, or the default clock app if it is null. Rejects if there is no such app. */
  openClockApp(packageName: string | null): Promise<void>;
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
}

export interface AppVisibility {
  /** Returns a function that unsubscribes. */
  addVisibilityListener(listener: (isVisible: boolean) => void): () => void;
}

export interface DeviceInfo {
  appVersion: string;
  androidVersion: string;
  apiLevel: number;
  manufacturer: string;
  model: string;
}

export interface ShareSheet {
  /** Writes `content` to a temporary text file and opens the share sheet for it. */
  shareTextFile(fileName: string, content: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface TimePicker {
  /** Shows the system time picker. Resolves with null if the user cancels. */
  pickTime(initialTime: TimeOfDay): Promise<TimeOfDay | null>;
}
