import fc from 'fast-check';

import { commandsArbitrary, rulesArbitrary } from '../../test/commandArbitraries';
import {
  ACTION_TIME,
  applyCommands,
  createInitialState,
  createScoreCommands,
} from '../../test/matchStates';
import { isEffective } from './action';
import { getGameResults, getLogRows } from './gameLog';
import { applyAction, createMatchState } from './scoring';

const UNDO = { type: 'undo' };
const ORDAGO_FOR_A = { type: 'winOrdago', team: 'A' };
const addStones = (team, stones) => ({ type: 'addStones', team, stones });

test('stones beyond the target do not carry into the next game', () => {
  const { match } = applyCommands([...createScoreCommands(38, 10), addStones('A', 5)]);

  expect(match).toMatchObject({ stonesA: 0, stonesB: 0, vacasA: 1, vacasB: 0, currentGame: 2 });
});

test('the action that ends a game logs the closing score', () => {
  const { actions } = applyCommands([...createScoreCommands(38, 10), addStones('A', 5)]);

  expect(actions.at(-1)).toMatchObject({ game: 1, scoreAAfter: 40, scoreBAfter: 10 });
});

test('a correction at zero does not reach into the previous game', () => {
  const state = applyCommands([addStones('A', 40)]);

  expect(applyAction(state, { type: 'subtractStone', team: 'A' }, ACTION_TIME)).toBeNull();
});

test('a finished match accepts no more stones', () => {
  const state = applyCommands([ORDAGO_FOR_A], createInitialState({ vacasToWin: 1 }));

  expect(applyAction(state, addStones('B', 1), ACTION_TIME)).toBeNull();
});

test('undo reopens a finished match', () => {
  const { match } = applyCommands(
    [addStones('B', 7), ORDAGO_FOR_A, UNDO],
    createInitialState({ vacasToWin: 1 }),
  );

  expect(match).toMatchObject({ status: 'in_progress', winner: null, endedAt: null, stonesB: 7 });
});

test('an abandoned match cannot be undone', () => {
  const { match, actions } = applyCommands([addStones('A', 1)]);
  const state = createMatchState({ ...match, status: 'abandoned' }, actions);

  expect(applyAction(state, UNDO, ACTION_TIME)).toBeNull();
});

test('a clock set backwards does not end a match before its start', () => {
  const initial = createInitialState({ vacasToWin: 1, startedAt: '2027-06-01T00:00:00.000Z' });

  expect(applyCommands([ORDAGO_FOR_A], initial).match.endedAt).toBe(initial.match.startedAt);
});

test('game results leave out a game whose end was undone', () => {
  const { actions } = applyCommands([addStones('B', 3), ORDAGO_FOR_A, addStones('B', 40), UNDO]);

  expect(getGameResults(actions, 40)).toEqual([
    { game: 1, winner: 'A', isOrdago: true, stonesA: 0, stonesB: 3 },
  ]);
});

test('the log has one heading per game, also after an undo across a vaca', () => {
  const { actions } = applyCommands([ORDAGO_FOR_A, addStones('B', 1), UNDO, UNDO, ORDAGO_FOR_A]);

  const headings = getLogRows(actions, 'oldestFirst').filter(({ type }) => type === 'game');
  expect(headings.map(({ game }) => game)).toEqual([1, 2]);
});

describe('for any sequence of commands', () => {
  function checkProperty(checkState) {
    fc.assert(
      fc.property(rulesArbitrary, commandsArbitrary, (rules, commands) => {
        const initial = createInitialState(rules);
        checkState(applyCommands(commands, initial), initial);
      }),
    );
  }

  test('stones stay from zero to below the target', () => {
    checkProperty(({ match }) => {
      expect(Math.min(match.stonesA, match.stonesB)).toBeGreaterThanOrEqual(0);
      expect(Math.max(match.stonesA, match.stonesB)).toBeLessThan(match.pointsPerGame);
    });
  });

  test('stones equal the sum of the effective actions of the current game', () => {
    checkProperty(({ match, actions }) => {
      const sumStones = (team) =>
        actions
          .filter((action) => isEffective(action) && action.game === match.currentGame)
          .reduce((sum, action) => sum + (action.team === team ? action.delta : 0), 0);
      expect([match.stonesA, match.stonesB]).toEqual([sumStones('A'), sumStones('B')]);
    });
  });

  test('every ended game is one vaca', () => {
    checkProperty(({ match, actions }) => {
      expect(match.vacasA + match.vacasB).toBe(match.currentGame - 1);
      expect(getGameResults(actions, match.pointsPerGame)).toHaveLength(match.currentGame - 1);
    });
  });

  test('the match is finished exactly when a team has the goal', () => {
    checkProperty(({ match }) => {
      const hasGoal = Math.max(match.vacasA, match.vacasB) >= match.vacasToWin;
      expect(match.status).toBe(hasGoal ? 'finished' : 'in_progress');
    });
  });

  test('undoing them all returns to the start', () => {
    checkProperty((state, initial) => {
      const undone = applyCommands(
        state.actions.map(() => UNDO),
        state,
      );
      expect({ ...undone, actions: [] }).toEqual(initial);
    });
  });

  test('undoing the last one restores the score and the hand before it', () => {
    fc.assert(
      fc.property(commandsArbitrary, (commands) => {
        let state = createInitialState();
        for (const command of commands) {
          const next = applyCommands([command], state);
          if (next !== state && command.type !== 'undo') {
            const { match, hand } = applyCommands([UNDO], next);
            expect({ match, hand }).toEqual({ match: state.match, hand: state.hand });
          }
          state = next;
        }
      }),
      { numRuns: 30 },
    );
  });
});
