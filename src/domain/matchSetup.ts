// The inputs of a new match and their validation.
import type { League } from './league';
import {
  PLAYERS_PER_TEAM,
  TEAMS,
  type Match,
  type MatchRules,
  type Team,
  type TeamNames,
} from './match';
import { findNameLengthError, MAX_TEAM_NAME_LENGTH, type NameError } from './names';
import type { Player } from './player';
import { getNameKey } from './text';

/** A chosen player. `id` is null for a typed name, which becomes a player when the match starts. */
export interface PlayerChoice {
  id: string | null;
  name: string;
}

export interface Lineups {
  teamAPlayers: PlayerChoice[];
  teamBPlayers: PlayerChoice[];
}

export interface MatchSetup extends TeamNames, MatchRules, Lineups {
  leagueId: string | null;
  fixtureId: string | null;
  rematchOf: string | null;
}

export type TeamNameErrors = Record<Team, NameError | null>;

export type LineupError = 'duplicatePlayer' | 'unavailablePlayer' | 'notMember' | 'incomplete';

export interface MatchSetupErrors {
  names: TeamNameErrors;
  lineups: Record<Team, LineupError | null>;
}

/** The players and leagues that a setup is checked against. */
export interface Roster {
  players: Player[];
  leagues: League[];
}

export function validateTeamNames({ teamAName, teamBName }: TeamNames): TeamNameErrors {
  const duplicateError = getNameKey(teamAName) === getNameKey(teamBName) ? 'duplicate' : null;
  return {
    A: findNameLengthError(teamAName, MAX_TEAM_NAME_LENGTH),
    B: findNameLengthError(teamBName, MAX_TEAM_NAME_LENGTH) ?? duplicateError,
  };
}

function findLineupError(setup: MatchSetup, team: Team, roster: Roster): LineupError | null {
  const choices = setup[`team${team}Players`];
  const nameKeys = [...setup.teamAPlayers, ...setup.teamBPlayers].map(({ name }) =>
    getNameKey(name),
  );
  const isDuplicate = ({ name }: PlayerChoice): boolean =>
    nameKeys.filter((nameKey) => nameKey === getNameKey(name)).length > 1;
  const isAvailable = ({ id }: PlayerChoice): boolean =>
    id === null || roster.players.some((player) => player.id === id && !player.archived);
  if (choices.some(isDuplicate)) return 'duplicatePlayer';
  if (!choices.every(isAvailable)) return 'unavailablePlayer';

  const league = roster.leagues.find(({ id }) => id === setup.leagueId);
  if (!league) return null;
  if (choices.some(({ id }) => id === null || !league.playerIds.includes(id))) return 'notMember';
  return choices.length < PLAYERS_PER_TEAM ? 'incomplete' : null;
}

export function validateMatchSetup(setup: MatchSetup, roster: Roster): MatchSetupErrors {
  return {
    names: validateTeamNames(setup),
    lineups: { A: findLineupError(setup, 'A', roster), B: findLineupError(setup, 'B', roster) },
  };
}

export function hasSetupErrors({ names, lineups }: MatchSetupErrors): boolean {
  return Boolean(names.A || names.B || lineups.A || lineups.B);
}

/** The same teams, rules and league as `match`. A fixture is played once, so it is not kept. */
export function createRematchSetup(match: Match): MatchSetup {
  return {
    teamAName: match.teamAName,
    teamBName: match.teamBName,
    teamAPlayers: match.teamAPlayers,
    teamBPlayers: match.teamBPlayers,
    pointsPerGame: match.pointsPerGame,
    vacasToWin: match.vacasToWin,
    leagueId: match.leagueId,
    fixtureId: null,
    rematchOf: match.id,
  };
}

/** The team that gets the next player: `preferredTeam` if it has a free slot, else the other. */
export function findTeamWithFreeSlot(lineups: Lineups, preferredTeam: Team): Team | null {
  const hasFreeSlot = (team: Team): boolean =>
    lineups[`team${team}Players`].length < PLAYERS_PER_TEAM;
  return [preferredTeam, ...TEAMS].find(hasFreeSlot) ?? null;
}

/** A match settles its fixture only while its league and both pairs are the fixture's. */
export function resolveFixtureId(setup: MatchSetup, initialSetup: MatchSetup): string | null {
  const getPairKey = (lineups: Lineups, team: Team): string =>
    lineups[`team${team}Players`]
      .map(({ id }) => id)
      .sort()
      .join();
  const hasSamePairs = TEAMS.every(
    (team) => getPairKey(setup, team) === getPairKey(initialSetup, team),
  );
  return hasSamePairs && setup.leagueId === initialSetup.leagueId ? initialSetup.fixtureId : null;
}
