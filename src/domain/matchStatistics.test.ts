import { createTestStorage, playMatch } from '../../test/testStorage';
import { listGameProgress, listLanceTotals } from './matchStatistics';

const UNDO = { type: 'undo' };
const addStones = (team, stones) => ({ type: 'addStones', team, stones });
const awardLance = (team, lance, stones) => ({ type: 'awardLance', team, lance, stones });

async function playActions(...commands) {
  const { actions } = await playMatch(await createTestStorage(), { pointsPerGame: 30 }, commands);
  return actions;
}

describe('listGameProgress', () => {
  test('a game runs from 0–0 to its closing score, without bets or undone actions', async () => {
    const actions = await playActions(
      addStones('A', 5),
      { type: 'addEnvido', lance: 'grande' },
      addStones('B', 2),
      UNDO,
      awardLance('B', 'pares', 35),
    );

    const [game] = listGameProgress(actions, 30);

    expect(game.scores).toEqual([
      { A: 0, B: 0 },
      { A: 5, B: 0 },
      { A: 5, B: 30 },
    ]);
    expect(game.result).toMatchObject({ winner: 'B', isOrdago: false });
  });

  test('an órdago on the first hand is a game at 0–0', async () => {
    const actions = await playActions({ type: 'winOrdago', team: 'A' });

    expect(listGameProgress(actions, 30)).toMatchObject([
      { game: 1, finalScore: { A: 0, B: 0 }, result: { winner: 'A', isOrdago: true } },
    ]);
  });

  test('a game whose vaca was undone has no result, and the next one is not listed', async () => {
    const actions = await playActions(
      addStones('B', 2),
      addStones('A', 30),
      addStones('A', 1),
      UNDO,
      UNDO,
    );

    expect(listGameProgress(actions, 30)).toMatchObject([
      { game: 1, finalScore: { A: 0, B: 2 }, result: null },
    ]);
  });
});

describe('listLanceTotals', () => {
  test('sums each lance by team, without untagged stones or undone actions', async () => {
    const actions = await playActions(
      awardLance('A', 'grande', 2),
      addStones('A', 5),
      awardLance('A', 'grande', 3),
      awardLance('B', 'chica', 10),
      UNDO,
      { type: 'refuseBet', bettor: 'B', lance: 'juego' },
    );

    expect(listLanceTotals(actions)).toEqual([
      { lance: 'grande', A: 5, B: 0 },
      { lance: 'chica', A: 0, B: 0 },
      { lance: 'pares', A: 0, B: 0 },
      { lance: 'juego', A: 0, B: 1 },
    ]);
  });

  test('counts a winning payment up to the target, and the next game from zero', async () => {
    const actions = await playActions(
      addStones('A', 28),
      awardLance('A', 'pares', 10),
      awardLance('A', 'pares', 3),
    );

    expect(listLanceTotals(actions)).toContainEqual({ lance: 'pares', A: 5, B: 0 });
  });
});
