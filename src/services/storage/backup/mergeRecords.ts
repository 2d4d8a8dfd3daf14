// Adds the records of the attached `backup` database that `main` lacks. No row of `main` changes.
import type { ImportProgress, ImportSummary } from '@/domain/backup';
import { mapNamedRecords, type NamedRecord } from '@/domain/namedRecordMapping';
import { MAX_LEAGUE_NAME_LENGTH, MAX_PLAYER_NAME_LENGTH } from '@/domain/names';
import { getNameKey } from '@/domain/text';

import type { SqlConnection } from '../database';
import { copyRows, countRows } from './tableCopy';

const MATCHES_PER_BATCH = 100;

const CREATE_WORK_TABLES = `
  CREATE TEMP TABLE idMappings (
    tableName TEXT, fileId TEXT, phoneId TEXT, PRIMARY KEY (tableName, fileId));
  CREATE TEMP TABLE newNames (id TEXT PRIMARY KEY, name TEXT, nameKey TEXT);
  CREATE TEMP TABLE newMatches (position INTEGER PRIMARY KEY, id TEXT UNIQUE)`;

const DROP_WORK_TABLES =
  'DROP TABLE temp.idMappings; DROP TABLE temp.newNames; DROP TABLE temp.newMatches';

const IS_NEW_MATCH = 'IN (SELECT id FROM temp.newMatches)';

/** An expression for the phone's id of the player or league that `source.<column>` refers to. */
function mapId(table: 'players' | 'leagues', column: string): string {
  return `(SELECT phoneId FROM temp.idMappings
    WHERE tableName = '${table}' AND fileId = source.${column})`;
}

const LEAGUE_ID = mapId('leagues', 'leagueId');
const PLAYER_ID = mapId('players', 'playerId');

async function mergeNamedRecords(
  connection: SqlConnection,
  table: 'players' | 'leagues',
  maxNameLength: number,
): Promise<{ addedCount: number; numberedNames: string[] }> {
  const selectRecords = (schema: string): Promise<NamedRecord[]> =>
    connection.getAllAsync(`SELECT id, name FROM ${schema}.${table} ORDER BY id`, []);
  const { phoneIds, additions, numberedNames } = mapNamedRecords(
    await selectRecords('backup'),
    await selectRecords('main'),
    maxNameLength,
  );
  await connection.runAsync(
    'INSERT INTO temp.idMappings SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
    [table, JSON.stringify([...phoneIds])],
  );
  await connection.execAsync('DELETE FROM temp.newNames');
  await connection.runAsync(
    'INSERT INTO temp.newNames SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [JSON.stringify(additions.map(({ id, name }) => [id, name, getNameKey(name)]))],
  );
  const addedCount = await copyRows(connection, table, {
    expressions: {
      name: '(SELECT name FROM temp.newNames WHERE id = source.id)',
      nameKey: '(SELECT nameKey FROM temp.newNames WHERE id = source.id)',
    },
    condition: 'source.id IN (SELECT id FROM temp.newNames)',
  });
  return { addedCount, numberedNames };
}

function mergeMemberships(connection: SqlConnection): Promise<number> {
  return copyRows(connection, 'leagueMembers', {
    expressions: { leagueId: LEAGUE_ID, playerId: PLAYER_ID },
    condition: `(${LEAGUE_ID}, ${PLAYER_ID}) NOT IN (SELECT leagueId, playerId FROM main.leagueMembers)`,
  });
}

/** A schedule is added whole or not at all: two mixed round robins are not a round robin. */
async function mergeFixtures(
  connection: SqlConnection,
): Promise<Pick<ImportSummary, 'fixtureCount' | 'keptScheduleCount'>> {
  const playerColumns = ['playerA1Id', 'playerA2Id', 'playerB1Id', 'playerB2Id'];
  const fixtureCount = await copyRows(connection, 'fixtures', {
    expressions: {
      leagueId: LEAGUE_ID,
      ...Object.fromEntries(playerColumns.map((column) => [column, mapId('players', column)])),
    },
    condition: `${LEAGUE_ID} NOT IN (SELECT leagueId FROM main.fixtures)
      AND source.leagueId NOT IN (
        SELECT leagueId FROM backup.fixtures WHERE id IN (SELECT id FROM main.fixtures))`,
  });
  const keptScheduleCount = await countRows(
    connection,
    `(SELECT DISTINCT leagueId FROM backup.fixtures WHERE id NOT IN (SELECT id FROM main.fixtures))`,
  );
  return { fixtureCount, keptScheduleCount };
}

