// Set-based reads and copies, which keep a backup's rows out of the JavaScript heap.
import type { SqlConnection, SqlValue } from '../database';

/** The first column of each row. */
export async function selectValues<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
  params: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await connection.getAllAsync<Record<string, Value>>(sql, params);
  return rows.flatMap((row) => Object.values(row).slice(0, 1));
}

/** `clauses` follows `FROM`. */
export async function countRows(connection: SqlConnection, clauses: string): Promise<number> {
  const [rowCount = 0] = await selectValues<number>(connection, `SELECT count(*) FROM ${clauses}`);
  return rowCount;
}

/** The stored columns of `table`: a generated column is not listed. */
export function selectColumnNames(
  connection: SqlConnection,
  schema: string,
  table: string,
): Promise<string[]> {
  return selectValues(connection, 'SELECT name FROM pragma_table_info(?, ?)', [table, schema]);
}

interface CopyOptions {
  /** SQL expressions that replace the value of some columns. The row being copied is `source`. */
  expressions?: Record<string, string>;
  condition?: string;
}

/** Copies rows from `backup.<table>` to `main.<table>`, and returns how many. */
export async function copyRows(
  connection: SqlConnection,
  table: string,
  { expressions = {}, condition = 'true' }: CopyOptions = {},
): Promise<number> {
  // With `SELECT *`, SQLite may transfer the rows without checking the destination's constraints.
  const columns = await selectColumnNames(connection, 'main', table);
  const values = columns.map((column) => expressions[column] ?? `source.${column}`);
  await connection.execAsync(
    `INSERT INTO main.${table} (${columns.join()})
     SELECT ${values.join()} FROM backup.${table} AS source WHERE ${condition}`,
  );
  const [rowCount = 0] = await selectValues<number>(connection, 'SELECT changes()');
  return rowCount;
}
