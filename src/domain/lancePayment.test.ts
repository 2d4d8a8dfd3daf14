import { applyCommands } from '../../test/matchStates';
import { getCountLance } from './hand';
import { isAdentro } from './lancePayment';

/** Team A wins each lance: pares with medias + pareja (3), juego with 31 + juego (5). */
const CONTESTS = {
  grande: { lance: 'grande', holding: 'bestHand' },
  chica: { lance: 'chica', holding: 'bestHand' },
  pares: { lance: 'pares', holding: 'duples' },
  juego: { lance: 'juego', holding: 'thirtyOneAndJuego' },
  punto: { lance: 'juego', holding: 'punto' },
};

const noBet = () => [];
const acceptBet = (lance) => [{ type: 'holdBet', lance, stake: 6 }];
const refuseBet = (lance) => [{ type: 'refuseBet', bettor: 'A', lance }];
const refuseRaise = (earlierStake) => (lance) => [
  { type: 'holdBet', lance, stake: earlierStake },
  { type: 'refuseRaise', raiser: 'A', lance, earlierStake },
];

/** Counts a whole hand in which only `contest` is paid, and returns team A's stones. */
function playContest({ lance, holding }, createBetting) {
  let state = applyCommands(createBetting(lance));
  const atOnce = state.match.stonesA;
  do {
    const countLance = getCountLance(state.hand);
    const command =
      countLance === lance
        ? { type: 'countLance', team: 'A', lance, holding }
        : { type: 'skipLance', lance: countLance };
    state = applyCommands([command], state);
  } while (state.hand.countedLanceCount > 0);
  return { atOnce, atCount: state.match.stonesA - atOnce };
}

describe.each([
  ['all passed', noBet, 0, { grande: 1, chica: 1, pares: 3, juego: 5, punto: 1 }],
  ['only one team holds it', noBet, 0, { pares: 3, juego: 5 }],
  ['bet of 6 accepted', acceptBet, 0, { grande: 6, chica: 6, pares: 9, juego: 11, punto: 7 }],
  ['first bet refused', refuseBet, 1, { grande: 0, chica: 0, pares: 3, juego: 5, punto: 1 }],
  [
    'raise over 4 refused',
    refuseRaise(4),
    4,
    { grande: 0, chica: 0, pares: 3, juego: 5, punto: 1 },
  ],
  ['opening órdago refused', refuseBet, 1, { grande: 0, pares: 3, punto: 1 }],
  ['órdago over 10 refused', refuseRaise(10), 10, { chica: 0, juego: 5, punto: 1 }],
])('%s', (_outcome, createBetting, atOnce, stonesByContest) => {
  test.each(Object.entries(stonesByContest))(
    `%s pays ${atOnce} at once and %i at the count`,
    (contestName, atCount) => {
      expect(playContest(CONTESTS[contestName], createBetting)).toEqual({ atOnce, atCount });
    },
  );
});

test('an accepted órdago pays the game and leaves nothing to count', () => {
  const { match, hand } = applyCommands([...acceptBet('grande'), { type: 'winOrdago', team: 'B' }]);

  expect(match).toMatchObject({ vacasB: 1, stonesA: 0, stonesB: 0 });
  expect(hand.lances.grande.stake).toBe(0);
});

test.each([
  [34, 40, false],
  [35, 40, true],
  [24, 30, false],
  [25, 30, true],
])('%i stones of %i is adentro: %s', (stones, pointsPerGame, expected) => {
  expect(isAdentro(stones, pointsPerGame)).toBe(expected);
});
