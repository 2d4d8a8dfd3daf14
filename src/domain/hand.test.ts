import { applyCommands, createScoreCommands } from '../../test/matchStates';
import { LANCES } from './action';
import { getCountLance, INITIAL_HAND } from './hand';

const addEnvido = (lance) => ({ type: 'addEnvido', lance });
const skipLance = (lance) => ({ type: 'skipLance', lance });
const refuseBet = (bettor, lance) => ({ type: 'refuseBet', bettor, lance });
const countLance = (team, lance, holding = 'bestHand') => ({
  type: 'countLance',
  team,
  lance,
  holding,
});

describe('pending bets', () => {
  test('each envido adds 2', () => {
    const { hand } = applyCommands([addEnvido('chica'), addEnvido('chica')]);

    expect(hand.lances.chica.stake).toBe(4);
  });

  test('a bet of the whole target waits for the count', () => {
    const { match, hand } = applyCommands([{ type: 'holdBet', lance: 'pares', stake: 40 }]);

    expect([match.currentGame, hand.lances.pares.stake]).toEqual([1, 40]);
  });

  test.each([
    { type: 'clearLance', lance: 'chica' },
    { type: 'awardLance', team: 'A', lance: 'chica', stones: 2 },
  ])('$type clears the bet', (command) => {
    expect(applyCommands([addEnvido('chica'), command]).hand).toEqual(INITIAL_HAND);
  });

  test('a refusal replaces the bet with the team that took the lance', () => {
    const { hand } = applyCommands([addEnvido('pares'), refuseBet('B', 'pares')]);

    expect(hand.lances.pares).toEqual({ stake: 0, takenBy: 'B' });
  });

  test('a refusal that reaches the target ends the game ahead of a waiting bet', () => {
    const { match, hand } = applyCommands([
      ...createScoreCommands(39, 39),
      addEnvido('grande'),
      refuseBet('B', 'chica'),
    ]);

    expect(match.vacasB).toBe(1);
    expect(hand).toEqual(INITIAL_HAND);
  });
});

describe('the count', () => {
  test('starts at pares when grande and chica were refused', () => {
    const { hand } = applyCommands([refuseBet('A', 'grande'), refuseBet('B', 'chica')]);

    expect(getCountLance(hand)).toBe('pares');
  });

  test('does not pay the team that refused', () => {
    const { match } = applyCommands([
      refuseBet('A', 'pares'),
      skipLance('grande'),
      skipLance('chica'),
      countLance('B', 'pares', 'duples'),
    ]);

    expect(match.stonesB).toBe(0);
  });

  test('ignores a second answer for the same lance', () => {
    const { match } = applyCommands([countLance('A', 'grande'), countLance('A', 'grande')]);

    expect(match.stonesA).toBe(1);
  });

  test('starts again when a lance already counted gets a new bet', () => {
    const { hand } = applyCommands([skipLance('grande'), skipLance('chica'), addEnvido('chica')]);

    expect(getCountLance(hand)).toBe('grande');
  });

  test('moves on when the lance that it waits for is awarded from its sheet', () => {
    const award = { type: 'awardLance', team: 'A', lance: 'chica', stones: 2 };

    expect(getCountLance(applyCommands([skipLance('grande'), award]).hand)).toBe('pares');
  });

  test('keeps its position when a lance still to come gets a bet', () => {
    const { hand } = applyCommands([skipLance('grande'), addEnvido('pares')]);

    expect(getCountLance(hand)).toBe('chica');
  });
});

describe('the mano', () => {
  const setMano = (seat) => ({ type: 'setMano', seat });

  test.each([
    ['a counted hand', LANCES.map(skipLance)],
    ['an ended game', [{ type: 'winOrdago', team: 'A' }]],
    ['a count that ends the game', [...createScoreCommands(39, 1), countLance('A', 'grande')]],
    ['a tap', [{ type: 'passMano' }]],
  ])('moves one seat after %s', (_cause, commands) => {
    expect(applyCommands([setMano(3), ...commands]).hand.manoSeat).toBe(0);
  });

  test('stays hidden until it is set', () => {
    expect(applyCommands(LANCES.map(skipLance)).hand.manoSeat).toBeNull();
  });
});
