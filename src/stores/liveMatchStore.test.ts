import fc from 'fast-check';

import { commandsArbitrary, rulesArbitrary } from '../../test/commandArbitraries';
import { failStatements } from '../../test/sqlJsConnection';
import { createSetup, createTestStorage } from '../../test/testStorage';
import { createLiveMatchStore, GAME_END_LOCK_MS } from './liveMatchStore';

const clock = { getDate: () => new Date(), getMonotonicMs: () => performance.now() };
const addStones = (team, stones) => ({ type: 'addStones', team, stones });

async function startMatch(rules = {}) {
  const storage = await createTestStorage();
  jest.useFakeTimers({ now: new Date('2027-01-10T20:00:00Z') });
  const store = createLiveMatchStore(storage.repositories.matches, clock);
  await store.getState().start(createSetup(rules));
  return { ...storage, ...store.getState(), getMatchState: () => store.getState().matchState };
}

test('taps that arrive before the first is saved all count, in order', async () => {
  const { dispatch, getMatchState } = await startMatch();

  await Promise.all([1, 2, 3, 5].map((stones) => dispatch(addStones('A', stones))));

  expect(getMatchState().actions.map(({ scoreAAfter }) => scoreAAfter)).toEqual([1, 3, 6, 11]);
});

test('a tap queued behind the one that ends a game does not leak into the next', async () => {
  const { dispatch, getMatchState } = await startMatch();

  await Promise.all([dispatch(addStones('A', 40)), dispatch(addStones('A', 5))]);

  expect(getMatchState().match).toMatchObject({ vacasA: 1, stonesA: 0 });
});

test('the score is not published before the commit', async () => {
  const { dispatch, getMatchState, connection } = await startMatch();
  const stonesByStatement = {};
  connection.beforeStatement = (sql) => (stonesByStatement[sql] = getMatchState().match.stonesA);

  await dispatch(addStones('A', 5));

  expect(stonesByStatement.COMMIT).toBe(0);
});

test('a tap after a failed one is computed from the last saved score', async () => {
  const { dispatch, getMatchState, connection } = await startMatch();
  failStatements(connection, /COMMIT/);
  await expect(dispatch(addStones('A', 5))).rejects.toThrow();
  connection.beforeStatement = null;

  await dispatch(addStones('A', 1));

  expect(getMatchState().match.stonesA).toBe(1);
});

test('a second start does not abandon the match that the first began', async () => {
  const { start, connection } = await startMatch();

  await start(createSetup());

  expect(connection.selectRows('SELECT status FROM matches')).toEqual([{ status: 'in_progress' }]);
});

test('a clock set backwards does not change the match time', async () => {
  const { timer, dispatch, getMatchState } = await startMatch();
  timer.start();
  jest.advanceTimersByTime(5000);
  jest.setSystemTime(new Date('2020-01-01'));

  await dispatch(addStones('A', 1));

  expect(getMatchState().match.activeMs).toBe(5000);
});

test('reloading from the database gives the same state after any commands', () =>
  fc.assert(
    fc.asyncProperty(rulesArbitrary, commandsArbitrary, async (rules, commands) => {
      const { timer, dispatch, getMatchState, repositories } = await startMatch(rules);
      timer.start();
      for (const command of commands) {
        await dispatch(command);
        jest.advanceTimersByTime(GAME_END_LOCK_MS);
      }
      const expectedState = getMatchState();
      expect(await repositories.matches.findMatchState(expectedState.match.id)).toEqual(
        expectedState,
      );
    }),
    { numRuns: 40 },
  ));
