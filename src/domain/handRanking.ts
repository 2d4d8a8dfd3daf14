// Ranks Mus hands at each lance and gives the stones that pares and juego are worth.
import { HAND_SIZE, isRank } from './cards';

export const RANKED_LANCES = ['grande', 'chica', 'pares', 'juego', 'punto'] as const;

export type RankedLance = (typeof RANKED_LANCES)[number];
export type KingCount = 4 | 8;
/** Four ranks from 1-7 and 10-12, in any order. */
export type Hand = readonly number[];

export interface Pares {
  category: 'pareja' | 'medias' | 'duples';
  /** The matched ranks, highest first: two for duples, otherwise one. */
  ranks: number[];
}

const paresStones = { pareja: 1, medias: 2, duples: 3 } as const;
const juegoTotalsWorstToBest = [33, 34, 35, 36, 37, 40, 32, 31];

/** Returns the ranks as they play, highest first: with 8 reyes a 3 is a 12 and a 2 is a 1. */
export function getEffectiveRanks(hand: Hand, kingCount: KingCount): number[] {
  if (hand.length !== HAND_SIZE || !hand.every(isRank)) {
    throw new RangeError(`hand must be 4 ranks from 1-7 and 10-12, received [${hand.join(', ')}]`);
  }
  if (kingCount !== 4 && kingCount !== 8) {
    throw new RangeError(`kingCount must be 4 or 8, received ${kingCount}`);
  }
  const substitutions: Record<number, number> = kingCount === 8 ? { 3: 12, 2: 1 } : {};
  return hand.map((rank) => substitutions[rank] ?? rank).sort((left, right) => right - left);
}

export function getHandTotal(hand: Hand, kingCount: KingCount): number {
  return getEffectiveRanks(hand, kingCount).reduce((total, rank) => total + Math.min(rank, 10), 0);
}

export function findPares(hand: Hand, kingCount: KingCount): Pares | null {
  const sortedRanks = getEffectiveRanks(hand, kingCount);
  // One entry per pair of equal neighbours: 1 for a pareja, 2 for medias or two pairs, 3 for four alike.
  const [highRank, ...otherRanks] = sortedRanks.filter(
    (rank, index) => rank === sortedRanks[index + 1],
  );
  if (highRank === undefined) return null;
  const [lowRank] = otherRanks;
  if (lowRank === undefined) return { category: 'pareja', ranks: [highRank] };
  if (otherRanks.length === 1 && lowRank === highRank) {
    return { category: 'medias', ranks: [highRank] };
  }
  return { category: 'duples', ranks: [highRank, lowRank] };
}

export function hasJuego(hand: Hand, kingCount: KingCount): boolean {
  return getHandTotal(hand, kingCount) >= 31;
}

/** Returns the stones that one hand adds for the winning team; only pares and juego have any. */
export function getHandStones(lance: RankedLance, hand: Hand, kingCount: KingCount): number {
  if (lance === 'pares') {
    const pares = findPares(hand, kingCount);
    return pares ? paresStones[pares.category] : 0;
  }
  if (lance !== 'juego' || !hasJuego(hand, kingCount)) return 0;
  return getHandTotal(hand, kingCount) === 31 ? 3 : 2;
}

/** Packs digits below 13 into one number that compares as the digit list does. */
function packDigits(digits: readonly number[]): number {
  return digits.reduce((packed, digit) => packed * 13 + digit, 0);
}

/** Returns a number that is higher for a better hand, or null when the hand does not qualify. */
export function getHandStrength(
  lance: RankedLance,
  hand: Hand,
  kingCount: KingCount,
): number | null {
  switch (lance) {
    case 'grande':
      return packDigits(getEffectiveRanks(hand, kingCount));
    case 'chica':
      return -packDigits(getEffectiveRanks(hand, kingCount).reverse());
    case 'pares': {
      const pares = findPares(hand, kingCount);
      if (!pares) return null;
      const [highRank = 0, lowRank = 0] = pares.ranks;
      return packDigits([paresStones[pares.category], highRank, lowRank]);
    }
    case 'juego':
      return hasJuego(hand, kingCount)
        ? juegoTotalsWorstToBest.indexOf(getHandTotal(hand, kingCount))
        : null;
    case 'punto':
      return getHandTotal(hand, kingCount);
    default:
      throw new RangeError(`lance must be one of ${RANKED_LANCES.join(', ')}, received ${lance}`);
  }
}

/**
 * Returns the index of the winning hand. `hands` are in order from the mano, and the lower index
 * wins a tie. Returns null when no hand qualifies, and for punto when any hand has juego.
 */
export function findWinnerIndex(
  lance: RankedLance,
  hands: readonly Hand[],
  kingCount: KingCount,
): number | null {
  if (lance === 'punto' && hands.some((hand) => hasJuego(hand, kingCount))) return null;
  const strengths = hands.map((hand) => getHandStrength(lance, hand, kingCount) ?? -Infinity);
  const bestStrength = Math.max(...strengths);
  return bestStrength === -Infinity ? null : strengths.indexOf(bestStrength);
}
