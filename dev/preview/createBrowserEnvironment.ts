import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { TimeOfDay } from '@/domain/localTime';
import type { SqlValue } from '@/platform/persistence';
import { Environment, type EnvironmentOptions } from '@dev/environment/environment';
import type { ClosableDatabase } from '@dev/fake-phone/phoneStorage';

import { usePreviewStore } from './previewStore';

export async function createBrowserEnvironment(options?: EnvironmentOptions): Promise<Environment> {
  const database = await openMemoryDatabase();
  return new Environment({ database, timePicker: { pickTime }, waitForMacrotask }, options);
}

async function openMemoryDatabase(): Promise<ClosableDatabase> {
  const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
  // A statement takes several worker messages, which must not interleave with those of the next statement.
  const mutex = new Mutex();
  return {
    executeStatement: (sql, params) => mutex.runExclusive(() => readRows(connection, sql, params)),
    closeDatabase: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

async function readRows(connection: SQLiteDatabase, sql: string, params: SqlValue[]): Promise<SqlValue[][]> {
  const statement = await connection.prepareAsync(sql);
  return statement
    .executeForRawResultAsync<Record<string, SqlValue>>(params)
    .then((result) => result.getAllAsync())
    .finally(() => statement.finalizeAsync());
}

function pickTime(initialTime: TimeOfDay): Promise<TimeOfDay | null> {
  return new Promise<TimeOfDay | null>((resolve) =>
    usePreviewStore.setState({ timePickerRequest: { initialTime, resolve } }),
  ).finally(() => usePreviewStore.setState({ timePickerRequest: null }));
}

/** Browsers delay a nested `setTimeout` by 4 ms, but not a message. */
function waitForMacrotask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve)).finally(() => port1.close());
}
