import { and, desc, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';

import { splitOpenRun, type OpenRun } from '@/domain/openRun';
import type { RunLog } from '@/domain/runLog';

import type { Queries } from './database';
import { runs } from './schema';
import { INSERTION_ORDER, writeRows, type Row } from './tableRows';

export const MAX_STORED_RUNS = 500;

export interface RunChanges {
  openRuns: OpenRun[];
  /** Runs that closed since the last write. */
  closedRuns: RunLog[];
  /** Closed runs to delete. */
  deletedRunIds: string[];
}

function createOpenRow(run: OpenRun): Row<typeof runs> {
  const { log, progress } = splitOpenRun(run);
  return { ...log, progress };
}

export async function readOpenRuns(queries: Queries): Promise<OpenRun[]> {
  const rows = await queries.select().from(runs).where(isNull(runs.closedAt)).orderBy(INSERTION_ORDER);
  return rows.flatMap(({ progress, ...log }) => (progress ? { ...log, ...progress } : []));
}

/** Returns every run, newest first. */
export async function readRuns(queries: Queries): Promise<RunLog[]> {
  const rows = await queries.select().from(runs).orderBy(desc(runs.startedAt), desc(INSERTION_ORDER));
  return rows.map(({ progress, ...log }) => log);
}

export async function writeRuns(
  queries: Queries,
  storedOpenRuns: OpenRun[],
  changes: RunChanges,
): Promise<void> {
  const { openRuns, closedRuns, deletedRunIds } = changes;
  const closedRows = closedRuns.map((run) => ({ ...run, progress: null }));
  await writeRows(queries, runs, storedOpenRuns.map(createOpenRow), [
    ...closedRows,
    ...openRuns.map(createOpenRow),
  ]);

  if (deletedRunIds.length > 0) await queries.delete(runs).where(inArray(runs.id, deletedRunIds));
  if (closedRuns.length > 0) {
    const newestIds = queries
      .select({ id: runs.id })
      .from(runs)
      .orderBy(desc(INSERTION_ORDER))
      .limit(MAX_STORED_RUNS);
    await queries.delete(runs).where(and(isNotNull(runs.closedAt), notInArray(runs.id, newestIds)));
  }
}
