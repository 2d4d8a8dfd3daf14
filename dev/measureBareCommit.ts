// The benchmark's floor: the cheapest durable commit that expo-sqlite can make.
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

declare global {
  var measureBareCommit: () => Promise<number>;
}

let database: SQLiteDatabase | undefined;

/** Milliseconds to insert one row, in one call, into a file opened as the app's own is. */
export async function measureBareCommit(): Promise<number> {
  if (!database) {
    database = await openDatabaseAsync('bare-commit.db', { useNewConnection: true });
    await database.execAsync('PRAGMA synchronous = FULL; CREATE TABLE IF NOT EXISTS taps (stones)');
  }
  const startMs = performance.now();
  await database.execAsync('INSERT INTO taps VALUES (1)');
  return performance.now() - startMs;
}
