// League standings of players and pairs, and their order.
import { sortPlayersByName } from './lineup';
import type { MatchPlayer } from './match';
import { compareNames } from './text';

export type StandingsKind = 'players' | 'pairs';

/** Sums over finished matches. */
export interface ResultTotals {
  played: number;
  won: number;
  vacaDiff: number;
}

export interface ResultStatistics extends ResultTotals {
  lost: number;
  /** An integer from 0 to 100; 0 when `played` is 0. */
  winPct: number;
}

export interface StandingEntry extends ResultTotals {
  /** One player, or the two of a pair. */
  players: MatchPlayer[];
  hasFormerMember: boolean;
}

export interface Standing extends StandingEntry, ResultStatistics {
  /** From 1. Entries with equal `won` and `vacaDiff` share a rank. */
  rank: number;
}

export function calculateStatistics({ played, won, vacaDiff }: ResultTotals): ResultStatistics {
  const winPct = played === 0 ? 0 : Math.round((100 * won) / played);
  return { played, won, lost: played - won, vacaDiff, winPct };
}

function compareTotals(first: ResultTotals, second: ResultTotals): number {
  return second.won - first.won || second.vacaDiff - first.vacaDiff;
}

function compareEntries(first: StandingEntry, second: StandingEntry): number {
  const compareNamesAt = (index: number): number =>
    compareNames(first.players[index]?.name ?? '', second.players[index]?.name ?? '');
  return compareTotals(first, second) || compareNamesAt(0) || compareNamesAt(1);
}

/** Sorts by wins, then vaca difference, then name. The players of a pair are sorted by name. */
export function rankStandings(entries: StandingEntry[]): Standing[] {
  const sortedEntries = entries
    .map((entry) => ({ ...entry, players: sortPlayersByName(entry.players) }))
    .sort(compareEntries);

  const standings: Standing[] = [];
  for (const entry of sortedEntries) {
    const previous = standings.at(-1);
    const isTied = previous !== undefined && compareTotals(previous, entry) === 0;
    const rank = isTied ? previous.rank : standings.length + 1;
    standings.push({ ...entry, ...calculateStatistics(entry), rank });
  }
  return standings;
}

export function isLeader({ rank, won }: Standing): boolean {
  return rank === 1 && won > 0;
}
