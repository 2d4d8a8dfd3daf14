// The league entity.
import { PLAYERS_PER_TEAM, TEAMS } from './match';
import type { Player } from './player';

const MIN_MEMBERS_TO_PLAY = PLAYERS_PER_TEAM * TEAMS.length;

export interface League {
  id: string;
  name: string;
  createdAt: string;
  /** The current members. An archived player is not one. */
  playerIds: string[];
}

export interface LeagueSummary extends League {
  /** Finished matches, which are the ones that count in the standings. */
  matchCount: number;
}

export function countMissingMembers({ playerIds }: League): number {
  return Math.max(MIN_MEMBERS_TO_PLAY - playerIds.length, 0);
}

/** The members of the league, or every player who is not archived if there is no such league. */
export function listMembers(
  { players, leagues }: { players: Player[]; leagues: League[] },
  leagueId: string | null,
): Player[] {
  const league = leagues.find(({ id }) => id === leagueId);
  return players.filter(({ id, archived }) => (league ? league.playerIds.includes(id) : !archived));
}
