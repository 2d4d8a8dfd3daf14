// Brings a connection's schema up to date.
import { runTransaction, type SqlConnection } from './database';
import { APPLICATION_ID, MIGRATIONS, SCHEMA_VERSION } from './schema';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies the pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);

  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL');
  if (schemaVersion === SCHEMA_VERSION) return;
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(migration);
    await connection.execAsync(
      `PRAGMA user_version = ${SCHEMA_VERSION}; PRAGMA application_id = ${APPLICATION_ID}`,
    );
  });
}
