// Match states built in memory, for tests of the rules.
import type { Command } from '@/domain/command';
import { INITIAL_SCORE, type Match } from '@/domain/match';
import { applyAction, createMatchState, type MatchState } from '@/domain/scoring';

export const ACTION_TIME = { at: '2027-01-10T20:05:00.000Z', activeMs: 0 };

export function createInitialState(overrides: Partial<Match> = {}): MatchState {
  const match: Match = {
    ...INITIAL_SCORE,
    id: 'match',
    leagueId: null,
    leagueName: null,
    fixtureId: null,
    rematchOf: null,
    teamAName: 'Team A',
    teamBName: 'Team B',
    teamAPlayers: [],
    teamBPlayers: [],
    pointsPerGame: 40,
    vacasToWin: 3,
    source: 'live',
    status: 'in_progress',
    winner: null,
    startedAt: '2027-01-10T20:00:00.000Z',
    endedAt: null,
    activeMs: 0,
    location: null,
    notes: '',
    ...overrides,
  };
  return createMatchState(match, []);
}

/** Commands that do not apply are skipped, as the store skips them. */
export function applyCommands(commands: Command[], initial = createInitialState()): MatchState {
  return commands.reduce(
    (state, command) => applyAction(state, command, ACTION_TIME)?.state ?? state,
    initial,
  );
}

/** The commands that take a new game to `stonesA`–`stonesB`. */
export function createScoreCommands(stonesA: number, stonesB: number): Command[] {
  return [
    { type: 'addStones', team: 'A', stones: stonesA },
    { type: 'addStones', team: 'B', stones: stonesB },
  ];
}
