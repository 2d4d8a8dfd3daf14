// The entries of a match's action log.
import type { Team } from './match';

/** In the order of play and of the count. `juego` also stands for punto. */
export const LANCES = ['grande', 'chica', 'pares', 'juego'] as const;
export type Lance = (typeof LANCES)[number];

/**
 * - `points`, `lance`: `delta` stones to `team`, without or with a lance.
 * - `ordago`: the game to `team`.
 * - `bet`: sets the pending bet on `lance` to `stake`; a stake of 0 clears it.
 * - `skip`: the count passes `lance` without paying it.
 * - `mano`: moves the mano marker to `manoSeat`; null removes it.
 * - `undo`: records that the latest effective action was undone.
 */
export type ActionKind = 'points' | 'lance' | 'ordago' | 'bet' | 'skip' | 'mano' | 'undo';

/** Why a `lance` action pays. `count` and `punto` are steps of the count. */
export type PaymentReason = 'award' | 'bet_refused' | 'raise_refused' | 'count' | 'punto';

/** What happened, apart from when and from the score that resulted. */
export interface ActionEvent {
  kind: ActionKind;
  team: Team | null;
  lance: Lance | null;
  reason: PaymentReason | null;
  /** The stones asked for. The score stops at the target, so it may rise by less. */
  delta: number;
  stake: number | null;
  manoSeat: number | null;
}

export interface Action extends ActionEvent {
  id: string;
  matchId: string;
  seq: number;
  at: string;
  /** The match timer when the action was taken. */
  activeMs: number;
  game: number;
  /** For an action that ends a game these are the closing stones, not the reset 0–0. */
  scoreAAfter: number;
  scoreBAfter: number;
  vacasAAfter: number;
  vacasBAfter: number;
  undone: boolean;
}

export function createActionId(matchId: string, seq: number): string {
  return `${matchId}:${seq}`;
}

/** Whether the action still counts: it is neither undone nor the record of an undo. */
export function isEffective(action: Action): boolean {
  return !action.undone && action.kind !== 'undo';
}

export function findLastEffectiveAction(actions: Action[]): Action | undefined {
  return actions.findLast(isEffective);
}

export function isCountStep({ kind, reason }: ActionEvent): boolean {
  return kind === 'skip' || reason === 'count' || reason === 'punto';
}

/** Returns the team that won a game with `action`, or null if the game went on. */
export function findGameWinner(action: Action, pointsPerGame: number): Team | null {
  const hasReachedTarget = Math.max(action.scoreAAfter, action.scoreBAfter) === pointsPerGame;
  return action.kind === 'ordago' || hasReachedTarget ? action.team : null;
}
