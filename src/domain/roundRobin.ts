// The draw of pairs and the schedule of a round robin.
export const MIN_PAIR_COUNT = 2;
export const MAX_PAIR_COUNT = 32;

export type LegCount = 1 | 2;

export type Pair<Member> = [Member, Member];

export interface Pairing<Entrant> {
  /** From 1. */
  round: number;
  teamA: Entrant;
  /** Null for a bye. */
  teamB: Entrant | null;
}

/** Pairs `members` uniformly at random, leaving one out of an odd count. `getRandom` is in [0, 1). */
export function drawPairs<Member>(members: Member[], getRandom: () => number): Pair<Member>[] {
  const remaining = [...members];
  const drawMember = (): Member =>
    remaining.splice(Math.floor(getRandom() * remaining.length), 1)[0] as Member;
  return Array.from({ length: Math.floor(members.length / 2) }, () => [drawMember(), drawMember()]);
}

export function countRounds(entrantCount: number, legCount: LegCount): number {
  return (entrantCount % 2 === 0 ? entrantCount - 1 : entrantCount) * legCount;
}

export function countFixtures(entrantCount: number, legCount: LegCount): number {
  return ((entrantCount * (entrantCount - 1)) / 2) * legCount;
}

/**
 * Schedules by the circle method: the last slot is fixed and the others rotate. With an odd count
 * the fixed slot is empty, and its opponent has the bye. The second leg swaps the sides.
 */
export function createRoundRobin<Entrant>(
  entrants: Entrant[],
  legCount: LegCount,
): Pairing<Entrant>[] {
  if (entrants.length < MIN_PAIR_COUNT || entrants.length > MAX_PAIR_COUNT) {
    throw new RangeError(
      `entrants.length must be from ${MIN_PAIR_COUNT} to ${MAX_PAIR_COUNT}, received ${entrants.length}`,
    );
  }
  const roundsPerLeg = countRounds(entrants.length, 1);
  const getRotatingEntrant = (index: number): Entrant => entrants[index % roundsPerLeg] as Entrant;
  const fixedEntrant = entrants[roundsPerLeg] ?? null;

  const pairings: Pairing<Entrant>[] = [];
  for (let roundIndex = 0; roundIndex < roundsPerLeg * legCount; roundIndex += 1) {
    const addPairing = (first: Entrant, second: Entrant | null): void => {
      const swapsSides = roundIndex >= roundsPerLeg && second !== null;
      const sides = swapsSides ? { teamA: second, teamB: first } : { teamA: first, teamB: second };
      pairings.push({ round: roundIndex + 1, ...sides });
    };
    for (let offset = 1; offset < roundsPerLeg / 2; offset += 1) {
      addPairing(
        getRotatingEntrant(roundIndex + offset),
        getRotatingEntrant(roundIndex + roundsPerLeg - offset),
      );
    }
    addPairing(getRotatingEntrant(roundIndex), fixedEntrant);
  }
  return pairings;
}
