// The fixtures table.
import { getFixtureStatus, type Fixture } from '@/domain/fixture';
import { sortPlayersByName } from '@/domain/lineup';
import { createRoundRobin, type LegCount, type Pair } from '@/domain/roundRobin';

import type { SqlConnection } from './database';
import { selectMemberIds } from './leagueRepository';
import type { StorageContext } from './storageContext';

export interface FixtureRepository {
  /** In the order of the schedule. */
  listFixtures(leagueId: string): Promise<Fixture[]>;
  /** Replaces the league's fixtures. Their matches are unlinked, never deleted. */
  generateFixtures(
    leagueId: string,
    playerIdPairs: Pair<string>[],
    legCount: LegCount,
  ): Promise<void>;
  clearFixtures(leagueId: string): Promise<void>;
}

interface FixtureRow extends Pick<Fixture, 'id' | 'leagueId' | 'round'> {
  teamAJson: string;
  teamBJson: string;
  matchJson: string | null;
}

const SELECT_PLAYERS_JSON = `
  SELECT json_group_array(json_object('id', id, 'name', name)) FROM players`;

const SELECT_FIXTURES = `
  SELECT id, leagueId, round,
    (${SELECT_PLAYERS_JSON} WHERE id IN (playerA1Id, playerA2Id)) AS teamAJson,
    (${SELECT_PLAYERS_JSON} WHERE id IN (playerB1Id, playerB2Id)) AS teamBJson,
    (SELECT json_object('id', id, 'vacasA', vacasA, 'vacasB', vacasB, 'winner', winner)
     FROM matches WHERE fixtureId = fixtures.id) AS matchJson
  FROM fixtures WHERE leagueId = ? ORDER BY round, position`;

/** One statement for the whole schedule, which has up to 992 rows. */
const INSERT_FIXTURES = `
  INSERT INTO fixtures
    (id, leagueId, round, position, playerA1Id, playerA2Id, playerB1Id, playerB2Id)
  SELECT value ->> 'id', ?, value ->> 'round', key,
    value ->> '$.teamA[0]', value ->> '$.teamA[1]', value ->> '$.teamB[0]', value ->> '$.teamB[1]'
  FROM json_each(?)`;

async function deleteFixtures(connection: SqlConnection, leagueId: string): Promise<void> {
  await connection.runAsync('DELETE FROM fixtures WHERE leagueId = ?', [leagueId]);
}

export function createFixtureRepository({
  database,
  generateId,
}: StorageContext): FixtureRepository {
  return {
    listFixtures: (leagueId) =>
      database.read(async (connection) => {
        const memberIds = await selectMemberIds(connection, leagueId);
        const rows = await connection.getAllAsync<FixtureRow>(SELECT_FIXTURES, [leagueId]);
        return rows.map(({ teamAJson, teamBJson, matchJson, ...columns }) => {
          const fixture = {
            ...columns,
            teamAPlayers: sortPlayersByName(JSON.parse(teamAJson)),
            teamBPlayers: sortPlayersByName(JSON.parse(teamBJson)),
            match: matchJson === null ? null : JSON.parse(matchJson),
          };
          return { ...fixture, status: getFixtureStatus(fixture, memberIds) };
        });
      }),

    generateFixtures: (leagueId, playerIdPairs, legCount) =>
      database.write(async (connection) => {
        const pairings = createRoundRobin(playerIdPairs, legCount);
        const rows = pairings.map((pairing) => ({ ...pairing, id: generateId() }));
        await deleteFixtures(connection, leagueId);
        await connection.runAsync(INSERT_FIXTURES, [leagueId, JSON.stringify(rows)]);
      }),

    clearFixtures: (leagueId) =>
      database.write((connection) => deleteFixtures(connection, leagueId)),
  };
}
