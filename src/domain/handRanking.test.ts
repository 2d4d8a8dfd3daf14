import fc from 'fast-check';

import { deck, ranks } from './cards';
import {
  findPares,
  findWinnerIndex,
  getEffectiveRanks,
  getHandStones,
  getHandTotal,
  hasJuego,
  RANKED_LANCES,
} from './handRanking';

describe('findWinnerIndex', () => {
  // prettier-ignore
  it.each([
    ['the first higher card wins grande', 'grande', 8, [12, 11, 11, 11], [1, 12, 1, 12]],
    ['a 3 is a rey with 8 reyes', 'grande', 8, [11, 11, 11, 11], [3, 4, 4, 4]],
    ['a 3 is below a 4 with 4 reyes', 'grande', 4, [3, 3, 3, 3], [4, 1, 1, 1]],
    ['chica compares from the lowest card', 'chica', 8, [1, 4, 4, 4], [12, 12, 1, 1]],
    ['a 2 is an as with 8 reyes', 'chica', 8, [1, 5, 6, 7], [2, 4, 6, 7]],
    ['an as is below a 2 with 4 reyes', 'chica', 4, [2, 4, 6, 7], [1, 5, 6, 7]],
    ['any pareja beats no pares', 'pares', 8, [12, 11, 10, 7], [1, 2, 4, 5]],
    ['any medias beat any pareja', 'pares', 8, [12, 12, 11, 10], [1, 1, 1, 4]],
    ['any duples beat any medias', 'pares', 8, [12, 12, 12, 11], [1, 1, 4, 4]],
    ['four alike are two equal pairs', 'pares', 8, [11, 11, 11, 11], [12, 12, 1, 1]],
    ['the lower pair decides equal higher pairs', 'pares', 8, [12, 12, 11, 11], [3, 3, 12, 12]],
    ['33 beats no juego', 'juego', 8, [12, 11, 6, 4], [12, 11, 7, 6]],
    ['the higher total wins punto', 'punto', 8, [12, 11, 5, 4], [10, 7, 7, 6]],
  ])('%s', (_, lance, kingCount, loser, winner) => {
    expect(findWinnerIndex(lance, [loser, winner], kingCount)).toBe(1);
    expect(findWinnerIndex(lance, [winner, loser], kingCount)).toBe(0);
  });

  it('orders juego as 31, 32, 40, 37, 36, 35, 34, 33', () => {
    const hands = [1, 2, 3, 4, 5, 6, 7, 10].map((rank) => [12, 11, 10, rank]);
    hands.sort((left, right) => (findWinnerIndex('juego', [left, right], 4) === 0 ? -1 : 1));
    expect(hands.map((hand) => getHandTotal(hand, 4))).toEqual([31, 32, 40, 37, 36, 35, 34, 33]);
  });

  // prettier-ignore
  it.each([
    ['unmatched cards', 'pares', [5, 5, 11, 1], [5, 5, 12, 1]],
    ['la real', 'juego', [12, 12, 12, 1], [7, 7, 7, 10]],
    ['the cards of an equal total', 'punto', [10, 7, 7, 6], [12, 12, 6, 4]],
  ])('breaks no tie by %s', (_, lance, first, second) => {
    expect(findWinnerIndex(lance, [first, second], 8)).toBe(0);
  });

  it("gives a tie to the second seat over the mano's partner", () => {
    const tiedHand = [12, 12, 7, 1];
    expect(findWinnerIndex('grande', [[4, 5, 6, 7], tiedHand, tiedHand], 8)).toBe(1);
  });

  it.each(['pares', 'juego'])('returns null when no hand has %s', (lance) => {
    expect(
      findWinnerIndex(
        lance,
        [
          [1, 4, 5, 6],
          [4, 5, 7, 12],
        ],
        8,
      ),
    ).toBeNull();
  });

  it('returns null for punto when any hand has juego', () => {
    expect(
      findWinnerIndex(
        'punto',
        [
          [12, 11, 6, 4],
          [12, 11, 10, 1],
        ],
        8,
      ),
    ).toBeNull();
  });

  it('returns null for no hands', () => {
    expect(findWinnerIndex('grande', [], 8)).toBeNull();
  });

  it('accepts hands that need more than one deck', () => {
    expect(
      findWinnerIndex(
        'grande',
        [
          [12, 12, 12, 11],
          [12, 12, 12, 12],
        ],
        4,
      ),
    ).toBe(1);
  });

  it.each([
    ['grande', [8, 1, 1, 1], 8, 'received [8, 1, 1, 1]'],
    ['grande', [1, 1, 1], 8, 'received [1, 1, 1]'],
    ['grande', [1, 1, 1, 1], 6, 'kingCount must be 4 or 8, received 6'],
    ['mus', [1, 1, 1, 1], 8, 'received mus'],
  ])('rejects lance %s, hand %j and kingCount %d', (lance, hand, kingCount, expectedMessage) => {
    expect(() => findWinnerIndex(lance, [hand], kingCount)).toThrow(expectedMessage);
  });

  it('ignores the order of the cards and leaves the hands unchanged', () => {
    const hand = fc.array(fc.constantFrom(...ranks), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(
        fc.constantFrom(...RANKED_LANCES),
        fc.array(hand.map(Object.freeze), { minLength: 2, maxLength: 4 }),
        fc.constantFrom(4, 8),
        (lance, hands, kingCount) => {
          const reversedHands = hands.map((cards) => [...cards].reverse());
          expect(findWinnerIndex(lance, reversedHands, kingCount)).toBe(
            findWinnerIndex(lance, hands, kingCount),
          );
        },
      ),
      { seed: 31 },
    );
  });
});

