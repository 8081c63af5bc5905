import { type NativeModule, requireNativeModule } from 'expo';

import type { PublishedAlarm } from '@/domain/alarmSource';
import type { BridgeResponse, BridgeTrust, DiscoveredBridge, TransportErrorKind } from '@/platform/network';
import type { PermissionKind, PermissionState } from '@/platform/permissions';
import type { ExactAlarmKind } from '@/platform/wakeUps';

/** `taskRetry` repeats a headless task that did not succeed, and `serviceRetry` a refused service start. */
type NativeAlarmKind = ExactAlarmKind | 'taskRetry' | 'serviceRetry';

interface NativePermissions extends Omit<PermissionState, 'overlay'> {
  canDrawOverlays: boolean;
  isLowRamDevice: boolean;
}

type ForedawnAndroidEvents = {
  onTimerFired(event: { timerId: number }): void;
};

/** The functions of ForedawnAndroidModule.kt. */
declare class ForedawnAndroidModule extends NativeModule<ForedawnAndroidEvents> {
  getTimeZoneId(): string;
  getUtcOffsetMs(timestamp: number): number;
  getZoneOffsetMs(timeZoneId: string, timestamp: number): number;
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  acquireWakeLock(timeoutMs: number): void;
  releaseWakeLock(): void;
  scheduleExactAlarm(kind: NativeAlarmKind, timestamp: number): void;
  cancelExactAlarm(kind: NativeAlarmKind): void;
  getNextAlarm(): PublishedAlarm | null;
  getAppLabel(packageName: string): string | null;
  openClockApp(packageName: string | null): Promise<void>;
  sendBroadcast(action: string, extras: Record<string, string>): void;
  getPermissions(): Promise<NativePermissions>;
  openPermissionSettings(kind: Exclude<PermissionKind, 'notifications'>): Promise<void>;
  /** Resolves after `timeoutMs`, or as soon as `bridgeId` is among the results. */
  discoverBridges(timeoutMs: number, bridgeId: string | null): Promise<DiscoveredBridge[]>;
  sendBridgeRequest(
    method: string,
    url: string,
    headers: Record<string, string>,
    body: string | null,
    timeoutMs: number,
    trust: BridgeTrust,
  ): Promise<BridgeResponse | { errorKind: TransportErrorKind }>;
}

export const foredawnAndroid = requireNativeModule<ForedawnAndroidModule>('ForedawnAndroid');
