import { dequal } from 'dequal';

import type { DesiredExport, ExportStatus } from '@/domain/bridgeExport';
import {
  isExportSynced,
  listDesiredExports,
  listExportDeadlines,
  type ExportContext,
} from '@/domain/exportPlanning';
import { MINUTE_MS } from '@/domain/localTime';

import type { EngineContext } from '../engineContext';
import { syncBridge } from './bridgeSync';

const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

interface FailedSync {
  desiredExports: DesiredExport[];
  failedAt: number;
}

export interface ExportProgress {
  /** By schedule id. */
  statuses: Record<string, ExportStatus>;
  deadlines: number[];
}

/** Returns the schedules whose export to the bridge must be created, changed or removed. */
function listUnsyncedIds(
  bridgeId: string,
  desiredExports: DesiredExport[],
  { data, clock }: ExportContext,
): string[] {
  const records = data.bridgeExports.filter((record) => record.bridgeId === bridgeId);
  return [...new Set([...records, ...desiredExports].map(({ scheduleId }) => scheduleId))].filter((id) => {
    const record = records.find(({ scheduleId }) => scheduleId === id);
    const desired = desiredExports.find(({ scheduleId }) => scheduleId === id);
    return !record || !isExportSynced(record, desired, clock.timeZoneId);
  });
}

/** Decides when each bridge is synchronized. */
export class ExportScheduler {
  private readonly failedSyncs = new Map<string, FailedSync>();

  constructor(private readonly context: EngineContext) {}

  startDueSyncs(exportContext: ExportContext): ExportProgress {
    const { data, clock } = exportContext;
    const progress: ExportProgress = {
      statuses: Object.fromEntries(
        data.bridgeExports.map(({ scheduleId, mode }) => [
          scheduleId,
          mode === 'disabled' ? 'paused' : 'exported',
        ]),
      ),
      deadlines: listExportDeadlines(exportContext),
    };
    for (const { id: bridgeId } of data.connections.filter(({ source }) => source === 'hue')) {
      const desiredExports = listDesiredExports(bridgeId, exportContext);
      const unsyncedIds = listUnsyncedIds(bridgeId, desiredExports, exportContext);
      const retryAt = this.getRetryAt(bridgeId, desiredExports, clock.now);
      for (const scheduleId of unsyncedIds)
        progress.statuses[scheduleId] = retryAt === null ? 'exporting' : 'pending';
      if (unsyncedIds.length > 0 && retryAt !== null) progress.deadlines.push(retryAt);

      const isDue = unsyncedIds.length > 0 && (retryAt === null || retryAt <= clock.now);
      if (isDue || this.context.unverifiedBridgeIds.has(bridgeId)) this.startSync(bridgeId, desiredExports);
    }
    return progress;
  }

  /** Returns null unless exactly `desiredExports` failed to reach the bridge. */
  private getRetryAt(bridgeId: string, desiredExports: DesiredExport[], now: number): number | null {
    const failedSync = this.failedSyncs.get(bridgeId);
    if (failedSync && failedSync.failedAt <= now && dequal(failedSync.desiredExports, desiredExports)) {
      return failedSync.failedAt + RETRY_INTERVAL_MS;
    }
    this.failedSyncs.delete(bridgeId);
    return null;
  }

  private startSync(bridgeId: string, desiredExports: DesiredExport[]): void {
    const { context } = this;
    context.tasks.startTask(`export:${bridgeId}`, async () => {
      const startedAt = context.dependencies.clock.getCurrentTime();
      context.unverifiedBridgeIds.delete(bridgeId);
      if (await syncBridge(context, bridgeId, desiredExports)) this.failedSyncs.delete(bridgeId);
      else this.failedSyncs.set(bridgeId, { desiredExports, failedAt: startedAt });
    });
  }
}
