// Results of matches played at another table, stored as finished matches without a log.
import { createTeamNames, listLineupPlayers, type SavedLineups } from '@/domain/lineup';
import { findMatchWinner, type Match } from '@/domain/match';
import type { RecordedResult } from '@/domain/recordedResult';

import { updateRow } from './database';
import { insertMatch, insertMatchPlayers, selectMatches } from './matchRows';
import type { StorageContext } from './storageContext';

export interface ResultRepository {
  /** Returns the new match's id. The team names are made from the players' names. */
  recordResult(result: RecordedResult): Promise<string>;
  /** Keeps the league, fixture and notes, and the team names unless the players changed. */
  correctResult(matchId: string, result: RecordedResult): Promise<void>;
}

type ScoreColumns = Pick<
  Match,
  'vacasA' | 'vacasB' | 'vacasToWin' | 'currentGame' | 'winner' | 'startedAt' | 'endedAt'
>;

function createScoreColumns(result: RecordedResult): ScoreColumns {
  const { vacasA, vacasB, vacasToWin, startedAt } = result;
  return {
    vacasA,
    vacasB,
    vacasToWin,
    currentGame: vacasA + vacasB + 1,
    winner: findMatchWinner(result, vacasToWin),
    startedAt,
    endedAt: startedAt,
  };
}

function getLineupKey(lineup: SavedLineups): string {
  return JSON.stringify(listLineupPlayers(lineup).map(({ id }) => id));
}

export function createResultRepository({ database, generateId }: StorageContext): ResultRepository {
  return {
    recordResult: (result) =>
      database.write(async (connection) => {
        const id = generateId();
        await insertMatch(connection, {
          ...result,
          ...createScoreColumns(result),
          ...createTeamNames(result),
          id,
          source: 'recorded',
          status: 'finished',
          stonesA: 0,
          stonesB: 0,
          activeMs: 0,
          location: null,
          notes: '',
          rematchOf: null,
        });
        return id;
      }),

    correctResult: (matchId, result) =>
      database.write(async (connection) => {
        const clauses = "WHERE id = ? AND source = 'recorded'";
        const [match] = await selectMatches(connection, clauses, [matchId]);
        if (!match) throw new Error(`matches has no recorded row with id ${matchId}`);

        const hasSameLineup = getLineupKey(match) === getLineupKey(result);
        await updateRow(connection, 'matches', matchId, {
          ...createScoreColumns(result),
          ...(hasSameLineup ? {} : createTeamNames(result)),
        });
        await connection.runAsync('DELETE FROM matchPlayers WHERE matchId = ?', [matchId]);
        await insertMatchPlayers(connection, { ...result, id: matchId });
      }),
  };
}
