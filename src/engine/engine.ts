import type { StoreApi } from 'zustand/vanilla';

import type { AlarmFollow } from '@/domain/alarmFollow';
import type { AppData } from '@/domain/appData';
import type { ExportFailure, ExportStatus } from '@/domain/bridgeExport';
import type { BridgeEndpoint } from '@/domain/connection';
import type { LogEntry } from '@/domain/diagnosticLog';
import type { IftttInput } from '@/domain/ifttt';
import type { IncomingIntent } from '@/domain/intents';
import type { OpenRun } from '@/domain/openRun';
import type { PhoneAlarmStatus } from '@/domain/phoneAlarmStatus';
import type { UpcomingRun } from '@/domain/plannedRun';
import type { SunriseProfile } from '@/domain/profile';
import type { RunLog } from '@/domain/runLog';
import type { ScheduleInput } from '@/domain/schedule';
import type { AppSettings } from '@/domain/settings';
import type { PermissionState } from '@/platform/permissions';
import type { ProbeResult } from '@/services/hue/bridgePairing';

/** What the UI shows. A field keeps its reference until its content changes. */
export interface EngineStatus extends Pick<
  AppData,
  'connections' | 'targets' | 'profiles' | 'follow' | 'schedules' | 'ifttt' | 'settings'
> {
  permissions: PermissionState;
  phoneAlarm: PhoneAlarmStatus;
  /** Every package that has published an alarm, ignored ones included. */
  alarmSourcePackages: string[];
  /** The alarm's run and at least a week of schedule occurrences, in start order, with skips and clashes. */
  upcomingRuns: UpcomingRun[];
  /** In start order. Changes at every step. */
  openRuns: OpenRun[];
  /** The last closed run that failed, until it is dismissed or a later run succeeds. */
  lastFailedRun: RunLog | null;
  /** By schedule id, for schedules that are on a bridge or should be. May include deleted schedules. */
  exportStatuses: Record<string, ExportStatus>;
  /** When the readiness check or `refreshLights` last read the lights. */
  lightsCheckedAt: number | null;
  /** Increases when a closed run is added to or removed from the history. */
  historyRevision: number;
}

/** `busy`: a started run is open on one of the lights, or another test is playing. */
export type TestRunResult = 'started' | 'noLights' | 'busy';

export type { ProbeResult };

export type PairingResult = 'paired' | 'linkButtonNotPressed' | 'unreachable' | 'cancelled';

export interface LifxAccountInput {
  /** The account whose token is replaced, or null for a new account. */
  accountId: string | null;
  token: string;
  /** An empty label keeps the account's label, or selects a default. */
  label: string;
}

export type LifxAccountResult = { type: 'saved'; accountId: string } | { type: 'unauthorized' | 'offline' };

export type IftttTestResult = 'sent' | 'unauthorized' | 'unreachable';

export interface RunCommands {
  /** Plays the follow profile on the follow targets in 60 s. */
  startTestRun(): Promise<TestRunResult>;
  /** Plays `profile`, which need not be saved, at its real length. `targetIds` defaults to the follow targets. */
  testProfile(profile: SunriseProfile, targetIds?: string[]): Promise<TestRunResult>;
  stopRun(runId: string): Promise<void>;
  stopAllRuns(): Promise<void>;
  /** Does nothing if the occurrence is already skipped or no longer waiting. */
  skipRun(occurrenceKey: string): Promise<void>;
  skipNextRun(): Promise<void>;
  /** Does nothing from the occurrence's `runStart`. */
  undoSkip(occurrenceKey: string): Promise<void>;
  dismissFailedRun(): Promise<void>;
}

/** Each command rejects, and changes nothing, if its input fails its schema or cannot be stored. */
export interface ConfigurationCommands {
  updateFollow(changes: Partial<AlarmFollow>): Promise<void>;
  /** Creates or replaces the profile with that id. */
  saveProfile(profile: SunriseProfile): Promise<void>;
  /** The follow settings and schedules that use the profile move to `replacementId`, which must be another profile. */
  deleteProfile(profileId: string, replacementId: string): Promise<void>;
  /** Creates or replaces the schedule with that id. Resolves after its export, with the cause if that failed. */
  saveSchedule(input: ScheduleInput): Promise<ExportFailure | null>;
  setScheduleEnabled(scheduleId: string, enabled: boolean): Promise<void>;
  deleteSchedule(scheduleId: string): Promise<void>;
  setTargetSelected(targetId: string, selected: boolean): Promise<void>;
  updateSettings(changes: Partial<AppSettings>): Promise<void>;
  /** Reads the permission state from Android, then reconciles. */
  refreshPermissions(): Promise<void>;
}

export interface ConnectionCommands {
  /** `address` is a discovered or typed address. */
  probeBridge(address: string): Promise<ProbeResult>;
  /** Polls for the link button for 30 s, then stores the bridge and its lights. Pairing again keeps selections. */
  pairBridge(endpoint: BridgeEndpoint, signal: AbortSignal): Promise<PairingResult>;
  /** Validates the token by listing its lights. A token for an existing account's lights replaces that account's. */
  saveLifxAccount(input: LifxAccountInput): Promise<LifxAccountResult>;
  /**
   * Removes the connection and its exported schedules. If those cannot be removed, it resolves with
   * `exportsRemain` and keeps the connection, unless `force` is true.
   */
  removeConnection(connectionId: string, options: { force: boolean }): Promise<'removed' | 'exportsRemain'>;
  /** Fetches every connection's lights. A failure shows in the connection's status. */
  refreshLights(): Promise<void>;
}

export interface IftttCommands {
  saveIfttt(input: IftttInput): Promise<void>;
  /** Deletes the key and disables IFTTT. */
  removeIftttKey(): Promise<void>;
  /** Sends the start event of `input`, which need not be saved. */
  sendIftttTestEvent(input: IftttInput): Promise<IftttTestResult>;
}

export interface Engine extends RunCommands, ConfigurationCommands, ConnectionCommands, IftttCommands {
  statusStore: Pick<StoreApi<EngineStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /**
   * Handles every system trigger, and is idempotent. It resolves when the state is stored and the next wake-up is
   * set. Requests continue afterwards under the engine's own wake lock.
   */
  reconcileRuns(): Promise<void>;
  handleIntent(intent: IncomingIntent): Promise<void>;
  /** Returns what `upcomingRuns` would be if `input` were saved now. */
  previewSchedule(input: ScheduleInput): UpcomingRun[];
  /** Returns the history, open runs included, newest first. */
  listRuns(): Promise<RunLog[]>;
  /** Returns the diagnostic log, newest first. */
  listLogEntries(): Promise<LogEntry[]>;
  clearLog(): Promise<void>;
  logError(operation: string, error: unknown): void;
  /** Replaces every stored token, username and key in `text`. */
  redactSecrets(text: string): Promise<string>;
}

/** Returns the process's only engine. After a rejection, the next call opens the database again. */
export type LoadEngine = () => Promise<Engine>;
