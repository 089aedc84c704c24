import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlRow } from '@/core/interfaces/SqlDriver';

export async function openDatabase(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('claimfolio.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
    all: (sql, params = []) => database.getAllAsync<SqlRow>(sql, params),
  };
}
