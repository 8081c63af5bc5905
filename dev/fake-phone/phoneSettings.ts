import type { DeviceInfo } from '@/platform/device';
import type { PermissionKind, PermissionState } from '@/platform/permissions';

export const CLOCK_PACKAGE = 'com.google.android.deskclock';

export const PERMISSION_KINDS: readonly PermissionKind[] = [
  'overlay',
  'notifications',
  'batteryExempt',
  'exactAlarms',
  'hibernationExempt',
];

/** System settings, initially those of a fresh install. The app is not told about a change. */
export class PhoneSettings {
  permissions: PermissionState = {
    overlay: 'denied',
    notifications: false,
    batteryExempt: false,
    // USE_EXACT_ALARM is granted at install.
    exactAlarms: true,
    hibernationExempt: false,
  };
  /** The user's answer to every permission request. */
  grantsPermissionRequests = true;
  uses24HourClock = true;
  firstWeekday = 1;
  /** The installed apps, by package name. */
  readonly appLabels = new Map([
    [CLOCK_PACKAGE, 'Clock'],
    ['com.urbandroid.sleep', 'Sleep as Android'],
    ['com.android.providers.calendar', 'Calendar'],
  ]);
  readonly deviceInfo: DeviceInfo = {
    appVersion: '1.0.0',
    androidVersion: '16',
    apiLevel: 36,
    manufacturer: 'Google',
    model: 'Pixel 9',
  };

  isPermissionGranted(kind: PermissionKind): boolean {
    return kind === 'overlay' ? this.permissions.overlay !== 'denied' : this.permissions[kind];
  }

  setPermissionGranted(kind: PermissionKind, isGranted: boolean): void {
    if (kind === 'overlay') this.permissions.overlay = isGranted ? 'granted' : 'denied';
    else this.permissions[kind] = isGranted;
  }
}
