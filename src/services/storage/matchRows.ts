// Reads and writes of match rows, shared by the repositories that deal with matches.
import { TEAMS, type Coordinates, type Match, type MatchPlayer, type Team } from '@/domain/match';

import { insertRow, type SqlConnection, type SqlValue } from './database';

type MatchRow = Omit<Match, 'teamAPlayers' | 'teamBPlayers' | 'location'> & {
  [Column in keyof Coordinates]: number | null;
} & { playersJson: string };

const SELECT_MATCHES = `
  SELECT matches.*,
    (SELECT name FROM leagues WHERE id = matches.leagueId) AS leagueName,
    (SELECT json_group_array(json_object('team', team, 'id', id, 'name', name) ORDER BY slot)
     FROM matchPlayers JOIN players ON players.id = playerId
     WHERE matchId = matches.id) AS playersJson
  FROM matches`;

function parseMatchRow({ playersJson, lat, lon, accuracyM, ...columns }: MatchRow): Match {
  const players: (MatchPlayer & { team: Team })[] = JSON.parse(playersJson);
  const getTeamPlayers = (team: Team): MatchPlayer[] =>
    players.filter((player) => player.team === team).map(({ id, name }) => ({ id, name }));
  return {
    ...columns,
    teamAPlayers: getTeamPlayers('A'),
    teamBPlayers: getTeamPlayers('B'),
    location: lat === null || lon === null ? null : { lat, lon, accuracyM },
  };
}

/** Selects matches with their players and league name. `clauses` follows `FROM matches`. */
export async function selectMatches(
  connection: SqlConnection,
  clauses: string,
  params: SqlValue[],
): Promise<Match[]> {
  const rows = await connection.getAllAsync<MatchRow>(`${SELECT_MATCHES} ${clauses}`, params);
  return rows.map(parseMatchRow);
}

export async function insertMatchPlayers(
  connection: SqlConnection,
  match: Pick<Match, 'id' | 'teamAPlayers' | 'teamBPlayers'>,
): Promise<void> {
  for (const team of TEAMS) {
    for (const [slot, { id: playerId }] of match[`team${team}Players`].entries()) {
      await insertRow(connection, 'matchPlayers', { matchId: match.id, team, slot, playerId });
    }
  }
}

export async function insertMatch(
  connection: SqlConnection,
  match: Omit<Match, 'leagueName'>,
): Promise<void> {
  const { teamAPlayers, teamBPlayers, location, ...columns } = match;
  await insertRow(connection, 'matches', { ...columns, ...location });
  await insertMatchPlayers(connection, { id: match.id, teamAPlayers, teamBPlayers });
}
