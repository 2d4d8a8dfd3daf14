// The state of the hand comparer: card entry for four seats, and the result of each lance.
import { type Card, deck, getRanks, HAND_SIZE, type Rank } from './cards';
import { getHandStones, hasJuego, type KingCount, type RankedLance } from './handRanking';
import { findLanceVerdict, type VerdictReason } from './lanceVerdict';

export interface HandEntry {
  /** The cards entered for each seat, in order from the mano. */
  hands: readonly (readonly Card[])[];
  activeSeatIndex: number;
}

export type HandEntryAction =
  | { type: 'addCard'; rank: Rank }
  | { type: 'removeCard' }
  | { type: 'selectSeat'; seatIndex: number }
  | { type: 'clear' };

export interface LanceWinner {
  seatIndex: number;
  reason: VerdictReason;
  /** The pares or juego values of the winning hand and of its partner; otherwise 0. */
  ownStones: number;
  partnerStones: number;
}

export interface LanceResult {
  lance: RankedLance;
  winner: LanceWinner | null;
}

export const emptyHandEntry: HandEntry = { hands: [[], [], [], []], activeSeatIndex: 0 };

/** Returns the first seat from `startIndex`, wrapping around, that lacks a card. */
function findIncompleteSeatIndex(
  hands: HandEntry['hands'],
  startIndex: number,
): number | undefined {
  return hands
    .map((_, offset) => (startIndex + offset) % hands.length)
    .find((seatIndex) => hands[seatIndex]?.length !== HAND_SIZE);
}

function getUnusedCards({ hands }: HandEntry, rank: Rank): Card[] {
  const usedCards = hands.flat();
  return deck.filter((card) => card.rank === rank && !usedCards.includes(card));
}

export function canAddCard(entry: HandEntry, rank: Rank): boolean {
  return (
    findIncompleteSeatIndex(entry.hands, 0) !== undefined && getUnusedCards(entry, rank).length > 0
  );
}

function addCard(entry: HandEntry, rank: Rank): HandEntry {
  const seatIndex = findIncompleteSeatIndex(entry.hands, entry.activeSeatIndex);
  const unusedCards = getUnusedCards(entry, rank);
  // Suits never count, so they rotate only to make the hands look dealt.
  const card = unusedCards[entry.hands.flat().length % unusedCards.length];
  if (seatIndex === undefined || !card) return entry;
  const hands = entry.hands.map((hand, index) => (index === seatIndex ? [...hand, card] : hand));
  return { hands, activeSeatIndex: findIncompleteSeatIndex(hands, seatIndex) ?? seatIndex };
}

/** Removes the last card of the active seat or, if it is empty, of the nearest earlier seat. */
function removeCard(entry: HandEntry): HandEntry {
  const seatCount = entry.hands.length;
  const seatIndex = entry.hands
    .map((_, offset) => (entry.activeSeatIndex - offset + seatCount) % seatCount)
    .find((index) => entry.hands[index]?.length !== 0);
  if (seatIndex === undefined) return entry;
  const hands = entry.hands.map((hand, index) => (index === seatIndex ? hand.slice(0, -1) : hand));
  return { hands, activeSeatIndex: seatIndex };
}

export function reduceHandEntry(entry: HandEntry, action: HandEntryAction): HandEntry {
  switch (action.type) {
    case 'addCard':
      return addCard(entry, action.rank);
    case 'removeCard':
      return removeCard(entry);
    case 'selectSeat':
      return { ...entry, activeSeatIndex: action.seatIndex };
    case 'clear':
      return emptyHandEntry;
  }
}

/** Compares the complete hands. Returns no results while there are fewer than two. */
export function compareHands(seatHands: HandEntry['hands'], kingCount: KingCount): LanceResult[] {
  const seats = seatHands
    .map((cards, seatIndex) => ({ hand: getRanks(cards), seatIndex }))
    .filter(({ hand }) => hand.length === HAND_SIZE);
  if (seats.length < 2) return [];
  const hands = seats.map(({ hand }) => hand);
  const lastLance = hands.some((hand) => hasJuego(hand, kingCount)) ? 'juego' : 'punto';

  return (['grande', 'chica', 'pares', lastLance] as const).map((lance) => {
    const verdict = findLanceVerdict(lance, hands, kingCount);
    const seat = verdict && seats[verdict.winnerIndex];
    if (!seat) return { lance, winner: null };
    const partner = seats.find(({ seatIndex }) => Math.abs(seatIndex - seat.seatIndex) === 2);
    return {
      lance,
      winner: {
        seatIndex: seat.seatIndex,
        reason: verdict.reason,
        ownStones: getHandStones(lance, seat.hand, kingCount),
        partnerStones: partner ? getHandStones(lance, partner.hand, kingCount) : 0,
      },
    };
  });
}
