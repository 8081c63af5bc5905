/** The earliest alarm of any app, as Android publishes it. */
export interface PublishedAlarm {
  triggerAt: number;
  sourcePackage: string | null;
}

/** Apps that publish reminders or internal timers as the next alarm. The module's manifest queries each one. */
export const NON_CLOCK_PACKAGES: readonly string[] = [
  'com.android.calendar',
  'com.android.providers.calendar',
  'com.arlosoft.macrodroid',
  'com.google.android.calendar',
  'com.llamalab.automate',
  'com.miui.powerkeeper',
  'com.miui.securitycenter',
  'com.samsung.android.app.reminder',
  'com.samsung.android.app.routines',
  'com.samsung.android.calendar',
  'com.samsung.android.fmm',
  'com.xiaomi.calendar',
  'eu.smartpatient.mytherapy',
  'im.molly.app',
  'net.dinglisch.android.taskerm',
  'org.thoughtcrime.securesms',
];

/** An unknown or missing `sourcePackage` is accepted. */
export function isIgnoredSource(sourcePackage: string | null, ignoredPackages: readonly string[]): boolean {
  if (sourcePackage === null) return false;
  return NON_CLOCK_PACKAGES.includes(sourcePackage) || ignoredPackages.includes(sourcePackage);
}
