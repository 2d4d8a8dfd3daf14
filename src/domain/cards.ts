// The 40-card Spanish deck.
export const suits = ['oros', 'copas', 'espadas', 'bastos'] as const;
export const ranks = [1, 2, 3, 4, 5, 6, 7, 10, 11, 12] as const;
export const HAND_SIZE = 4;

export type Suit = (typeof suits)[number];
export type Rank = (typeof ranks)[number];

export interface Card {
  rank: Rank;
  suit: Suit;
}

export const deck: readonly Card[] = suits.flatMap((suit) => ranks.map((rank) => ({ rank, suit })));

export function isRank(value: number): value is Rank {
  return ranks.some((rank) => rank === value);
}

export function getRanks(cards: readonly Card[]): Rank[] {
  return cards.map((card) => card.rank);
}
