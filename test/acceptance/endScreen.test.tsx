import { screen } from '@testing-library/react-native';

import { createScoreCommands } from '../matchStates';
import { advanceTime, pressControl, pressControls, typeText } from '../renderApp';
import { getPanelLabels, renderScoreboard } from '../renderScoreboard';
import { failStatements } from '../sqlJsConnection';
import { createOrdagos, createPlayerChoices } from '../testStorage';

/** Team A wins 2–0: by an órdago, then 30–10. The End screen's buttons are still locked. */
async function winMatch() {
  const app = await renderScoreboard({
    setup: {
      teamAName: 'Primos',
      teamAPlayers: createPlayerChoices('Ane', 'Luis'),
      pointsPerGame: 30,
      vacasToWin: 2,
    },
    commands: [...createOrdagos('A'), ...createScoreCommands(28, 10)],
  });
  await pressControl('Add 5 to Primos');
  return app;
}

async function renderEndScreen() {
  const app = await winMatch();
  await advanceTime(500);
  return app;
}

test('acceptance check 7: Rematch starts the same teams and rules at 0–0', async () => {
  const { repositories } = await renderEndScreen();
  const finishedMatch = await repositories.matches.findLastMatch();

  await pressControls('Rematch');

  expect(getPanelLabels()).toEqual(['Primos: 0 stones, 0 vacas', 'Team B: 0 stones, 0 vacas']);
  expect((await repositories.matches.findMatchInProgress()).match).toMatchObject({
    teamAPlayers: finishedMatch.teamAPlayers,
    pointsPerGame: 30,
    vacasToWin: 2,
    rematchOf: finishedMatch.id,
  });
});

test('it shows the winners, each game, the duration and the location', async () => {
  await renderEndScreen();

  for (const text of [
    'Primos win',
    'Ane and Luis',
    '0–0 Órdago',
    '30–10',
    '1 min',
    'No location',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a double tap on the winning key does not start a rematch', async () => {
  const { repositories } = await winMatch();

  await pressControl('Rematch');

  expect(await repositories.matches.findMatchInProgress()).toBeNull();
});

test('Undo reopens the match', async () => {
  await renderEndScreen();

  await pressControls('Undo last action');

  expect(getPanelLabels()).toEqual(['Primos: 28 stones, 1 vaca', 'Team B: 10 stones, 0 vacas']);
});

test('Done goes to History', async () => {
  await renderEndScreen();

  await pressControls('Done');

  expect(screen.getByLabelText('History')).toBeSelected();
});

test.each(['Rematch', 'New match', 'Done', 'Undo last action'])(
  'notes are saved when the user leaves by %s',
  async (label) => {
    const { connection } = await renderEndScreen();
    await typeText('Notes', 'Close one');

    await pressControl(label);

    expect(connection.selectRows("SELECT 1 FROM matches WHERE notes = 'Close one'")).toHaveLength(
      1,
    );
  },
);

test('notes that cannot be saved keep the screen open', async () => {
  const { connection } = await renderEndScreen();
  await typeText('Notes', 'Close one');
  failStatements(connection, /notes/);

  await pressControls('Done');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Close one');
});
