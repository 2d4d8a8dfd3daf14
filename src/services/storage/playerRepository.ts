// The players table.
import type { Player } from '@/domain/player';
import { cleanText, compareNames, getNameKey } from '@/domain/text';

import { insertRow, updateRow, type SqlConnection, type SqlValue } from './database';
import type { StorageContext } from './storageContext';

export interface PlayerRepository {
  /** All players by name, archived ones included. */
  listPlayers(): Promise<Player[]>;
  /** Returns the player's id. A player who already has that name is restored, not duplicated. */
  addPlayer(name: string): Promise<string>;
  renamePlayer(playerId: string, name: string): Promise<void>;
  /** Whether the player is in any match, including an abandoned one or the one in progress. */
  hasMatches(playerId: string): Promise<boolean>;
  /** Archives a player who has matches. Deletes any other, with their memberships and fixtures. */
  removePlayer(playerId: string): Promise<void>;
  restorePlayer(playerId: string): Promise<void>;
}

type PlayerRow = Omit<Player, 'archived'> & { archived: number };

/** `clauses` follows `FROM players`. */
export async function selectPlayers(
  connection: SqlConnection,
  clauses: string,
  params: SqlValue[],
): Promise<Player[]> {
  const rows = await connection.getAllAsync<PlayerRow>(
    `SELECT id, name, archived, createdAt FROM players ${clauses}`,
    params,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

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

async function hasMatches(connection: SqlConnection, playerId: string): Promise<boolean> {
  const rows = await connection.getAllAsync(
    'SELECT 1 FROM matchPlayers WHERE playerId = ? LIMIT 1',
    [playerId],
  );
  return rows.length > 0;
}

export function createPlayerRepository(context: StorageContext): PlayerRepository {
  const { database } = context;
  const updatePlayer = (playerId: string, row: Record<string, SqlValue>): Promise<void> =>
    database.write((connection) => updateRow(connection, 'players', playerId, row));

  return {
    async listPlayers() {
      const players = await database.read((connection) => selectPlayers(connection, '', []));
      return players.sort((a, b) => compareNames(a.name, b.name));
    },

    addPlayer: (name) =>
      database.write((connection) => findOrInsertPlayer(connection, context, name)),

    renamePlayer: (playerId, name) =>
      updatePlayer(playerId, { name: cleanText(name), nameKey: getNameKey(name) }),

    hasMatches: (playerId) => database.read((connection) => hasMatches(connection, playerId)),

    removePlayer: (playerId) =>
      database.write(async (connection) => {
        if (await hasMatches(connection, playerId)) {
          await updateRow(connection, 'players', playerId, { archived: 1 });
        } else {
          await connection.runAsync('DELETE FROM players WHERE id = ?', [playerId]);
        }
      }),

    restorePlayer: (playerId) => updatePlayer(playerId, { archived: 0 }),
  };
}
