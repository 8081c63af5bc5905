import { dequal } from 'dequal';

import type { BridgeExport, DesiredExport, ExportFailure } from '@/domain/bridgeExport';
import { findById, removeById, upsertById } from '@/domain/collections';
import { getExportId, isExportSynced } from '@/domain/exportPlanning';
import { DAY_MS } from '@/domain/localTime';
import { getScheduleName } from '@/domain/schedule';
import type { Clock } from '@/platform/time';
import type { ExportResult } from '@/services/bridgeExporter';
import { hasErrorKind } from '@/services/connectionError';

import { createExportAlert } from '../alerts';
import type { EngineContext } from '../engineContext';
import type { EngineState } from '../engineState';
import { setConnectionStatus } from './connectionStatus';

const WEEKS_PER_YEAR = 53;

/** Zones with different names match if their offsets agree for a year, as Berlin's and Amsterdam's do. */
function matchesPhoneZone(timeZoneId: string | null, clock: Clock): boolean {
  if (timeZoneId === null) return false;
  if (timeZoneId === clock.getTimeZoneId()) return true;
  const now = clock.getCurrentTime();
  return Array.from({ length: WEEKS_PER_YEAR }, (_, weekIndex) => now + weekIndex * 7 * DAY_MS).every(
    (timestamp) => clock.getZoneOffsetMs(timeZoneId, timestamp) === clock.getUtcOffsetMs(timestamp),
  );
}

/** Switches the export off. The next reconcile then removes whatever reached a bridge. */
function failExport(draft: EngineState, scheduleId: string, failure: ExportFailure): void {
  const schedule = findById(draft.schedules, scheduleId);
  if (!schedule?.exportToBridge) return;
  schedule.exportToBridge = false;
  schedule.exportFailure = failure;
  const wasExported = draft.bridgeExports.some(
    (record) => record.scheduleId === scheduleId && record.bridgeScheduleIds.length > 0,
  );
  if (wasExported) draft.outbox.alerts.push(createExportAlert(getScheduleName(schedule)));
}

/** Records the change before its first write, so that it is completed or removed after process death. */
function markUnsynced(
  draft: EngineState,
  bridgeId: string,
  desiredExports: DesiredExport[],
  timeZoneId: string,
): void {
  for (const record of draft.bridgeExports) {
    const desired = desiredExports.find(({ scheduleId }) => scheduleId === record.scheduleId);
    if (record.bridgeId === bridgeId && !isExportSynced(record, desired, timeZoneId)) record.syncedAt = null;
  }
  for (const desired of desiredExports) {
    const id = getExportId(bridgeId, desired.scheduleId);
    const { bridgeScheduleIds = [], syncedAt = null } = findById(draft.bridgeExports, id) ?? {};
    const record: BridgeExport = { ...desired, id, bridgeId, bridgeScheduleIds, timeZoneId, syncedAt };
    draft.bridgeExports = upsertById(draft.bridgeExports, record);
  }
}

function recordResults(draft: EngineState, bridgeId: string, results: ExportResult[], now: number): void {
  for (const record of draft.bridgeExports.filter((candidate) => candidate.bridgeId === bridgeId)) {
    const result = results.find(({ scheduleId }) => scheduleId === record.scheduleId);
    if (result?.failure === null) {
      record.bridgeScheduleIds = result.bridgeScheduleIds;
      record.syncedAt ??= now;
    } else {
      if (result) failExport(draft, result.scheduleId, result.failure);
      draft.bridgeExports = removeById(draft.bridgeExports, record.id);
    }
  }
  setConnectionStatus(draft, bridgeId, 'ok', now);
}

async function writeExports(
  context: EngineContext,
  bridgeId: string,
  desiredExports: DesiredExport[],
): Promise<void> {
  const { store } = context;
  const { clock } = context.dependencies;
  const exporter = await context.connectionPool.getExporter(bridgeId);

  const bridgeZoneId = await exporter.readTimeZoneId();
  const timeZoneId = clock.getTimeZoneId();
  const requestedIds = desiredExports
    .map(({ scheduleId }) => scheduleId)
    .filter((scheduleId) => findById(store.state.schedules, scheduleId)?.exportToBridge);
  if (requestedIds.length > 0 && !matchesPhoneZone(bridgeZoneId, clock)) {
    await store.commitProgress((draft) =>
      requestedIds.forEach((id) => failExport(draft, id, 'timeZoneMismatch')),
    );
    return;
  }

  await store.commitProgress((draft) => markUnsynced(draft, bridgeId, desiredExports, timeZoneId));
  const results = await exporter.syncExports(desiredExports);
  await store.commitProgress((draft) => recordResults(draft, bridgeId, results, clock.getCurrentTime()));
}

/**
 * Makes the bridge store `desiredExports`, and returns false if it could not be reached. In that case a new or
 * changed program fails, while a removal, disable or enable stays pending.
 */
export async function syncBridge(
  context: EngineContext,
  bridgeId: string,
  desiredExports: DesiredExport[],
): Promise<boolean> {
  const { store, connectionPool } = context;
  const changedExports = desiredExports.filter(
    ({ scheduleId, program }) =>
      !dequal(program, findById(store.state.bridgeExports, getExportId(bridgeId, scheduleId))?.program),
  );
  try {
    await connectionPool.runQueued(bridgeId, 'exports', () =>
      connectionPool.runWithLookup(bridgeId, () => writeExports(context, bridgeId, desiredExports)),
    );
    return true;
  } catch (error) {
    context.logger.logError(`Exporting to bridgeId=${bridgeId}`, error);
    const failure = hasErrorKind(error, 'unauthorized') ? 'unauthorized' : 'unreachable';
    await store.commitProgress((draft) => {
      setConnectionStatus(draft, bridgeId, failure, context.dependencies.clock.getCurrentTime());
      for (const { scheduleId } of changedExports) failExport(draft, scheduleId, failure);
    });
    return false;
  }
}
