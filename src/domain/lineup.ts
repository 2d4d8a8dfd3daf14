// The four players of a league match, and the team names made from theirs.
import type { Match, MatchPlayer, TeamNames } from './match';
import { MAX_TEAM_NAME_LENGTH } from './names';
import { compareNames, countCharacters, getNameKey } from './text';

export type SavedLineups = Pick<Match, 'teamAPlayers' | 'teamBPlayers'>;

const NAME_SEPARATOR = ' & ';
const MAX_SHORT_NAME_LENGTH = Math.floor((MAX_TEAM_NAME_LENGTH - NAME_SEPARATOR.length) / 2);

export function listLineupPlayers({ teamAPlayers, teamBPlayers }: SavedLineups): MatchPlayer[] {
  return [...teamAPlayers, ...teamBPlayers];
}

export function sortPlayersByName(players: MatchPlayer[]): MatchPlayer[] {
  return [...players].sort((a, b) => compareNames(a.name, b.name));
}

/** "Ane & Luis" */
export function joinPlayerNames(players: MatchPlayer[]): string {
  return players.map(({ name }) => name).join(NAME_SEPARATOR);
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** The full names if they fit, else their first words, else those words truncated. */
function createTeamName(players: MatchPlayer[]): string {
  const fullNames = players.map(({ name }) => name);
  const firstWords = fullNames.map((name) => name.replace(/ .*/, ''));
  return (
    [fullNames, firstWords]
      .map((names) => names.join(NAME_SEPARATOR))
      .find((teamName) => countCharacters(teamName) <= MAX_TEAM_NAME_LENGTH) ??
    firstWords.map((word) => truncateText(word, MAX_SHORT_NAME_LENGTH)).join(NAME_SEPARATOR)
  );
}

/** "Ane & Luis" and "Marta & Jon": always distinct and within `MAX_TEAM_NAME_LENGTH`. */
export function createTeamNames({ teamAPlayers, teamBPlayers }: SavedLineups): TeamNames {
  const teamAName = createTeamName(teamAPlayers);
  const teamBName = createTeamName(teamBPlayers);
  if (getNameKey(teamAName) !== getNameKey(teamBName)) return { teamAName, teamBName };
  const sharedName = truncateText(teamAName, MAX_TEAM_NAME_LENGTH - ' A'.length);
  return { teamAName: `${sharedName} A`, teamBName: `${sharedName} B` };
}
