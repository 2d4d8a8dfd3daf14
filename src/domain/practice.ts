// Deals the questions of Practice: two hands from one deck and a lance that both can play.
import { type Card, deck, getRanks, HAND_SIZE } from './cards';
import { type KingCount, RANKED_LANCES, type RankedLance } from './handRanking';
import { findLanceVerdict, type LanceVerdict, type VerdictReason } from './lanceVerdict';

export interface PracticeQuestion {
  hands: Card[][];
  kingCount: KingCount;
  verdict: LanceVerdict;
}

/** Returns a number from 0 up to but excluding 1, as `Math.random` does. */
type RandomSource = () => number;

function dealHands(getRandom: RandomSource): Card[][] {
  const stock = [...deck];
  const drawCard = (): Card[] => stock.splice(Math.floor(getRandom() * stock.length), 1);
  const drawHand = (): Card[] => Array.from({ length: HAND_SIZE }, drawCard).flat();
  return [drawHand(), drawHand()];
}

/** A deal is trivial when only one hand qualifies or the first card already decides. */
function isTrivial(reason: VerdictReason): boolean {
  if (reason.kind === 'tie') return false;
  return reason.kind === 'card' ? reason.cardIndex === 0 : reason.rival === null;
}

function pickLance(getRandom: RandomSource): RankedLance {
  return RANKED_LANCES[Math.floor(getRandom() * RANKED_LANCES.length)] ?? 'grande';
}

export function dealPracticeQuestion(
  kingCount: KingCount,
  getRandom: RandomSource,
): PracticeQuestion {
  const lance = pickLance(getRandom);
  // The rarest case, two hands with juego under 4 reyes, takes under 100 deals on average.
  for (;;) {
    const hands = dealHands(getRandom);
    const verdict = findLanceVerdict(lance, hands.map(getRanks), kingCount);
    if (verdict && !isTrivial(verdict.reason)) return { hands, kingCount, verdict };
  }
}