type MatchSummary = Pick<
  ImportSummary,
  'matchCount' | 'existingMatchCount' | 'unlinkedMatchCount' | 'matchInProgress'
>;

async function mergeMatches(connection: SqlConnection): Promise<MatchSummary> {
  const isMissing = 'id NOT IN (SELECT id FROM main.matches)';
  const isInProgress = "status = 'in_progress'";
  const existingMatchCount = await countRows(connection, `backup.matches WHERE NOT (${isMissing})`);
  const phoneLiveCount = await countRows(connection, `main.matches WHERE ${isInProgress}`);
  const fileLiveCount = await countRows(
    connection,
    `backup.matches WHERE ${isInProgress} AND ${isMissing}`,
  );
  await connection.execAsync(`
    INSERT INTO temp.newMatches (id) SELECT id FROM backup.matches
    WHERE ${isMissing} AND NOT (${isInProgress} AND ${phoneLiveCount} > 0) ORDER BY id`);

  const matchCount = await copyRows(connection, 'matches', {
    expressions: {
      leagueId: LEAGUE_ID,
      fixtureId: `(SELECT id FROM main.fixtures
        WHERE id = source.fixtureId AND leagueId = ${LEAGUE_ID}
          AND NOT EXISTS (SELECT 1 FROM main.matches WHERE fixtureId = source.fixtureId))`,
      rematchOf: `CASE WHEN source.rematchOf ${IS_NEW_MATCH}
        OR source.rematchOf IN (SELECT id FROM main.matches) THEN source.rematchOf END`,
    },
    condition: `source.id ${IS_NEW_MATCH}`,
  });
  await copyRows(connection, 'matchPlayers', {
    expressions: { playerId: PLAYER_ID },
    condition: `source.matchId ${IS_NEW_MATCH}`,
  });
  const unlinkedMatchCount = await countRows(
    connection,
    `backup.matches AS source JOIN main.matches AS added USING (id)
     WHERE id ${IS_NEW_MATCH} AND source.fixtureId IS NOT added.fixtureId`,
  );
  const outcome = phoneLiveCount === 0 ? 'resumed' : 'leftOut';
  return {
    matchCount,
    existingMatchCount,
    unlinkedMatchCount,
    matchInProgress: fileLiveCount === 0 ? null : outcome,
  };
}

/** Merges everything but the logs, which do not affect the summary. Call it in a transaction. */
export async function mergeRecords(connection: SqlConnection): Promise<ImportSummary> {
  await connection.execAsync(CREATE_WORK_TABLES);
  const players = await mergeNamedRecords(connection, 'players', MAX_PLAYER_NAME_LENGTH);
  const leagues = await mergeNamedRecords(connection, 'leagues', MAX_LEAGUE_NAME_LENGTH);
  const settingsCount = await copyRows(connection, 'settings', {
    condition: 'NOT EXISTS (SELECT 1 FROM main.settings)',
  });
  return {
    playerCount: players.addedCount,
    leagueCount: leagues.addedCount,
    numberedNames: [...players.numberedNames, ...leagues.numberedNames],
    restoresSettings: settingsCount > 0,
    membershipCount: await mergeMemberships(connection),
    ...(await mergeFixtures(connection)),
    ...(await mergeMatches(connection)),
  };
}

/** Completes `mergeRecords`, in the same transaction, with the logs of the matches it added. */
export async function mergeLogs(
  connection: SqlConnection,
  onProgress: (progress: ImportProgress) => void,
): Promise<void> {
  const totalCount = await countRows(connection, 'temp.newMatches');
  for (let completedCount = 0; completedCount < totalCount; completedCount += MATCHES_PER_BATCH) {
    onProgress({ completedCount, totalCount });
    await copyRows(connection, 'actions', {
      condition: `source.matchId IN (SELECT id FROM temp.newMatches
        WHERE position > ${completedCount} ORDER BY position LIMIT ${MATCHES_PER_BATCH})`,
    });
  }
  await connection.execAsync(DROP_WORK_TABLES);
}
