// The player entity and a player's profile.
import type { MatchPlayer } from './match';
import type { ResultStatistics } from './standings';
import { compareNames } from './text';

export const RECENT_FORM_LENGTH = 5;

export interface Player {
  id: string;
  name: string;
  archived: boolean;
  createdAt: string;
}

/** A player's results with one partner or against one rival, from the player's side. */
export interface HeadToHead extends MatchPlayer {
  won: number;
  lost: number;
}

export interface PlayerProfile extends ResultStatistics {
  player: Player;
  /** The outcomes of the latest finished matches, oldest first. */
  recentForm: ('won' | 'lost')[];
  bestPartner: HeadToHead | null;
  toughestRival: HeadToHead | null;
}

/** The partner with the most wins, then the fewest losses. Null without a win. */
export function findBestPartner(partners: HeadToHead[]): HeadToHead | null {
  const [bestPartner = null] = partners
    .filter(({ won }) => won > 0)
    .sort((a, b) => b.won - a.won || a.lost - b.lost || compareNames(a.name, b.name));
  return bestPartner;
}

/** The rival with the most losses against, then the fewest wins. Null without a loss. */
export function findToughestRival(rivals: HeadToHead[]): HeadToHead | null {
  const [toughestRival = null] = rivals
    .filter(({ lost }) => lost > 0)
    .sort((a, b) => b.lost - a.lost || a.won - b.won || compareNames(a.name, b.name));
  return toughestRival;
}
