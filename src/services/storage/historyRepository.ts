// Pages of the matches that are over, newest first.
import type { Match } from '@/domain/match';

import type { SqlValue } from './database';
import { selectMatches } from './matchRows';
import type { StorageContext } from './storageContext';

export const HISTORY_PAGE_SIZE = 30;

export interface MatchFilter {
  leagueId?: string;
  playerId?: string;
}

/** The last match of the previous page. */
export type HistoryCursor = Pick<Match, 'startedAt' | 'id'>;

export interface HistoryRepository {
  listMatches(filter: MatchFilter, cursor: HistoryCursor | null): Promise<Match[]>;
}

export function createHistoryRepository({ database }: StorageContext): HistoryRepository {
  return {
    listMatches({ leagueId, playerId }, cursor) {
      const conditions = ["status <> 'in_progress'"];
      const params: SqlValue[] = [];
      if (leagueId) {
        conditions.push('leagueId = ?');
        params.push(leagueId);
      }
      if (playerId) {
        conditions.push('id IN (SELECT matchId FROM matchPlayers WHERE playerId = ?)');
        params.push(playerId);
      }
      if (cursor) {
        conditions.push('(startedAt, id) < (?, ?)');
        params.push(cursor.startedAt, cursor.id);
      }
      const clauses = `WHERE ${conditions.join(' AND ')}
        ORDER BY startedAt DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE}`;
      return database.read((connection) => selectMatches(connection, clauses, params));
    },
  };
}