describe('getHandStones', () => {
  it.each([
    ['pares', [12, 11, 5, 4], 0],
    ['pares', [12, 3, 5, 4], 1],
    ['pares', [1, 2, 1, 4], 2],
    ['pares', [7, 7, 7, 7], 3],
    ['juego', [12, 11, 6, 4], 0],
    ['juego', [12, 11, 10, 1], 3],
    ['juego', [12, 11, 7, 5], 2],
    ['grande', [12, 12, 12, 1], 0],
  ])('values %s with %j at %d', (lance, hand, expectedStones) => {
    expect(getHandStones(lance, hand, 8)).toBe(expectedStones);
  });
});

describe('all 91,390 hands', () => {
  function listHands(size, startIndex = 0) {
    if (size === 0) return [[]];
    return deck
      .slice(startIndex)
      .flatMap(({ rank }, offset) =>
        listHands(size - 1, startIndex + offset + 1).map((hand) => [rank, ...hand]),
      );
  }

  // Hands that differ only in suits are ranked once and weighted by their frequency.
  const frequencyByHand = new Map();
  for (const hand of listHands(4)) {
    const key = hand.join();
    frequencyByHand.set(key, (frequencyByHand.get(key) ?? 0) + 1);
  }
  const summariesByKingCount = [8, 4].map((kingCount) =>
    [...frequencyByHand].map(([handKey, frequency]) => {
      const hand = handKey.split(',').map(Number);
      const effectiveRanks = getEffectiveRanks(hand, kingCount);
      return {
        frequency,
        key: effectiveRanks.join(),
        reyCount: effectiveRanks.filter((rank) => rank === 12).length,
        pares: findPares(hand, kingCount)?.category,
        total: getHandTotal(hand, kingCount),
        juego: hasJuego(hand, kingCount),
      };
    }),
  );

  const countHands = (isMatch) =>
    summariesByKingCount.map((summaries) =>
      summaries.filter(isMatch).reduce((count, { frequency }) => count + frequency, 0),
    );

  it.each([
    ['any hand', 91390, 91390, () => true],
    ['any pares', 51710, 37630, ({ pares }) => pares],
    ['pareja', 43776, 34560, ({ pares }) => pares === 'pareja'],
    ['medias', 4448, 1440, ({ pares }) => pares === 'medias'],
    ['duples', 3486, 1630, ({ pares }) => pares === 'duples'],
    ['four alike', 146, 10, ({ key, pares }) => pares === 'duples' && /^(\d+)(,\1){3}$/.test(key)],
    ['any juego', 24444, 11719, ({ juego }) => juego],
    ['31 with pares', 4800, 1248, ({ total, pares }) => total === 31 && pares],
    ['31 without pares', 3584, 1792, ({ total, pares }) => total === 31 && !pares],
    ['juego other than 31', 16060, 8679, ({ juego, total }) => juego && total !== 31],
    ['no juego', 66946, 79671, ({ juego }) => !juego],
    ['pares and juego', 16252, 6855, ({ pares, juego }) => pares && juego],
    ['neither pares nor juego', 31488, 48896, ({ pares, juego }) => !pares && !juego],
    ['two or more reyes', 15750, 3925, ({ reyCount }) => reyCount >= 2],
    ['three or more reyes', 1862, 145, ({ reyCount }) => reyCount >= 3],
    ['four reyes', 70, 1, ({ reyCount }) => reyCount === 4],
    ['reyes and caballos', 168, 36, ({ key }) => key === '12,12,11,11'],
    ['reyes and ases', 784, 36, ({ key }) => key === '12,12,1,1'],
    ['solomillo', 448, 16, ({ key }) => key === '12,12,12,1'],
    ['three 7s and a sota', 16, 16, ({ key }) => key === '10,7,7,7'],
    ['31 with three 7s', 64, 48, ({ key, total }) => total === 31 && key.endsWith('7,7,7')],
  ])('count %s %d times with 8 reyes and %d with 4', (_, countWith8, countWith4, isMatch) => {
    expect(countHands(isMatch)).toEqual([countWith8, countWith4]);
  });

  it.each([
    [30, 3024, 2796],
    [31, 8384, 3040],
    [32, 2640, 2332],
    [33, 1920, 1936],
    [34, 2960, 1276],
    [35, 2240, 880],
    [36, 2240, 880],
    [37, 2240, 880],
    [38, 0, 0],
    [39, 0, 0],
    [40, 1820, 495],
  ])('total %d %d times with 8 reyes and %d with 4', (expectedTotal, countWith8, countWith4) => {
    const counts = countHands(({ total }) => total === expectedTotal);
    expect(counts).toEqual([countWith8, countWith4]);
  });

  it('form 330 distinct hands with 8 reyes and 715 with 4', () => {
    const counts = summariesByKingCount.map(
      (summaries) => new Set(summaries.map(({ key }) => key)).size,
    );
    expect(counts).toEqual([330, 715]);
  });
});
