import { dequal } from 'dequal';
import { weakMapMemoize } from 'reselect';

import type { AppData } from './appData';
import type { BridgeExport, BridgeProgram, DesiredExport, ExportMode } from './bridgeExport';
import { createBridgeProgram } from './bridgeProgram';
import { findById, getById } from './collections';
import type { LightTarget } from './light';
import { HOUR_MS, MINUTE_MS, type ClockReading } from './localTime';
import type { UpcomingRun } from './plannedRun';
import type { SunriseProfile } from './profile';
import { getOutcomes, listWeekOccurrences } from './recurrence';
import type { CustomSchedule } from './schedule';
import { expandTargets } from './targetExpansion';
import { getRunEnd, planTimeline } from './timeline';

/** How far a bridge's clock may differ from the phone's. */
export const CLOCK_SKEW_MARGIN_MS = MINUTE_MS;

interface BridgeOccurrence {
  key: string;
  /** After this instant no bridge schedule of the occurrence can fire. */
  endsAt: number;
  /** A bridge follows the wall clock, so near a daylight-saving change it would drop or repeat commands. */
  isNearOffsetChange: boolean;
}

export function getExportId(bridgeId: string, scheduleId: string): string {
  return `${bridgeId}:${scheduleId}`;
}

const createProgramForBridge = weakMapMemoize(
  (
    schedule: CustomSchedule,
    profile: SunriseProfile,
    targets: LightTarget[],
    bridgeId: string,
  ): BridgeProgram | null => {
    const lights = expandTargets(schedule.targetIds, targets).filter((light) => light.parentId === bridgeId);
    return lights.length > 0 ? createBridgeProgram(schedule, profile, lights) : null;
  },
);

/** Returns null if the schedule has nothing to export to the bridge. */
function createDesiredProgram(
  schedule: CustomSchedule,
  bridgeId: string,
  data: AppData,
): BridgeProgram | null {
  if (!schedule.exportToBridge || data.settings.iftttOnlyMode) return null;
  return createProgramForBridge(schedule, getById(data.profiles, schedule.profileId), data.targets, bridgeId);
}

export function isExportSynced(
  record: BridgeExport,
  desired: DesiredExport | undefined,
  timeZoneId: string,
): boolean {
  return (
    record.syncedAt !== null &&
    record.timeZoneId === timeZoneId &&
    record.mode === desired?.mode &&
    dequal(record.program, desired.program)
  );
}

/** Returns the exports of `schedule` that are enabled on their bridge and match its current settings. */
export function listActiveExports(
  schedule: CustomSchedule,
  data: AppData,
  clock: ClockReading,
): BridgeExport[] {
  return data.bridgeExports.filter((record) => {
    if (record.scheduleId !== schedule.id) return false;
    const program = createDesiredProgram(schedule, record.bridgeId, data);
    return (
      program &&
      isExportSynced(record, { scheduleId: schedule.id, program, mode: 'enabled' }, clock.timeZoneId)
    );
  });
}

/** Returns the occurrence that a bridge would be playing or would play next, whether or not it is planned. */
function findBridgeOccurrence(
  schedule: CustomSchedule,
  data: AppData,
  clock: ClockReading,
): BridgeOccurrence | undefined {
  const profile = getById(data.profiles, schedule.profileId);
  const occurrences = [
    ...listWeekOccurrences(schedule, -1, clock),
    ...listWeekOccurrences(schedule, 6, clock),
  ];
  for (const { key, alarmAt } of occurrences) {
    const timeline = planTimeline(profile, alarmAt);
    const runEnd = getRunEnd(timeline);
    const isNearOffsetChange =
      clock.getUtcOffsetMs(timeline.runStart - HOUR_MS) !== clock.getUtcOffsetMs(runEnd + HOUR_MS);
    const endsAt = isNearOffsetChange ? runEnd + HOUR_MS : runEnd;
    if (clock.now < endsAt + CLOCK_SKEW_MARGIN_MS) return { key, endsAt, isNearOffsetChange };
  }
  return undefined;
}

export interface ExportContext {
  data: AppData;
  upcomingRuns: readonly UpcomingRun[];
  clock: ClockReading;
}

function getWaitingMode(
  schedule: CustomSchedule,
  record: BridgeExport | undefined,
  context: ExportContext,
): ExportMode {
  const { data, upcomingRuns, clock } = context;
  const occurrence = findBridgeOccurrence(schedule, data, clock);
  if (!schedule.enabled || !occurrence || occurrence.isNearOffsetChange) return 'disabled';
  // An occurrence that the bridge played alone may still await the bridge's auto-off.
  const wasPlayedByBridge = getOutcomes(data.occurrences).get(occurrence.key) === 'playedByBridge';
  if (wasPlayedByBridge || clock.now >= occurrence.endsAt) return record?.mode ?? 'disabled';

  const run = upcomingRuns.find(({ occurrenceKey }) => occurrenceKey === occurrence.key);
  if (!run || run.skipped) return 'disabled';
  // In a tie the winner starts together with the bridge's first command, which is too late to disable it.
  const isImminent = clock.now >= run.timeline.runStart - CLOCK_SKEW_MARGIN_MS;
  return run.clash && (run.clash.winnerHasStarted || isImminent) ? 'disabled' : 'enabled';
}

function getDesiredExport(
  schedule: CustomSchedule,
  bridgeId: string,
  context: ExportContext,
): DesiredExport | null {
  const { data } = context;
  const record = findById(data.bridgeExports, getExportId(bridgeId, schedule.id));
  const openRun = data.openRuns.find((run) => run.scheduleId === schedule.id);
  const runConnection = openRun && findById(openRun.connections, bridgeId);
  if (record && runConnection?.drivenByBridge) {
    // A started run keeps its profile and lights, so edits reach the bridge after it has closed.
    const mode = runConnection.autoOffDriver === 'bridge' ? 'enabled' : 'autoOffDisabled';
    return { scheduleId: schedule.id, program: record.program, mode };
  }

  const program = createDesiredProgram(schedule, bridgeId, data);
  if (!program) return null;
  return {
    scheduleId: schedule.id,
    program,
    mode: openRun ? 'disabled' : getWaitingMode(schedule, record, context),
  };
}

/** Returns everything that the bridge must store now. */
export function listDesiredExports(bridgeId: string, context: ExportContext): DesiredExport[] {
  return context.data.schedules.flatMap((schedule) => getDesiredExport(schedule, bridgeId, context) ?? []);
}

/** Returns the instants at which an export's mode may change: after its occurrence, and before a predicted clash. */
export function listExportDeadlines({ data, upcomingRuns, clock }: ExportContext): number[] {
  const occurrenceEnds = data.bridgeExports.flatMap(({ scheduleId }) => {
    const schedule = findById(data.schedules, scheduleId);
    const occurrence = schedule?.enabled ? findBridgeOccurrence(schedule, data, clock) : undefined;
    return occurrence ? occurrence.endsAt + CLOCK_SKEW_MARGIN_MS : [];
  });
  const losingRuns = upcomingRuns.filter((run) => run.clash && run.drivingBridgeIds.length > 0);
  return [...occurrenceEnds, ...losingRuns.map((run) => run.timeline.runStart - CLOCK_SKEW_MARGIN_MS)];
}
