// Opens the app's database file through expo-sqlite.
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';

export const DATABASE_NAME = 'duples.db';

export function openExpoConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
}
