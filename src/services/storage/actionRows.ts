// Reads and writes of action rows.
import { createActionId, type Action } from '@/domain/action';

import { insertRow, type SqlConnection } from './database';

type ActionRow = Omit<Action, 'id' | 'undone'> & { undone: number };

export async function selectActions(connection: SqlConnection, matchId: string): Promise<Action[]> {
  const rows = await connection.getAllAsync<ActionRow>(
    'SELECT * FROM actions WHERE matchId = ? ORDER BY seq',
    [matchId],
  );
  return rows.map((row) => ({
    ...row,
    id: createActionId(row.matchId, row.seq),
    undone: row.undone === 1,
  }));
}

export async function insertAction(connection: SqlConnection, action: Action): Promise<void> {
  // `id` is derived from the primary key, so it has no column.
  const { id: _id, undone, ...columns } = action;
  await insertRow(connection, 'actions', { ...columns, undone: Number(undone) });
}
