import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase, SqlValue } from '@/platform/persistence';

export async function openDatabase(): Promise<SqlDatabase> {
  // A cached connection would be shared with the handle of a failed start, and closed when that is garbage collected.
  const database = await openDatabaseAsync('foredawn.db', { useNewConnection: true });
  return {
    async executeStatement(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
