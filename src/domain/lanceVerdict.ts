// Names the winner of a lance together with the reason that it beats the next best hand.
import {
  findPares,
  findWinnerIndex,
  getEffectiveRanks,
  getHandStrength,
  getHandTotal,
  type Hand,
  type KingCount,
  type Pares,
  type RankedLance,
} from './handRanking';

/** `rival` is the next best hand; it is null when no other hand qualifies. */
export type VerdictReason =
  | { kind: 'tie' }
  | { kind: 'card'; cardIndex: number; winner: number; rival: number }
  | { kind: 'pares'; winner: Pares; rival: Pares | null }
  | { kind: 'total'; winner: number; rival: number | null };

export interface LanceVerdict {
  lance: RankedLance;
  winnerIndex: number;
  reason: VerdictReason;
}

function findDecidingCard(winnerRanks: number[], rivalRanks: number[]): VerdictReason {
  const cardIndex = winnerRanks.findIndex((rank, index) => rank !== rivalRanks[index]);
  const winner = winnerRanks[cardIndex];
  const rival = rivalRanks[cardIndex];
  return winner && rival ? { kind: 'card', cardIndex, winner, rival } : { kind: 'tie' };
}

function getReason(
  lance: RankedLance,
  winner: Hand,
  rival: Hand | undefined,
  kingCount: KingCount,
): VerdictReason {
  if (rival) {
    if (getHandStrength(lance, winner, kingCount) === getHandStrength(lance, rival, kingCount)) {
      return { kind: 'tie' };
    }
    const winnerRanks = getEffectiveRanks(winner, kingCount);
    const rivalRanks = getEffectiveRanks(rival, kingCount);
    if (lance === 'grande') return findDecidingCard(winnerRanks, rivalRanks);
    if (lance === 'chica') return findDecidingCard(winnerRanks.reverse(), rivalRanks.reverse());
  }
  const pares = lance === 'pares' ? findPares(winner, kingCount) : null;
  if (pares) {
    return { kind: 'pares', winner: pares, rival: rival ? findPares(rival, kingCount) : null };
  }
  return {
    kind: 'total',
    winner: getHandTotal(winner, kingCount),
    rival: rival ? getHandTotal(rival, kingCount) : null,
  };
}

/** `hands` are at least two, in order from the mano. Returns null when the lance is not played. */
export function findLanceVerdict(
  lance: RankedLance,
  hands: readonly Hand[],
  kingCount: KingCount,
): LanceVerdict | null {
  const winnerIndex = findWinnerIndex(lance, hands, kingCount);
  const winner = hands[winnerIndex ?? -1];
  if (winnerIndex === null || !winner) return null;
  const otherHands = hands.filter((_, index) => index !== winnerIndex);
  const rival = otherHands[findWinnerIndex(lance, otherHands, kingCount) ?? -1];
  return { lance, winnerIndex, reason: getReason(lance, winner, rival, kingCount) };
}
