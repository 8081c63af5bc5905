import { createDefaultAlarmFollow, type AlarmFollow } from './alarmFollow';
import type { AlarmTracking } from './alarmTracking';
import type { BridgeExport } from './bridgeExport';
import type { Connection } from './connection';
import { DEFAULT_IFTTT_CONFIG, type IftttConfig } from './ifttt';
import type { LightTarget } from './light';
import type { OpenRun } from './openRun';
import { createDefaultProfile, type SunriseProfile } from './profile';
import type { OccurrenceRecord } from './recurrence';
import type { RunLog } from './runLog';
import type { CustomSchedule } from './schedule';
import type { AppSettings } from './settings';

/** Everything that is stored, except the secrets, the closed runs and the diagnostic log. */
export interface AppData {
  /** Marks this installation's resources on a bridge that several phones share. */
  installationId: string;
  connections: Connection[];
  targets: LightTarget[];
  profiles: SunriseProfile[];
  follow: AlarmFollow;
  /** Oldest first. */
  schedules: CustomSchedule[];
  ifttt: IftttConfig;
  settings: AppSettings;
  alarmTracking: AlarmTracking;
  alarmSourcePackages: string[];
  /** Oldest first. */
  occurrences: OccurrenceRecord[];
  openRuns: OpenRun[];
  lastFailedRun: RunLog | null;
  bridgeExports: BridgeExport[];
  /** The planned runs whose readiness check is done. */
  checkedOccurrenceKeys: string[];
  lightsCheckedAt: number | null;
}

export function createInitialAppData(settings: AppSettings, createId: () => string): AppData {
  const profile = createDefaultProfile(createId());
  return {
    installationId: createId(),
    connections: [],
    targets: [],
    profiles: [profile],
    follow: createDefaultAlarmFollow(profile.id),
    schedules: [],
    ifttt: DEFAULT_IFTTT_CONFIG,
    settings,
    alarmTracking: { pending: null, fired: null },
    alarmSourcePackages: [],
    occurrences: [],
    openRuns: [],
    lastFailedRun: null,
    bridgeExports: [],
    checkedOccurrenceKeys: [],
    lightsCheckedAt: null,
  };
}
