// fast-check generators of match commands.
import fc from 'fast-check';

import { LANCES } from '@/domain/action';
import type { Command } from '@/domain/command';
import { HOLDINGS_BY_LANCE } from '@/domain/lancePayment';
import { POINTS_PER_GAME_OPTIONS, TEAMS, type MatchRules } from '@/domain/match';

const team = fc.constantFrom(...TEAMS);
const lance = fc.constantFrom(...LANCES);
const stake = fc.integer({ min: 2, max: 40 });

function createCommand<Type extends Command['type']>(
  type: Type,
  fields: Record<string, fc.Arbitrary<unknown>> = {},
): fc.Arbitrary<Command> {
  return fc.record(fields).map((values) => ({ type, ...values }) as Command);
}

const countCommand = lance.chain((countedLance) =>
  createCommand('countLance', {
    team,
    lance: fc.constant(countedLance),
    holding: fc.constantFrom(...HOLDINGS_BY_LANCE[countedLance]),
  }),
);

/** Most count commands name the wrong lance and are ignored, hence their weight. */
const command = fc.oneof(
  { weight: 12, arbitrary: countCommand },
  {
    weight: 3,
    arbitrary: createCommand('addStones', { team, stones: fc.constantFrom(1, 2, 3, 5) }),
  },
  { weight: 2, arbitrary: createCommand('undo') },
  { weight: 2, arbitrary: createCommand('addEnvido', { lance }) },
  { weight: 2, arbitrary: createCommand('skipLance', { lance }) },
  createCommand('subtractStone', { team }),
  createCommand('awardLance', { team, lance, stones: stake }),
  createCommand('winOrdago', { team }),
  createCommand('holdBet', { lance, stake }),
  createCommand('clearLance', { lance }),
  createCommand('refuseBet', { bettor: team, lance }),
  createCommand('refuseRaise', { raiser: team, lance, earlierStake: stake }),
  createCommand('setMano', { seat: fc.constantFrom(null, 0, 1, 2, 3) }),
  createCommand('restartCount'),
  createCommand('passMano'),
);

export const commandsArbitrary = fc.array(command, { maxLength: 120, size: 'max' });

export const rulesArbitrary: fc.Arbitrary<MatchRules> = fc.record({
  pointsPerGame: fc.constantFrom(...POINTS_PER_GAME_OPTIONS),
  vacasToWin: fc.integer({ min: 1, max: 9 }),
});
