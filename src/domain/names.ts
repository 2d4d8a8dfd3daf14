// Validation of the names of players, teams and leagues.
import { cleanText, countCharacters } from './text';

export const MAX_PLAYER_NAME_LENGTH = 30;
export const MAX_TEAM_NAME_LENGTH = 20;
export const MAX_LEAGUE_NAME_LENGTH = 40;

export type NameError = 'required' | 'tooLong' | 'duplicate';

/** Checks the length of `name` once cleaned. Uniqueness is the caller's to check. */
export function findNameLengthError(name: string, maxLength: number): NameError | null {
  const characterCount = countCharacters(cleanText(name));
  if (characterCount === 0) return 'required';
  return characterCount > maxLength ? 'tooLong' : null;
}
