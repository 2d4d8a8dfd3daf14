import { findLanceVerdict } from './lanceVerdict';

describe('findLanceVerdict', () => {
  // prettier-ignore
  it.each([
    ['the deciding card of grande', 'grande', [[12, 11, 11, 11], [3, 12, 7, 1]], { kind: 'card', cardIndex: 1, winner: 12, rival: 11 }],
    ['the deciding card of chica', 'chica', [[1, 4, 6, 7], [12, 5, 4, 2]], { kind: 'card', cardIndex: 2, winner: 5, rival: 6 }],
    ['the next best hand as the rival', 'juego', [[12, 11, 7, 6], [12, 11, 10, 1], [12, 11, 7, 5]], { kind: 'total', winner: 31, rival: 32 }],
    ['no rival when one hand has juego', 'juego', [[12, 11, 6, 4], [12, 11, 7, 6]], { kind: 'total', winner: 33, rival: null }],
    ['no rival when one hand has pares', 'pares', [[12, 11, 6, 4], [7, 7, 7, 6]], { kind: 'pares', winner: { category: 'medias', ranks: [7] }, rival: null }],
    ['a tie', 'pares', [[4, 4, 6, 7], [5, 5, 6, 7], [5, 5, 12, 7]], { kind: 'tie' }],
  ])('reports %s', (_, lance, hands, expectedReason) => {
    expect(findLanceVerdict(lance, hands, 8)).toEqual({ lance, winnerIndex: 1, reason: expectedReason });
  });

  it('returns null for a lance that is not played', () => {
    expect(
      findLanceVerdict(
        'pares',
        [
          [1, 4, 5, 6],
          [4, 5, 6, 7],
        ],
        8,
      ),
    ).toBeNull();
  });
});
