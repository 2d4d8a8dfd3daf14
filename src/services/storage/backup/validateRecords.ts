// Checks what the schema's constraints cannot: dates, sizes, names, settings and logs.
import { BackupFileError, MAX_ACTIONS_PER_MATCH, type ImportProgress } from '@/domain/backup';
import { DERIVED_ACTION_KEYS, isLogConsistent, type LogEntry } from '@/domain/logValidation';
import { MAX_NOTES_LENGTH, PLAYERS_PER_TEAM, TEAMS } from '@/domain/match';
import {
  findNameLengthError,
  MAX_LEAGUE_NAME_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
} from '@/domain/names';
import { getNameKey } from '@/domain/text';

import type { SqlConnection } from '../database';
import { selectMatches } from '../matchRows';
import { parseSettings } from '../settingsRepository';
import { countRows, selectValues } from './tableCopy';

const MATCHES_PER_BATCH = 25;
const MAX_SHORT_TEXT_BYTES = 200;
const MAX_LONG_TEXT_BYTES = 4 * MAX_NOTES_LENGTH;

const isInvalidTime = (column: string): string =>
  `${column} IS NOT strftime('%Y-%m-%dT%H:%M:%fZ', ${column}, '+0 days')`;

/** By bytes, because the schema's `length()` stops at a NUL character. */
const isInvalidText = (column: string): string =>
  `octet_length(${column}) NOT BETWEEN 1 AND ${MAX_SHORT_TEXT_BYTES}`;

const isUnsafeNumber = (column: string): string => `abs(${column}) > ${Number.MAX_SAFE_INTEGER}`;

const INVALID_NAMED_RECORD = [
  isInvalidText('id'),
  isInvalidText('name'),
  isInvalidTime('createdAt'),
];

const INVALID_ROW_CONDITIONS: Record<string, string[]> = {
  settings: [`octet_length(json) > ${MAX_LONG_TEXT_BYTES}`],
  players: INVALID_NAMED_RECORD,
  leagues: INVALID_NAMED_RECORD,
  fixtures: [
    isInvalidText('id'),
    ...['round', 'position'].map(isUnsafeNumber),
    'playerA1Id IN (playerA2Id, playerB1Id, playerB2Id)',
    'playerA2Id IN (playerB1Id, playerB2Id)',
    'playerB1Id = playerB2Id',
  ],
  matches: [
    ...['id', 'teamAName', 'teamBName'].map(isInvalidText),
    ...['startedAt', 'endedAt'].map(isInvalidTime),
    ...['activeMs', 'accuracyM'].map(isUnsafeNumber),
    `octet_length(notes) > ${MAX_LONG_TEXT_BYTES}`,
    `leagueId IS NOT NULL AND ${TEAMS.length * PLAYERS_PER_TEAM} <>
      (SELECT count(*) FROM matchPlayers WHERE matchId = matches.id)`,
  ],
  actions: [
    isInvalidTime('at'),
    ...['activeMs', 'delta', 'stake'].map(isUnsafeNumber),
    `seq > ${MAX_ACTIONS_PER_MATCH}`,
  ],
};

const LOG_ENTRY_FIELDS = ['kind', 'team', 'delta', ...DERIVED_ACTION_KEYS].map(
  (column) => `'${column}', ${column}`,
);

/** One JSON text for each match: a row for each action is several times slower to read. */
const SELECT_LOGS = `
  SELECT (
    SELECT json_group_array(
      json_object(${LOG_ENTRY_FIELDS.join()}, 'undone', json(iif(undone, 'true', 'false')))
      ORDER BY seq)
    FROM actions WHERE matchId = matches.id)
  FROM matches`;

async function validateNames(
  connection: SqlConnection,
  table: string,
  maxLength: number,
): Promise<void> {
  const names = await selectValues<string>(connection, `SELECT name FROM ${table}`);
  const hasDuplicate = new Set(names.map(getNameKey)).size < names.length;
  if (hasDuplicate || names.some((name) => findNameLengthError(name, maxLength))) {
    throw new BackupFileError('damaged', `${table} has a blank, long or duplicate name`);
  }
}

async function validateLogs(
  connection: SqlConnection,
  onProgress: (progress: ImportProgress) => void,
): Promise<void> {
  const totalCount = await countRows(connection, 'matches');
  const clauses = `WHERE id > ? ORDER BY id LIMIT ${MATCHES_PER_BATCH}`;
  let lastId = '';
  for (let completedCount = 0; completedCount < totalCount; completedCount += MATCHES_PER_BATCH) {
    onProgress({ completedCount, totalCount });
    const matches = await selectMatches(connection, clauses, [lastId]);
    const logs = await selectValues<string>(connection, `${SELECT_LOGS} ${clauses}`, [lastId]);
    for (const [index, match] of matches.entries()) {
      const entries: LogEntry[] = JSON.parse(logs[index] ?? '[]');
      if (!isLogConsistent(match, entries)) {
        throw new BackupFileError('damaged', `the log of match ${match.id} breaks the rules`);
      }
      lastId = match.id;
    }
  }
}

/** Rejects at the first invalid record of the staged database. */
export async function validateRecords(
  connection: SqlConnection,
  onProgress: (progress: ImportProgress) => void,
): Promise<void> {
  for (const [table, conditions] of Object.entries(INVALID_ROW_CONDITIONS)) {
    const rowCount = await countRows(connection, `${table} WHERE ${conditions.join(' OR ')}`);
    if (rowCount > 0) throw new BackupFileError('damaged', `${table} has ${rowCount} invalid rows`);
  }
  await validateNames(connection, 'players', MAX_PLAYER_NAME_LENGTH);
  await validateNames(connection, 'leagues', MAX_LEAGUE_NAME_LENGTH);
  for (const json of await selectValues<string>(connection, 'SELECT json FROM settings')) {
    parseSettings(json);
  }
  await validateLogs(connection, onProgress);
}
