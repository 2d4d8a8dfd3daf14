// The leagues and leagueMembers tables.
import type { League, LeagueSummary } from '@/domain/league';
import type { PlayerChoice } from '@/domain/matchSetup';
import { cleanText, compareNames, getNameKey } from '@/domain/text';

import { insertRow, updateRow, type SqlConnection, type SqlValue } from './database';
import { findOrInsertPlayer } from './playerRepository';
import type { StorageContext } from './storageContext';

export interface LeagueInput {
  name: string;
  /** A choice without an id becomes a player in the same transaction. */
  members: PlayerChoice[];
}

export interface LeagueRepository {
  /** All leagues by name. */
  listLeagues(): Promise<League[]>;
  listLeagueSummaries(): Promise<LeagueSummary[]>;
  findLeagueSummary(leagueId: string): Promise<LeagueSummary | null>;
  /** Returns the new league's id. */
  createLeague(input: LeagueInput): Promise<string>;
  /** Archived players keep their membership, which applies again when they are restored. */
  updateLeague(leagueId: string, input: LeagueInput): Promise<void>;
  /** Deletes its fixtures too. Its matches stay, without a league. */
  deleteLeague(leagueId: string): Promise<void>;
}

const LEAGUE_COLUMNS = `id, name, createdAt,
  (SELECT json_group_array(playerId) FROM leagueMembers JOIN players ON players.id = playerId
   WHERE leagueId = leagues.id AND NOT archived) AS playerIdsJson`;

const SELECT_LEAGUES = `SELECT ${LEAGUE_COLUMNS} FROM leagues`;

const SELECT_SUMMARIES = `
  SELECT ${LEAGUE_COLUMNS},
    (SELECT count(*) FROM matches WHERE leagueId = leagues.id AND status = 'finished') AS matchCount
  FROM leagues`;

async function selectLeagues<Result extends League>(
  connection: SqlConnection,
  sql: string,
  params: SqlValue[],
): Promise<Result[]> {
  const rows = await connection.getAllAsync<{ playerIdsJson: string }>(sql, params);
  return rows
    .map(
      ({ playerIdsJson, ...row }) => ({ ...row, playerIds: JSON.parse(playerIdsJson) }) as Result,
    )
    .sort((a, b) => compareNames(a.name, b.name));
}

export async function selectMemberIds(
  connection: SqlConnection,
  leagueId: string,
): Promise<Set<string>> {
  const [league] = await selectLeagues(connection, `${SELECT_LEAGUES} WHERE id = ?`, [leagueId]);
  return new Set(league?.playerIds);
}

export function createLeagueRepository(context: StorageContext): LeagueRepository {
  const { database, generateId, getTimestamp } = context;

  async function insertMembers(
    connection: SqlConnection,
    leagueId: string,
    members: PlayerChoice[],
  ): Promise<void> {
    for (const { id, name } of members) {
      await connection.runAsync(
        'INSERT INTO leagueMembers (leagueId, playerId) VALUES (?, ?) ON CONFLICT DO NOTHING',
        [leagueId, id ?? (await findOrInsertPlayer(connection, context, name))],
      );
    }
  }

  return {
    listLeagues: () => database.read((connection) => selectLeagues(connection, SELECT_LEAGUES, [])),

    listLeagueSummaries: () =>
      database.read((connection) => selectLeagues(connection, SELECT_SUMMARIES, [])),

    findLeagueSummary: (leagueId) =>
      database.read(async (connection) => {
        const sql = `${SELECT_SUMMARIES} WHERE id = ?`;
        const [summary] = await selectLeagues<LeagueSummary>(connection, sql, [leagueId]);
        return summary ?? null;
      }),

    createLeague: ({ name, members }) =>
      database.write(async (connection) => {
        const id = generateId();
        await insertRow(connection, 'leagues', {
          id,
          name: cleanText(name),
          nameKey: getNameKey(name),
          createdAt: getTimestamp(),
        });
        await insertMembers(connection, id, members);
        return id;
      }),

    updateLeague: (leagueId, { name, members }) =>
      database.write(async (connection) => {
        await updateRow(connection, 'leagues', leagueId, {
          name: cleanText(name),
          nameKey: getNameKey(name),
        });
        await connection.runAsync(
          `DELETE FROM leagueMembers
           WHERE leagueId = ? AND NOT (SELECT archived FROM players WHERE id = playerId)`,
          [leagueId],
        );
        await insertMembers(connection, leagueId, members);
      }),

    deleteLeague: (leagueId) =>
      database.write(async (connection) => {
        await connection.runAsync('DELETE FROM leagues WHERE id = ?', [leagueId]);
      }),
  };
}
