import fc from 'fast-check';

import { countFixtures, countRounds, createRoundRobin, drawPairs } from './roundRobin';

const createEntrants = (count) => Array.from({ length: count }, (_, index) => index);
const ENTRANT_COUNTS = createEntrants(31).map((index) => index + 2);

function forEachSchedule(check) {
  for (const entrantCount of ENTRANT_COUNTS) {
    for (const legCount of [1, 2]) {
      const entrants = createEntrants(entrantCount);
      check({ entrants, legCount, pairings: createRoundRobin(entrants, legCount) });
    }
  }
}

describe('for 2 to 32 pairs', () => {
  test('each pair meets every other once per leg', () => {
    forEachSchedule(({ entrants, legCount, pairings }) => {
      const expectedMeetings = entrants.flatMap((first) =>
        entrants.slice(first + 1).map((second) => `${first}-${second}`),
      );
      const roundsPerLeg = countRounds(entrants.length, 1);
      for (let legIndex = 0; legIndex < legCount; legIndex += 1) {
        const meetings = pairings
          .filter(({ round }) => Math.floor((round - 1) / roundsPerLeg) === legIndex)
          .filter(({ teamB }) => teamB !== null)
          .map(({ teamA, teamB }) => `${Math.min(teamA, teamB)}-${Math.max(teamA, teamB)}`);
        expect(meetings.sort()).toEqual(expectedMeetings.sort());
      }
    });
  });

  test('each pair plays or has the bye exactly once per round', () => {
    forEachSchedule(({ entrants, legCount, pairings }) => {
      for (let round = 1; round <= countRounds(entrants.length, legCount); round += 1) {
        const roundEntrants = pairings
          .filter((pairing) => pairing.round === round)
          .flatMap(({ teamA, teamB }) => (teamB === null ? [teamA] : [teamA, teamB]));
        expect(roundEntrants.sort((a, b) => a - b)).toEqual(entrants);
      }
    });
  });

  test('an odd count gives each pair one bye per leg, and an even count none', () => {
    forEachSchedule(({ entrants, legCount, pairings }) => {
      const byes = pairings.filter(({ teamB }) => teamB === null).map(({ teamA }) => teamA);
      const expectedByes = entrants.flatMap((entrant) =>
        Array((entrants.length % 2) * legCount).fill(entrant),
      );
      expect(byes.sort((a, b) => a - b)).toEqual(expectedByes);
    });
  });

  test('the announced counts are those of the schedule', () => {
    forEachSchedule(({ entrants, legCount, pairings }) => {
      const fixtures = pairings.filter(({ teamB }) => teamB !== null);
      expect(fixtures).toHaveLength(countFixtures(entrants.length, legCount));
      expect(pairings.at(-1).round).toBe(countRounds(entrants.length, legCount));
    });
  });
});

test('the second leg swaps the sides', () => {
  expect(createRoundRobin(['x', 'y'], 2)).toEqual([
    { round: 1, teamA: 'x', teamB: 'y' },
    { round: 2, teamA: 'y', teamB: 'x' },
  ]);
});

test.each([1, 33])('an entrant count of %i is refused', (entrantCount) => {
  expect(() => createRoundRobin(createEntrants(entrantCount), 1)).toThrow(RangeError);
});

test('a draw uses each member once and leaves at most one out', () => {
  const randomValues = fc.infiniteStream(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.nat(64), randomValues, (memberCount, values) => {
      const members = createEntrants(memberCount);
      const drawnMembers = drawPairs(members, () => values.next().value).flat();
      expect(new Set(drawnMembers).size).toBe(memberCount - (memberCount % 2));
      expect(members).toEqual(expect.arrayContaining(drawnMembers));
    }),
  );
});
