// Loads all players and leagues.
import type { UseQueryResult } from '@tanstack/react-query';

import type { Roster } from '@/domain/matchSetup';
import type { Repositories } from '@/services/storage/repositories';

import { useRepositoryQuery } from './useRepositoryQuery';

export async function loadRoster({ players, leagues }: Repositories): Promise<Roster> {
  return { players: await players.listPlayers(), leagues: await leagues.listLeagues() };
}

export function useRoster(): UseQueryResult<Roster> {
  return useRepositoryQuery(['roster'], loadRoster);
}
