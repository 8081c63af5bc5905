import { desc, lte, sql } from 'drizzle-orm';

import type { LogEntry } from '@/domain/diagnosticLog';

import type { Queries } from './database';
import { logEntries } from './schema';

export const MAX_LOG_ENTRIES = 1000;

/** Returns every entry, newest first. */
export async function readLogEntries(queries: Queries): Promise<LogEntry[]> {
  return queries.select().from(logEntries).orderBy(desc(logEntries.id));
}

export async function appendLogEntry(queries: Queries, entry: Omit<LogEntry, 'id'>): Promise<void> {
  await queries.insert(logEntries).values(entry);
  await queries.delete(logEntries).where(lte(logEntries.id, sql`last_insert_rowid() - ${MAX_LOG_ENTRIES}`));
}

export async function deleteLogEntries(queries: Queries): Promise<void> {
  await queries.delete(logEntries);
}
