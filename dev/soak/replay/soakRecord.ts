import type { RunLog } from '@/domain/runLog';
import type { Trace } from '@dev/environment/trace';

import type { SoakScenario } from '../scenario/soakScenario';
import type { Period } from '../time';

/** The period is in true time: from when the app created the entry until it closed it, or Infinity. */
export interface ObservedRun extends RunLog, Period {
  hasStarted: boolean;
  lightIds: string[];
}

/** The first ring of an alarm. Its snoozes are not recorded. */
export interface AlarmRing {
  timestamp: number;
  alarmAt: number;
}

/** Android broadcast the clock app's next alarm to the app, or the app read it. */
export interface AlarmAnnouncement {
  timestamp: number;
  /** A whole minute on the phone's clock, or null for no alarm. */
  publishedAt: number | null;
}

export interface ProcessDeath {
  timestamp: number;
  cause: string;
  /** The first failed write of the app's state since the last successful one. */
  unsavedSince: number | null;
}

/** The bridge's content after every fault has ended. */
export interface BridgeContent {
  /** The schedules that the app shows as exported. `mark` starts the label of their bridge resources. */
  exports: { id: string; enabled: boolean; targetIds: string[]; mark: string }[];
  /** `wasEnabled`: the schedule was enabled at some time after the last fault. */
  schedules: { label: string; wasEnabled: boolean }[];
  /** Without the home's own groups. */
  groupLabels: string[];
  foreignScheduleCount: number;
}

/** Everything that happened in one replay. Timestamps are in true time. */
export interface SoakRecord extends Pick<
  Trace,
  'lightChanges' | 'requests' | 'broadcasts' | 'webhooks' | 'firedAlarms'
> {
  /** Without the edits that a failed write or process death prevented. */
  scenario: SoakScenario;
  /** In order of `startAt`. */
  runs: ObservedRun[];
  alarmRings: AlarmRing[];
  alarmAnnouncements: AlarmAnnouncement[];
  deaths: ProcessDeath[];
  failedWriteCount: number;
  hueCommands: { timestamp: number; address: string; lightId: string }[];
  wakeLockPeriods: Period[];
  /** The errors in the diagnostic log, with its timestamps, and the rejections of commands. */
  errors: { timestamp: number; message: string }[];
  bridge: BridgeContent;
}
