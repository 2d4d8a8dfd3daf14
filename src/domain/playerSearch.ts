// What the player picker offers for a typed text.
import type { Lineups, PlayerChoice } from './matchSetup';
import { findNameLengthError, MAX_PLAYER_NAME_LENGTH } from './names';
import type { Player } from './player';
import { cleanText, filterByName, getNameKey, normalizeSearchText } from './text';

export interface PlayerSearch {
  /** The players who can still be picked and whose name contains the text. */
  candidates: Player[];
  /** The text as a player to create, if it is a valid name that no active player has. */
  newPlayer: PlayerChoice | null;
  /** What the keyboard's return key picks. */
  defaultChoice: PlayerChoice | null;
  error: 'alreadyPlaying' | 'tooLong' | null;
}

/** With `memberIds`, only those players are offered and no new one can be typed. */
export function searchPlayers(
  query: string,
  players: Player[],
  lineups: Lineups,
  memberIds: string[] | null,
): PlayerSearch {
  const name = cleanText(query);
  const queryKey = getNameKey(name);
  const chosenKeys = [...lineups.teamAPlayers, ...lineups.teamBPlayers].map((player) =>
    getNameKey(player.name),
  );
  const candidates = filterByName(players, name).filter(
    (player) =>
      !player.archived &&
      !chosenKeys.includes(getNameKey(player.name)) &&
      (memberIds === null || memberIds.includes(player.id)),
  );
  const noChoice = { candidates, newPlayer: null, defaultChoice: null };
  if (chosenKeys.includes(queryKey)) return { ...noChoice, error: 'alreadyPlaying' };
  const lengthError = findNameLengthError(name, MAX_PLAYER_NAME_LENGTH);
  if (lengthError) return { ...noChoice, error: lengthError === 'tooLong' ? 'tooLong' : null };

  const sameName = candidates.find((player) => getNameKey(player.name) === queryKey);
  const sameLetters = candidates.find(
    (player) => normalizeSearchText(player.name) === normalizeSearchText(name),
  );
  const newPlayer = sameName || memberIds ? null : { id: null, name };
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  const defaultChoice = sameName ?? sameLetters ?? newPlayer ?? onlyCandidate ?? null;
  return { candidates, newPlayer, defaultChoice, error: null };
}
