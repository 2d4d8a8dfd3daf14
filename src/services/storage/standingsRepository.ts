// League standings, computed by query from the league's finished matches and never stored.
import type { MatchPlayer } from '@/domain/match';
import {
  rankStandings,
  type ResultTotals,
  type Standing,
  type StandingsKind,
} from '@/domain/standings';

import { selectMemberIds } from './leagueRepository';
import type { StorageContext } from './storageContext';

export interface StandingsRepository {
  /** Members, and the pairs of the fixtures, are listed with zeros until they have a result. */
  listStandings(leagueId: string, kind: StandingsKind): Promise<Standing[]>;
}

/** The result of a row of `matches` for the `matchPlayers` row with the alias `own`. */
export const OWN_RESULT_COLUMNS = `own.team = winner AS won,
  iif(own.team = 'A', vacasA - vacasB, vacasB - vacasA) AS vacaDiff`;

// CROSS JOIN fixes the join order in SQLite, so the league's matches drive the lookups.
const FROM_MATCHES = 'FROM matches CROSS JOIN matchPlayers own ON own.matchId = matches.id';
const WHERE_FINISHED = "WHERE leagueId = ?1 AND status = 'finished'";

/** One row for each result of an entrant, and one of zeros for each entrant that is registered. */
const SELECT_ENTRIES: Record<StandingsKind, string> = {
  players: `
    SELECT own.playerId AS firstId, NULL AS secondId, 1 AS played, ${OWN_RESULT_COLUMNS}
    ${FROM_MATCHES} ${WHERE_FINISHED}
    UNION ALL
    SELECT playerId, NULL, 0, 0, 0 FROM leagueMembers WHERE leagueId = ?1`,
  pairs: `
    SELECT own.playerId AS firstId, partner.playerId AS secondId, 1 AS played, ${OWN_RESULT_COLUMNS}
    ${FROM_MATCHES} CROSS JOIN matchPlayers partner ON partner.matchId = own.matchId
      AND partner.team = own.team AND partner.playerId > own.playerId
    ${WHERE_FINISHED}
    UNION ALL
    SELECT min(playerA1Id, playerA2Id), max(playerA1Id, playerA2Id), 0, 0, 0
    FROM fixtures WHERE leagueId = ?1
    UNION ALL
    SELECT min(playerB1Id, playerB2Id), max(playerB1Id, playerB2Id), 0, 0, 0
    FROM fixtures WHERE leagueId = ?1 AND playerB1Id IS NOT NULL`,
};

export function createStandingsRepository({ database }: StorageContext): StandingsRepository {
  return {
    listStandings: (leagueId, kind) =>
      database.read(async (connection) => {
        const memberIds = await selectMemberIds(connection, leagueId);
        const rows = await connection.getAllAsync<ResultTotals & { playersJson: string }>(
          `SELECT sum(played) AS played, sum(won) AS won, sum(vacaDiff) AS vacaDiff,
             (SELECT json_group_array(json_object('id', id, 'name', name))
              FROM players WHERE id IN (firstId, secondId)) AS playersJson
           FROM (${SELECT_ENTRIES[kind]}) AS entries
           GROUP BY firstId, secondId`,
          [leagueId],
        );
        const entries = rows.map(({ playersJson, ...totals }) => {
          const players: MatchPlayer[] = JSON.parse(playersJson);
          const hasFormerMember = players.some(({ id }) => !memberIds.has(id));
          return { ...totals, players, hasFormerMember };
        });
        return rankStandings(entries.filter((entry) => entry.played > 0 || !entry.hasFormerMember));
      }),
  };
}
