// Copies an untrusted file's rows into an empty database, whose schema and constraints are the app's.
import { BackupFileError } from '@/domain/backup';

import type { SqlConnection } from '../database';
import { migrateDatabase } from '../migrate';
import { MIGRATIONS } from '../schema';
import { copyRows, countRows, selectColumnNames, selectValues } from './tableCopy';

/** Reading a view, a virtual table or a generated column would run SQL written in the file. */
async function validateTableShape(connection: SqlConnection, table: string): Promise<void> {
  const [type] = await selectValues(
    connection,
    "SELECT type FROM pragma_table_list(?) WHERE schema = 'backup'",
    [table],
  );
  if (type !== 'table') throw new BackupFileError('damaged', `${table} is not a table`);
  const fileColumns = await selectColumnNames(connection, 'backup', table);
  for (const column of await selectColumnNames(connection, 'main', table)) {
    if (!fileColumns.includes(column)) {
      throw new BackupFileError('damaged', `${table} has no stored column ${column}`);
    }
  }
}

async function validateIntegrity(connection: SqlConnection): Promise<void> {
  await connection.execAsync('PRAGMA ignore_check_constraints = ON');
  const [result] = await selectValues(connection, 'PRAGMA backup.integrity_check(1)');
  await connection.execAsync('PRAGMA ignore_check_constraints = OFF');
  if (result !== 'ok') throw new BackupFileError('damaged', `integrity_check returned ${result}`);
}

/** Fills the empty database of `connection` from the file at `path`, then migrates it. */
export async function stageFile(
  connection: SqlConnection,
  path: string,
  schemaVersion: number,
): Promise<void> {
  // The staged file is deleted after any failure, so it needs neither a journal nor syncs.
  await connection.execAsync(`
    PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA foreign_keys = OFF;
    PRAGMA trusted_schema = OFF; PRAGMA cell_size_check = ON;
    ${MIGRATIONS.slice(0, schemaVersion).join(';')};
    PRAGMA user_version = ${schemaVersion}`);
  const tables = await selectValues<string>(
    connection,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );

  await connection.runAsync('ATTACH ? AS backup', [path]);
  for (const table of tables) await validateTableShape(connection, table);
  await validateIntegrity(connection);
  for (const table of tables) await copyRows(connection, table);
  await connection.execAsync('DETACH backup');

  const orphanCount = await countRows(connection, 'pragma_foreign_key_check');
  if (orphanCount > 0) {
    throw new BackupFileError('damaged', `foreign_key_check returned ${orphanCount} rows`);
  }
  await migrateDatabase(connection);
}
