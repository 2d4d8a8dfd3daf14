// The players table.
import type { Player } from '@/domain/player';
import { cleanText, compareNames, getNameKey } from '@/domain/text';

import { insertRow, updateRow, type SqlConnection } from './database';
import type { StorageContext } from './storageContext';

export interface PlayerRepository {
  /** All players by name, archived ones included. */
  listPlayers(): Promise<Player[]>;
}

type PlayerRow = Omit<Player, 'archived'> & { archived: number };

/** Returns the id of the player called `name`, who is created or restored if need be. */
export async function findOrInsertPlayer(
  connection: SqlConnection,
  { generateId, getTimestamp }: StorageContext,
  name: string,
): Promise<string> {
  const nameKey = getNameKey(name);
  const [existing] = await connection.getAllAsync<{ id: string }>(
    'SELECT id FROM players WHERE nameKey = ?',
    [nameKey],
  );
  if (existing) {
    await updateRow(connection, 'players', existing.id, { archived: 0 });
    return existing.id;
  }
  const id = generateId();
  await insertRow(connection, 'players', {
    id,
    name: cleanText(name),
    nameKey,
    archived: 0,
    createdAt: getTimestamp(),
  });
  return id;
}

export function createPlayerRepository({ database }: StorageContext): PlayerRepository {
  return {
    async listPlayers() {
      const rows = await database.read((connection) =>
        connection.getAllAsync<PlayerRow>('SELECT id, name, archived, createdAt FROM players', []),
      );
      return rows
        .map((row) => ({ ...row, archived: row.archived === 1 }))
        .sort((a, b) => compareNames(a.name, b.name));
    },
  };
}
