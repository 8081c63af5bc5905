import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqlDatabase } from '@/platform/persistence';

export type Queries = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Serializes all work, because a statement on the shared connection would join another caller's transaction. */
export interface Database {
  runQuery<Result>(work: (queries: Queries) => PromiseLike<Result>): Promise<Result>;
  runTransaction(work: (queries: Queries) => Promise<void>): Promise<void>;
}

export function createDatabase(connection: SqlDatabase): Database {
  const mutex = new Mutex();
  const executeQuery: RemoteCallback = async (sql, params) => ({
    rows: await connection.executeStatement(sql, params),
  });
  // Drizzle reads `casing` only from its third parameter. The second is the optional batch callback.
  const queries = drizzle(executeQuery, undefined, { casing: 'snake_case' });
  return {
    runQuery: (work) => mutex.runExclusive(async () => work(queries)),
    runTransaction: (work) => mutex.runExclusive(() => queries.transaction(work)),
  };
}
