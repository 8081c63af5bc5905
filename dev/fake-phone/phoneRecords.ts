import type { AlertKind } from '@/platform/notifier';
import type { PermissionKind } from '@/platform/permissions';
import type { ExactAlarmKind } from '@/platform/wakeUps';

export interface NotificationRecord {
  timestamp: number;
  kind: AlertKind | 'service';
  text: string;
}

/** What the app has done on the phone, oldest first. Timestamps are in true time. */
export class PhoneRecords {
  readonly notifications: NotificationRecord[] = [];
  readonly broadcasts: { timestamp: number; action: string; extras: Record<string, string> }[] = [];
  readonly firedAlarms: { timestamp: number; kind: ExactAlarmKind }[] = [];
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  readonly copiedTexts: string[] = [];
  /** A `PermissionKind` is a call to `requestPermission`. */
  readonly openedSettings: (PermissionKind | 'notificationSettings' | 'appSettings')[] = [];
  readonly openedApps: string[] = [];
  readonly openedUrls: string[] = [];
  /** The rejections of background tasks, which have no caller to receive them. */
  readonly taskErrors: unknown[] = [];
}
