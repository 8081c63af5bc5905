export interface PermissionState {
  /** `notRequired` before Android 10, and on low-RAM devices, which cannot grant it. */
  overlay: 'granted' | 'denied' | 'notRequired';
  notifications: boolean;
  batteryExempt: boolean;
  exactAlarms: boolean;
  /** False if Android may hibernate the app after months without a launch. */
  hibernationExempt: boolean;
}

export type PermissionKind = keyof PermissionState;

/** A permission that is not required is not denied. */
export function isPermissionDenied(state: PermissionState[PermissionKind]): boolean {
  return state === false || state === 'denied';
}

export interface Permissions {
  getPermissionState(): Promise<PermissionState>;
  /**
   * Shows the system dialog or settings screen. It may resolve before the user has decided, so read the state
   * again when the app resumes.
   */
  requestPermission(kind: PermissionKind): Promise<void>;
  /** Opens the app's notification settings, for use after the system dialog was refused. */
  openNotificationSettings(): Promise<void>;
  /** Opens the app's page in the system settings, where vendors put their battery and autostart options. */
  openAppSettings(): Promise<void>;
}
