// What each lance pays at the count, and the limits of a bet.
import type { Lance } from './action';
import type { LanceState } from './hand';
import { TEAMS, type Team } from './match';

export const ENVIDO_STAKE = 2;
export const REFUSED_BET_STONES = 1;

/** 40, or the target where that is higher: a larger stake could not change any result. */
export function getMaxStake(pointsPerGame: number): number {
  return Math.max(40, pointsPerGame);
}

/** What the winning team holds, with the stones that both partners' cards are worth together. */
const HOLDING_VALUES = {
  bestHand: 0,
  pareja: 1,
  medias: 2,
  duples: 3,
  duplesAndPareja: 4,
  duplesAndMedias: 5,
  twoDuples: 6,
  punto: 1,
  juego: 2,
  thirtyOne: 3,
  twoJuegos: 4,
  thirtyOneAndJuego: 5,
  twoThirtyOnes: 6,
} as const;

export type Holding = keyof typeof HOLDING_VALUES;

export const HOLDINGS_BY_LANCE: Record<Lance, Holding[]> = {
  grande: ['bestHand'],
  chica: ['bestHand'],
  pares: ['pareja', 'medias', 'duples', 'duplesAndPareja', 'duplesAndMedias', 'twoDuples'],
  juego: ['punto', 'juego', 'thirtyOne', 'twoJuegos', 'thirtyOneAndJuego', 'twoThirtyOnes'],
};

/** The stake plus the holding's value. Grande and chica without a bet pay 1 (en paso). */
export function getCountPayment(holding: Holding, stake: number): number {
  return Math.max(1, stake + HOLDING_VALUES[holding]);
}

/** After a refusal only the team that took the lance is paid, whatever the cards. */
export function getPayableTeams({ takenBy }: LanceState): readonly Team[] {
  return takenBy === null ? TEAMS : [takenBy];
}

const ADENTRO_DISTANCE = 5;

export function isAdentro(stones: number, pointsPerGame: number): boolean {
  return pointsPerGame - stones <= ADENTRO_DISTANCE;
}
