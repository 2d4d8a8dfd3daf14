// Opens the app's database file through expo-sqlite.
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection } from './database';

const DATABASE_NAME = 'duples.db';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  // Each write is prepared once, which spares a tap two native calls per statement. The app has a
  // fixed set of them, and closing the database finalizes them.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    execAsync: (sql) => database.execAsync(sql),
    getAllAsync: (sql, params) => database.getAllAsync(sql, params),
    closeAsync: () => database.closeAsync(),
    async runAsync(sql, params) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        return await statement.executeAsync(params);
      } catch (error) {
        // A failed statement keeps its error until it is finalized.
        statementsBySql.delete(sql);
        await statement.finalizeAsync();
        throw error;
      }
    },
  };
}
