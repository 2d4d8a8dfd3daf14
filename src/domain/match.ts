// The match entity and its limits.
export const TEAMS = ['A', 'B'] as const;
export type Team = (typeof TEAMS)[number];

export const PLAYERS_PER_TEAM = 2;
export const STANDARD_POINTS_PER_GAME = [30, 40] as const;
export const POINTS_PER_GAME_OPTIONS = [20, 25, 30, 35, 40, 45, 50, 55, 60] as const;
export const MAX_VACAS_TO_WIN = 9;
export const VACAS_TO_WIN_OPTIONS = Array.from({ length: MAX_VACAS_TO_WIN }, (_, i) => i + 1);
export const MAX_NOTES_LENGTH = 2000;

export interface TeamNames {
  teamAName: string;
  teamBName: string;
}

/** A player as a match shows them. `name` is the player's current name. */
export interface MatchPlayer {
  id: string;
  name: string;
}

export interface MatchRules {
  pointsPerGame: number;
  vacasToWin: number;
}

export interface Score {
  stonesA: number;
  stonesB: number;
  vacasA: number;
  vacasB: number;
  currentGame: number;
}

export interface Coordinates {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

export interface Match extends TeamNames, MatchRules, Score {
  id: string;
  leagueId: string | null;
  leagueName: string | null;
  fixtureId: string | null;
  teamAPlayers: MatchPlayer[];
  teamBPlayers: MatchPlayer[];
  /** A `recorded` match was played elsewhere: it has vacas and a date, but no log or duration. */
  source: 'live' | 'recorded';
  status: 'in_progress' | 'finished' | 'abandoned';
  winner: Team | null;
  startedAt: string;
  endedAt: string | null;
  /** Time spent with the Scoreboard in the foreground. */
  activeMs: number;
  location: Coordinates | null;
  notes: string;
  rematchOf: string | null;
}

export const INITIAL_SCORE: Score = {
  stonesA: 0,
  stonesB: 0,
  vacasA: 0,
  vacasB: 0,
  currentGame: 1,
};

export interface TeamSummary {
  name: string;
  players: MatchPlayer[];
  stones: number;
  vacas: number;
}

export function getTeamSummary(match: Match, team: Team): TeamSummary {
  return {
    name: match[`team${team}Name`],
    players: match[`team${team}Players`],
    stones: match[`stones${team}`],
    vacas: match[`vacas${team}`],
  };
}

export function findMatchWinner(
  score: Pick<Score, 'vacasA' | 'vacasB'>,
  vacasToWin: number,
): Team | null {
  return TEAMS.find((team) => score[`vacas${team}`] === vacasToWin) ?? null;
}

/** `now`, unless the clock was set back to before the start. ISO strings sort by time. */
export function getEndTime(match: Match, now: string): string {
  return now < match.startedAt ? match.startedAt : now;
}
