import { createInitialAppData, type AppData } from '@/domain/appData';
import type { LogEntry } from '@/domain/diagnosticLog';
import type { RunLog } from '@/domain/runLog';
import type { KeyValueStore, SqlDatabase } from '@/platform/persistence';

import { readAppData, writeAppData } from './appDataRepository';
import { createDatabase } from './database';
import { appendLogEntry, deleteLogEntries, readLogEntries } from './logRepository';
import { migrateDatabase } from './migrations';
import { readRuns, writeRuns, type RunChanges } from './runRepository';
import { readSettings, writeSettings } from './settingsRepository';

export interface Storage {
  /** On a fresh install, stores and returns the defaults. */
  loadAppData(createId: () => string): Promise<AppData>;
  /** Writes what differs from `storedData`, in one transaction. */
  saveAppData(storedData: AppData, newData: AppData & RunChanges): Promise<void>;
  listRuns(): Promise<RunLog[]>;
  listLogEntries(): Promise<LogEntry[]>;
  appendLogEntry(entry: Omit<LogEntry, 'id'>): Promise<void>;
  clearLog(): Promise<void>;
}

/** Migrates the database to the current format. */
export async function openStorage(connection: SqlDatabase, keyValueStore: KeyValueStore): Promise<Storage> {
  const database = createDatabase(connection);
  await migrateDatabase(database);

  return {
    async loadAppData(createId) {
      const settings = await readSettings(keyValueStore);
      const storedData = await database.runQuery(readAppData);
      if (storedData) return { ...storedData, settings };

      const initialData = createInitialAppData(settings, createId);
      await database.runTransaction((queries) => writeAppData(queries, null, initialData));
      return initialData;
    },
    saveAppData: (storedData, newData) =>
      database.runTransaction(async (queries) => {
        await writeAppData(queries, storedData, newData);
        await writeRuns(queries, storedData.openRuns, newData);
        if (newData.settings !== storedData.settings) await writeSettings(keyValueStore, newData.settings);
      }),
    listRuns: () => database.runQuery(readRuns),
    listLogEntries: () => database.runQuery(readLogEntries),
    appendLogEntry: (entry) => database.runTransaction((queries) => appendLogEntry(queries, entry)),
    clearLog: () => database.runQuery(deleteLogEntries),
  };
}
