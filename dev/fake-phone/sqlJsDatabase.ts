import initSqlJs, { type SqlJsStatic, type Statement } from 'sql.js';

import type { SqlValue } from '@/platform/persistence';

import type { ClosableDatabase } from './phoneStorage';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Opens an empty in-memory database in Node. Its WebAssembly memory is freed only by `closeDatabase`. */
export async function openSqlJsDatabase(): Promise<ClosableDatabase> {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const database = new Database();
  const statementsBySql = new Map<string, Statement>();

  return {
    async executeStatement(sql, params) {
      // SQLite evaluates some pragmas when it prepares them, so they must not be cached.
      if (/^\s*pragma\b/i.test(sql)) return (database.exec(sql, params)[0]?.values ?? []) as SqlValue[][];
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);
      return readRows(statement, params);
    },
    closeDatabase: async () => database.close(),
  };
}

function readRows(statement: Statement, params: SqlValue[]): SqlValue[][] {
  const rows: SqlValue[][] = [];
  try {
    statement.bind(params);
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return rows;
  } finally {
    statement.reset();
  }
}
