import fc from 'fast-check';

import { getRanks, ranks } from './cards';
import { canAddCard, compareHands, emptyHandEntry, reduceHandEntry } from './handComparison';

function enterRanks(enteredRanks, entry = emptyHandEntry) {
  return enteredRanks.reduce(
    (state, rank) => reduceHandEntry(state, { type: 'addCard', rank }),
    entry,
  );
}

describe('reduceHandEntry', () => {
  it('advances to the next seat after four cards', () => {
    expect(enterRanks([1, 4, 5, 6, 7]).hands.map(getRanks)).toEqual([[1, 4, 5, 6], [7], [], []]);
  });

  it('refuses a fifth card of one rank', () => {
    const entry = enterRanks([12, 12, 12, 12]);
    expect(canAddCard(entry, 12)).toBe(false);
    expect(enterRanks([12], entry)).toBe(entry);
  });

  it('refuses a seventeenth card', () => {
    const entry = enterRanks([1, 2, 3, 4].flatMap((rank) => [rank, rank, rank, rank]));
    expect(canAddCard(entry, 12)).toBe(false);
    expect(enterRanks([12], entry)).toBe(entry);
  });

  it('removes from the previous seat when the active one is empty', () => {
    const entry = reduceHandEntry(enterRanks([1, 4, 5, 6]), { type: 'removeCard' });
    expect(enterRanks([7], entry).hands.map(getRanks)).toEqual([[1, 4, 5, 7], [], [], []]);
  });

  it('corrects a selected seat and then resumes at the first incomplete one', () => {
    const entry = [{ type: 'selectSeat', seatIndex: 0 }, { type: 'removeCard' }].reduce(
      reduceHandEntry,
      enterRanks([1, 4, 5, 6, 7, 7, 7, 7]),
    );
    expect(enterRanks([12, 11], entry).hands.map(getRanks)).toEqual([
      [1, 4, 5, 12],
      [7, 7, 7, 7],
      [11],
      [],
    ]);
  });

  it('never holds a card twice or five cards in a hand', () => {
    const action = fc.oneof(
      {
        weight: 8,
        arbitrary: fc.constantFrom(...ranks.slice(0, 5)).map((rank) => ({ type: 'addCard', rank })),
      },
      fc.constant({ type: 'removeCard' }),
      fc.nat(3).map((seatIndex) => ({ type: 'selectSeat', seatIndex })),
    );
    fc.assert(
      fc.property(fc.array(action, { minLength: 20, maxLength: 60 }), (actions) => {
        const { hands } = actions.reduce(reduceHandEntry, emptyHandEntry);
        const cardNames = hands.flat().map(({ rank, suit }) => `${rank} ${suit}`);
        expect(new Set(cardNames).size).toBe(cardNames.length);
        expect(Math.max(...hands.map((hand) => hand.length))).toBeLessThanOrEqual(4);
      }),
      { seed: 31 },
    );
  });
});

describe('compareHands', () => {
  it('has no results before the second hand is complete', () => {
    expect(compareHands(enterRanks([1, 4, 5, 6, 7, 7, 7]).hands, 8)).toEqual([]);
  });

  it('plays punto when no hand has juego', () => {
    const results = compareHands(enterRanks([1, 4, 5, 6, 4, 5, 6, 7]).hands, 8);
    expect(results.map(({ lance, winner }) => [lance, winner?.seatIndex])).toEqual([
      ['grande', 1],
      ['chica', 0],
      ['pares', undefined],
      ['punto', 1],
    ]);
  });

  it("adds the partner's values and not the opponents'", () => {
    const { hands } = enterRanks([12, 12, 12, 7, 12, 11, 10, 1, 6, 6, 5, 4, 11, 11, 7, 5]);
    expect(compareHands(hands, 8).slice(2)).toMatchObject([
      { lance: 'pares', winner: { seatIndex: 0, ownStones: 2, partnerStones: 1 } },
      { lance: 'juego', winner: { seatIndex: 1, ownStones: 3, partnerStones: 2 } },
    ]);
  });

  it('keeps the seat of a hand entered after a skipped seat', () => {
    const entry = reduceHandEntry(enterRanks([1, 4, 5, 6]), { type: 'selectSeat', seatIndex: 3 });
    expect(compareHands(enterRanks([4, 5, 6, 7], entry).hands, 8)[0].winner.seatIndex).toBe(3);
  });
});
