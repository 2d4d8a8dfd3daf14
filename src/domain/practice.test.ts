import fc from 'fast-check';

import { getRanks } from './cards';
import { findWinnerIndex, RANKED_LANCES } from './handRanking';
import { dealPracticeQuestion } from './practice';

describe.each([8, 4])('dealPracticeQuestion with %d reyes', (kingCount) => {
  const randomIntegers = fc.sample(fc.noBias(fc.nat(9999)), { seed: 31, numRuns: 20_011 });
  let drawCount = 0;
  const getRandom = () => randomIntegers[drawCount++ % randomIntegers.length] / 10_000;
  const questions = Array.from({ length: 60 }, () => dealPracticeQuestion(kingCount, getRandom));

  it('deals eight different cards', () => {
    expect(new Set(questions.map(({ hands }) => new Set(hands.flat()).size))).toEqual(new Set([8]));
  });

  it('asks about every lance', () => {
    expect(new Set(questions.map(({ verdict }) => verdict.lance))).toEqual(new Set(RANKED_LANCES));
  });

  it('deals two hands that both qualify for the lance', () => {
    for (const { hands, verdict } of questions) {
      const winnerIndices = hands.map((hand) =>
        findWinnerIndex(verdict.lance, [getRanks(hand)], kingCount),
      );
      expect(winnerIndices).toEqual([0, 0]);
    }
  });
});
