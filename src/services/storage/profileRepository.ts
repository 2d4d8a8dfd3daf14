// A player's statistics, computed by query from that player's finished matches.
import {
  findBestPartner,
  findToughestRival,
  RECENT_FORM_LENGTH,
  type HeadToHead,
  type PlayerProfile,
} from '@/domain/player';
import { calculateStatistics, type ResultTotals } from '@/domain/standings';

import { selectPlayers } from './playerRepository';
import { OWN_RESULT_COLUMNS } from './standingsRepository';
import type { StorageContext } from './storageContext';

export interface ProfileRepository {
  /** With `leagueId`, only that league's matches count. */
  findProfile(playerId: string, leagueId?: string): Promise<PlayerProfile | null>;
}

// CROSS JOIN fixes the join order in SQLite, so the player's rows drive the lookups.
const WITH_RESULTS = `
  WITH results AS (
    SELECT matchId, team, startedAt, ${OWN_RESULT_COLUMNS}
    FROM matchPlayers own CROSS JOIN matches ON matches.id = matchId
    WHERE playerId = ?1 AND status = 'finished' AND (?2 IS NULL OR leagueId = ?2)
  )`;

const SELECT_TOTALS = `${WITH_RESULTS}
  SELECT count(*) AS played, total(won) AS won, total(vacaDiff) AS vacaDiff FROM results`;

const SELECT_RECENT_RESULTS = `${WITH_RESULTS}
  SELECT won FROM results ORDER BY startedAt DESC, matchId DESC LIMIT ${RECENT_FORM_LENGTH}`;

const SELECT_HEAD_TO_HEADS = `${WITH_RESULTS}
  SELECT other.playerId AS id, (SELECT name FROM players WHERE id = other.playerId) AS name,
    other.team = results.team AS isPartner, sum(won) AS won, sum(NOT won) AS lost
  FROM results CROSS JOIN matchPlayers other USING (matchId)
  WHERE other.playerId <> ?1
  GROUP BY other.playerId, isPartner`;

export function createProfileRepository({ database }: StorageContext): ProfileRepository {
  return {
    findProfile: (playerId, leagueId) =>
      database.read(async (connection) => {
        const selectRows = <Row>(sql: string): Promise<Row[]> =>
          connection.getAllAsync<Row>(sql, [playerId, leagueId ?? null]);

        const [player] = await selectPlayers(connection, 'WHERE id = ?', [playerId]);
        const [totals] = await selectRows<ResultTotals>(SELECT_TOTALS);
        if (!player || !totals) return null;
        const recentResults = await selectRows<{ won: number }>(SELECT_RECENT_RESULTS);
        const others = await selectRows<HeadToHead & { isPartner: number }>(SELECT_HEAD_TO_HEADS);
        return {
          ...calculateStatistics(totals),
          player,
          recentForm: recentResults.reverse().map(({ won }) => (won ? 'won' : 'lost')),
          bestPartner: findBestPartner(others.filter(({ isPartner }) => isPartner)),
          toughestRival: findToughestRival(others.filter(({ isPartner }) => !isPartner)),
        };
      }),
  };
}
