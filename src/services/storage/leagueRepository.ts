// The leagues and leagueMembers tables.
import type { League } from '@/domain/league';
import { compareNames } from '@/domain/text';

import type { StorageContext } from './storageContext';

export interface LeagueRepository {
  /** All leagues by name. */
  listLeagues(): Promise<League[]>;
}

type LeagueRow = Omit<League, 'playerIds'> & { playerIdsJson: string };

const SELECT_LEAGUES = `
  SELECT id, name, createdAt,
    (SELECT json_group_array(playerId) FROM leagueMembers JOIN players ON players.id = playerId
     WHERE leagueId = leagues.id AND NOT archived) AS playerIdsJson
  FROM leagues`;

export function createLeagueRepository({ database }: StorageContext): LeagueRepository {
  return {
    async listLeagues() {
      const rows = await database.read((connection) =>
        connection.getAllAsync<LeagueRow>(SELECT_LEAGUES, []),
      );
      return rows
        .map(({ playerIdsJson, ...row }) => ({ ...row, playerIds: JSON.parse(playerIdsJson) }))
        .sort((a, b) => compareNames(a.name, b.name));
    },
  };
}
