import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AlarmTracking } from '@/domain/alarmTracking';
import type { BridgeProgram, ExportFailure, ExportMode } from '@/domain/bridgeExport';
import type { Bridge, LifxAccount, LightSource } from '@/domain/connection';
import type { LogLevel } from '@/domain/diagnosticLog';
import type { LightTarget, LightType } from '@/domain/light';
import type { RunProgress } from '@/domain/openRun';
import type { ProfileColor, SunriseProfile } from '@/domain/profile';
import type { OccurrenceRecord } from '@/domain/recurrence';
import type { RunEvent, RunIdentity, RunLog, RunState, RunTrigger } from '@/domain/runLog';
import type { RunTimeline } from '@/domain/timeline';

// A change to a column, or to the type of a JSON column, needs a migration in migrations.ts.

const BOOLEAN = { mode: 'boolean' } as const;
const JSON_TEXT = { mode: 'json' } as const;

/** The primary key of a table that has exactly one row. */
export const SINGLETON_ID = 'singleton';

export const bridges = sqliteTable('bridges', {
  id: text().primaryKey(),
  ip: text().notNull(),
  name: text().notNull(),
  protocol: text().$type<Bridge['protocol']>().notNull(),
  certificatePin: text(),
  lastSeenAt: integer().notNull(),
  status: text().$type<Bridge['status']>().notNull(),
});

export const lifxAccounts = sqliteTable('lifx_accounts', {
  id: text().primaryKey(),
  label: text().notNull(),
  status: text().$type<LifxAccount['status']>().notNull(),
});

export const lightTargets = sqliteTable('light_targets', {
  id: text().primaryKey(),
  source: text().$type<LightSource>().notNull(),
  parentId: text().notNull(),
  remoteId: text().notNull(),
  kind: text().$type<LightTarget['kind']>().notNull(),
  name: text().notNull(),
  lightType: text().$type<LightType>(),
  supportsColor: integer(BOOLEAN).notNull(),
  minKelvin: integer().notNull(),
  maxKelvin: integer().notNull(),
  hardwareId: text(),
  needsSeparateTransitions: integer(BOOLEAN).notNull(),
  memberRemoteIds: text(JSON_TEXT).$type<string[]>().notNull(),
  reachable: integer(BOOLEAN).notNull(),
  selected: integer(BOOLEAN).notNull(),
  missing: integer(BOOLEAN).notNull(),
});

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  offsetMin: integer().notNull(),
  durationMin: integer().notNull(),
  startColor: text(JSON_TEXT).$type<ProfileColor>().notNull(),
  endColor: text(JSON_TEXT).$type<ProfileColor>().notNull(),
  startBri: integer().notNull(),
  endBri: integer().notNull(),
  twilightOn: integer(BOOLEAN).notNull(),
  twilightMin: integer().notNull(),
  twilightBri: integer().notNull(),
  autoOff: integer(BOOLEAN).notNull(),
  autoOffMin: integer().notNull(),
});

export const alarmFollow = sqliteTable('alarm_follow', {
  id: text().primaryKey(),
  enabled: integer(BOOLEAN).notNull(),
  profileId: text().notNull(),
  activeStart: text().notNull(),
  activeEnd: text().notNull(),
  targetIds: text(JSON_TEXT).$type<string[]>().notNull(),
  alarmCorrectionMin: integer().notNull(),
  ignoredPackages: text(JSON_TEXT).$type<string[]>().notNull(),
});

export const schedules = sqliteTable('schedules', {
  id: text().primaryKey(),
  name: text().notNull(),
  time: text().notNull(),
  weekdays: text(JSON_TEXT).$type<number[]>().notNull(),
  enabled: integer(BOOLEAN).notNull(),
  profileId: text().notNull(),
  targetIds: text(JSON_TEXT).$type<string[]>().notNull(),
  exportToBridge: integer(BOOLEAN).notNull(),
  exportFailure: text().$type<ExportFailure>(),
  savedAt: integer().notNull(),
});

export const bridgeExports = sqliteTable('bridge_exports', {
  id: text().primaryKey(),
  bridgeId: text().notNull(),
  scheduleId: text().notNull(),
  program: text(JSON_TEXT).$type<BridgeProgram>().notNull(),
  mode: text().$type<ExportMode>().notNull(),
  bridgeScheduleIds: text(JSON_TEXT).$type<string[]>().notNull(),
  timeZoneId: text().notNull(),
  syncedAt: integer(),
});

export const iftttConfig = sqliteTable('ifttt_config', {
  id: text().primaryKey(),
  startEvent: text().notNull(),
  endEvent: text().notNull(),
  enabled: integer(BOOLEAN).notNull(),
  hasKey: integer(BOOLEAN).notNull(),
});

export const occurrences = sqliteTable('occurrences', {
  id: text().primaryKey(),
  runId: text().notNull(),
  alarmAt: integer().notNull(),
  outcome: text().$type<OccurrenceRecord['outcome']>().notNull(),
});

export const engineState = sqliteTable('engine_state', {
  id: text().primaryKey(),
  installationId: text().notNull(),
  alarmTracking: text(JSON_TEXT).$type<AlarmTracking>().notNull(),
  alarmSourcePackages: text(JSON_TEXT).$type<string[]>().notNull(),
  lastFailedRun: text(JSON_TEXT).$type<RunLog>(),
  checkedOccurrenceKeys: text(JSON_TEXT).$type<string[]>().notNull(),
  lightsCheckedAt: integer(),
});

export const runs = sqliteTable('runs', {
  id: text().primaryKey(),
  trigger: text().$type<RunTrigger>().notNull(),
  scheduleId: text(),
  scheduleName: text(),
  occurrenceKey: text(),
  alarmAt: integer(),
  startedAt: integer().notNull(),
  closedAt: integer(),
  state: text().$type<RunState>().notNull(),
  reason: text().$type<RunLog['reason']>(),
  error: text(),
  clashWinner: text(JSON_TEXT).$type<RunIdentity>(),
  profile: text(JSON_TEXT).$type<SunriseProfile>().notNull(),
  targetNames: text(JSON_TEXT).$type<string[]>().notNull(),
  timeline: text(JSON_TEXT).$type<RunTimeline>().notNull(),
  events: text(JSON_TEXT).$type<RunEvent[]>().notNull(),
  /** Null once the run has closed. */
  progress: text(JSON_TEXT).$type<RunProgress>(),
});

export const logEntries = sqliteTable('log_entries', {
  id: integer().primaryKey(),
  timestamp: integer().notNull(),
  level: text().$type<LogLevel>().notNull(),
  message: text().notNull(),
});
