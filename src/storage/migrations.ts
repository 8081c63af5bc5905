import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { INITIAL_MIGRATION } from './initialMigration';

/** The migration at index `n` takes `PRAGMA user_version` from `n` to `n + 1`. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_MIGRATION];

/** Applies each missing migration in its own transaction. Rejects for a database from a later release. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.runQuery((queries) => queries.values<[number]>(sql`PRAGMA user_version`));
  const storedVersion = row?.[0] ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (queries) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await queries.run(sql.raw(statement));
      }
    });
  }
}
