import { screen } from '@testing-library/react-native';

import { createScoreCommands } from '../matchStates';
import { pressControl, pressControls } from '../renderApp';
import { getLogLabels, getPanelLabels, getStones, renderScoreboard } from '../renderScoreboard';
import { createPlayerChoices } from '../testStorage';

const getHeldBet = (lance) =>
  screen.getByLabelText(`Envido on ${lance}`).props.accessibilityValue.text;

test('a whole hand takes 7 taps and leaves four tagged entries', async () => {
  await renderScoreboard();

  await pressControls(
    'Envido on Chica',
    'Envido on Pares',
    'Count hand',
    'Add 1 to Team A, Grande',
    'Add 2 to Team B, Chica',
    'Add 5 to Team A, Pares',
    'Add 5 to Team B, Juego',
  );

  expect(getStones()).toEqual([6, 7]);
  await pressControls('Actions');
  expect(getLogLabels()).toEqual([
    'Team B, Juego, +5, 6–7',
    'Team A, Pares, +5, 6–2',
    'Team B, Chica, +2, 1–2',
    'Team A, Grande, +1, 1–0',
    'Bet of 2 on Pares, 0–0',
    'Bet of 2 on Chica, 0–0',
  ]);
});

test('at 39–36 grande en paso wins the game ahead of 7 waiting at pares', async () => {
  await renderScoreboard({
    commands: [...createScoreCommands(39, 36), { type: 'holdBet', lance: 'pares', stake: 7 }],
  });

  await pressControls('Count hand', 'Add 1 to Team A, Grande');

  expect(getPanelLabels()).toEqual(['Team A: 0 stones, 1 vaca', 'Team B: 0 stones, 0 vacas']);
  expect(getHeldBet('Pares')).toBeUndefined();
});

test('a double tap does not answer the next lance', async () => {
  const { connection } = await renderScoreboard();
  await pressControls('Count hand');

  await pressControl('Add 1 to Team A, Grande');
  await pressControl('Add 1 to Team A, Chica');

  expect(connection.selectRows('SELECT lance FROM actions')).toEqual([{ lance: 'grande' }]);
});

test('Undo in the count steps back one lance', async () => {
  await renderScoreboard();

  await pressControls('Count hand', 'Add 1 to Team A, Grande', 'Skip chica', 'Undo');

  expect(screen.getByText('Who won chica?')).toBeOnTheScreen();
});

test('the position and the bets of a count survive a force-quit', async () => {
  const app = await renderScoreboard();
  await pressControls('Envido on Chica', 'Envido on Chica', 'Count hand', 'Skip grande');

  await app.forceQuitAndRelaunch();
  await pressControls('Resume', 'Continue count');

  expect(screen.getByLabelText('Add 4 to Team B, Chica')).toBeEnabled();
});

test('a count that was left half way can start over, keeping the bets', async () => {
  await renderScoreboard();
  await pressControls('Count hand', 'Skip grande', 'Close', 'Add 3 to Team A', 'Envido on Chica');

  await pressControls('Continue count', 'Start over', 'Skip grande');

  expect(screen.getByLabelText('Add 2 to Team A, Chica')).toBeEnabled();
});

test('the count opens again for the next hand', async () => {
  await renderScoreboard();
  await pressControls('Count hand', 'Skip grande', 'Skip chica', 'Skip pares', 'Skip juego');

  await pressControls('Count hand');

  expect(screen.getByText('Who won grande?')).toBeOnTheScreen();
});

test('after a refusal only the team that took pares is offered its values', async () => {
  await renderScoreboard();
  await pressControls('Pares', 'Add 1 to Team B, Pares, bet refused');

  await pressControls('Count hand', 'Skip grande', 'Skip chica');

  expect(screen.getAllByLabelText(/to Team B, Pares/)).toHaveLength(6);
  expect(screen.queryAllByLabelText(/to Team A, Pares/)).toHaveLength(0);
});

test('a refused raise pays the held stake at once', async () => {
  await renderScoreboard({ commands: [{ type: 'holdBet', lance: 'chica', stake: 7 }] });

  await pressControls('Chica', 'Add 7 to Team A, Chica, raise refused');

  expect(getStones()).toEqual([7, 0]);
  expect(getHeldBet('Chica')).toBe('Taken by Team A');
});

test('the lance sheet holds any stake', async () => {
  await renderScoreboard();

  await pressControls('Grande', '10 stones', 'One more', 'Hold 11 until the count');

  expect(getHeldBet('Grande')).toBe('11 held');
});

test('the lance sheet clears a held bet', async () => {
  await renderScoreboard();

  await pressControls('Envido on Grande', 'Grande', 'Clear bet');

  expect(getHeldBet('Grande')).toBeUndefined();
});

test('the hint does not return once dismissed', async () => {
  const app = await renderScoreboard();
  await pressControls('Got it');

  await app.forceQuitAndRelaunch();
  await pressControls('Resume');

  expect(screen.queryByLabelText('Got it')).toBeNull();
});

describe('the mano marker', () => {
  test('marks the team when no player is named, and a tap passes it on', async () => {
    await renderScoreboard();
    await pressControls('More options', 'Mano marker', 'Team B');

    await pressControls('Mano: Team B. Pass it on');

    expect(screen.getByLabelText('Mano: Team A. Pass it on')).toBeOnTheScreen();
  });

  test.each([
    ['Marta', ['Ane', 'Marta', 'Luis', 'Jon']],
    ['Jon', ['Ane', 'Jon', 'Luis', 'Marta']],
  ])('follows the seating when %s speaks after Ane', async (nextPlayer, expectedOrder) => {
    await renderScoreboard({
      setup: {
        teamAPlayers: createPlayerChoices('Ane', 'Luis'),
        teamBPlayers: createPlayerChoices('Marta', 'Jon'),
      },
    });
    await pressControls('More options', 'Mano marker', 'Ane', nextPlayer);

    await pressControls(...expectedOrder.map((name) => `Mano: ${name}. Pass it on`));

    expect(screen.getByLabelText('Mano: Ane. Pass it on')).toBeOnTheScreen();
  });
});
