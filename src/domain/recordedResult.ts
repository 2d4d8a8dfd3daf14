// The result of a match played at another table, and its validation.
import { listLineupPlayers, type SavedLineups } from './lineup';
import { PLAYERS_PER_TEAM, TEAMS, type Match, type MatchRules } from './match';

export interface RecordedResult
  extends SavedLineups, MatchRules, Pick<Match, 'leagueId' | 'fixtureId' | 'startedAt'> {
  vacasA: number;
  vacasB: number;
}

/** A result while it is being entered: a team's vacas are null until they are chosen. */
export interface ResultDraft extends Omit<RecordedResult, 'vacasA' | 'vacasB'> {
  vacasA: number | null;
  vacasB: number | null;
}

export type ScoreError = 'missing' | 'draw' | 'impossible';

export function findScoreError({ vacasA, vacasB, vacasToWin }: ResultDraft): ScoreError | null {
  if (vacasA === null || vacasB === null) return 'missing';
  if (vacasA === vacasB) return 'draw';
  return Math.max(vacasA, vacasB) === vacasToWin ? null : 'impossible';
}

/** Two players a team, all four distinct. */
export function isLineupComplete(lineup: SavedLineups): boolean {
  const playerIds = listLineupPlayers(lineup).map(({ id }) => id);
  return (
    TEAMS.every((team) => lineup[`team${team}Players`].length === PLAYERS_PER_TEAM) &&
    new Set(playerIds).size === playerIds.length
  );
}

export function isValidResult(draft: ResultDraft): draft is RecordedResult {
  return isLineupComplete(draft) && findScoreError(draft) === null;
}

/** `day` at the time of day of `now`, so that a day's results keep their order; at most `now`. */
export function createResultTimestamp(day: Date, now: Date): string {
  const date = new Date(now);
  date.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  return (date < now ? date : now).toISOString();
}
