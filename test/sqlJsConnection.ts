// An in-memory SQLite database behind the app's connection interface, so that tests run real SQL.
import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/storage/database';

export interface TestConnection extends SqlConnection {
  sqlite: SqlJsDatabase;
  /** Called before each statement. A test throws from it to inject a failure. */
  beforeStatement: ((sql: string) => void) | null;
  /** Runs a query at once, bypassing the app's queue and `beforeStatement`. */
  selectRows<Row = Record<string, SqlValue>>(sql: string, params?: SqlValue[]): Row[];
}

/** One instance, so that all databases share a file system and can attach each other. */
export const sqlJsPromise: Promise<SqlJsStatic> = initSqlJs();

/** `fileBytes` is the content of a database file; without it the database is empty. */
export async function createTestConnection(fileBytes?: Uint8Array): Promise<TestConnection> {
  return wrapDatabase(new (await sqlJsPromise).Database(fileBytes));
}

export function wrapDatabase(sqlite: SqlJsDatabase): TestConnection {
  const connection: TestConnection = {
    sqlite,
    beforeStatement: null,
    selectRows<Row>(sql: string, params: SqlValue[] = []): Row[] {
      const rows: Row[] = [];
      sqlite.each(
        sql,
        params,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    async execAsync(sql) {
      connection.beforeStatement?.(sql);
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      connection.beforeStatement?.(sql);
      return { changes: sqlite.run(sql, params).getRowsModified() };
    },
    async getAllAsync(sql, params) {
      connection.beforeStatement?.(sql);
      return connection.selectRows(sql, params);
    },
    // The data outlives the connection, as a file would.
    closeAsync: async () => undefined,
  };
  return connection;
}

/** Makes every statement that matches `pattern` fail, until `beforeStatement` is reset. */
export function failStatements(connection: TestConnection, pattern: RegExp): void {
  connection.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(`injected failure for a statement matching ${pattern}`);
  };
}

/** Every row of every table, for comparing two databases or two moments of one. */
export function dumpTables(connection: TestConnection): Record<string, unknown[]> {
  const tables = connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, connection.selectRows(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}
