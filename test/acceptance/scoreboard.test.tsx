import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createScoreCommands } from '../matchStates';
import { advanceTime, pressControl, pressControls, typeText } from '../renderApp';
import { getLogLabels, getPanelLabels, getStones, renderScoreboard } from '../renderScoreboard';
import { failStatements } from '../sqlJsConnection';
import { createOrdagos } from '../testStorage';

const renderNearTarget = (options) =>
  renderScoreboard({
    setup: { pointsPerGame: 30 },
    commands: createScoreCommands(28, 10),
    ...options,
  });

test('acceptance check 2: +5 at 28–10 of 30 gives a vaca and starts game 2', async () => {
  await renderNearTarget();

  await pressControl('Add 5 to Team A');

  expect(getPanelLabels()).toEqual(['Team A: 0 stones, 1 vaca', 'Team B: 0 stones, 0 vacas']);
  expect(screen.getByRole('heading', { name: 'Game 2' })).toBeOnTheScreen();
  expect(screen.getByText('Vaca para Team A')).toBeOnTheScreen();
});

test('acceptance check 3: an órdago at 2–1 opens the End screen at 3–1', async () => {
  await renderScoreboard({ commands: createOrdagos('ABA') });

  await pressControls('ÓRDAGO');
  expect(screen.getByText('Who won the órdago?')).toBeOnTheScreen();
  await pressControls('Team A won the órdago');

  expect(screen.getByText('Team A win')).toBeOnTheScreen();
  expect(screen.getByText(/^3\s–\s1$/)).toBeOnTheScreen();
});

test('acceptance check 4: 5 for B through the Grande chip is tagged in the log', async () => {
  const { connection } = await renderScoreboard();

  await pressControls('Grande', '5 stones', 'Add 5 to Team B, Grande');

  expect(getStones()).toEqual([0, 5]);
  expect(connection.selectRows('SELECT team, kind, lance, delta FROM actions')).toEqual([
    { team: 'B', kind: 'lance', lance: 'grande', delta: 5 },
  ]);
});

test('acceptance check 5: Undo right after a vaca restores stones, vacas and game', async () => {
  await renderNearTarget();
  await pressControl('Add 5 to Team A');

  await pressControl('Undo');

  expect(getPanelLabels()).toEqual(['Team A: 28 stones, 0 vacas', 'Team B: 10 stones, 0 vacas']);
  expect(screen.getByRole('heading', { name: 'Game 1' })).toBeOnTheScreen();
});

test('acceptance check 6: a match with 12 actions resumes after a force-quit', async () => {
  const app = await renderScoreboard();
  for (let round = 0; round < 6; round += 1) {
    await pressControls('Add 2 to Team A', 'Add 3 to Team B');
  }

  await app.forceQuitAndRelaunch();
  await pressControls('Resume');

  expect(getStones()).toEqual([12, 18]);
  await pressControls('Actions');
  expect(getLogLabels()).toHaveLength(12);
});

test('−1 is disabled at zero', async () => {
  await renderScoreboard();

  expect(screen.getByLabelText('Subtract 1 from Team A')).toBeDisabled();
});

test('the keys are disabled for 500 ms after a game ends', async () => {
  await renderNearTarget();
  await pressControl('Add 5 to Team A');

  await advanceTime(480);
  expect(screen.getByLabelText('Add 5 to Team A')).toBeDisabled();
  await advanceTime(20);
  expect(screen.getByLabelText('Add 5 to Team A')).toBeEnabled();
});

test('the log shows the closing score of a game', async () => {
  await renderNearTarget();

  await pressControls('Add 5 to Team A', 'Actions');

  expect(getLogLabels()[0]).toBe('Team A, +5, 30–10, Vaca');
});

test('an undone action stays in the log, struck through', async () => {
  await renderScoreboard();

  await pressControls('Add 3 to Team B', 'Undo', 'Actions');

  expect(screen.getByText('+3')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a failed write leaves the score as it was and says so', async () => {
  const { connection } = await renderNearTarget();
  failStatements(connection, /UPDATE matches/);

  await pressControl('Add 1 to Team B');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getStones()).toEqual([28, 10]);
});

test('a panel says Adentro with five stones to go', async () => {
  await renderScoreboard({ commands: createScoreCommands(34, 10) });
  expect(screen.queryByText('Adentro')).toBeNull();

  await pressControl('Add 1 to Team A');

  expect(screen.getByText('Adentro')).toBeOnTheScreen();
});

describe('feedback', () => {
  test('an add is a light impact and a vaca a heavy one', async () => {
    const { services } = await renderNearTarget();

    await pressControls('Add 1 to Team A', 'Add 1 to Team A');

    expect(services.haptics.playImpact.mock.calls).toEqual([['light'], ['heavy']]);
  });

  test('the voice speaks the score and then the vaca', async () => {
    const { services } = await renderNearTarget({ settings: { voice: true } });

    await pressControls('Add 1 to Team A', 'Add 1 to Team A');

    expect(services.speech.speak.mock.calls).toEqual([
      ['Team A 29, Team B 10', 'en'],
      ['Vaca para Team A', 'es'],
    ]);
  });

  test('haptics and voice are silent when turned off', async () => {
    const { services } = await renderNearTarget({ settings: { voice: false, haptics: false } });

    await pressControls('Add 5 to Team A');

    expect(services.haptics.playImpact).not.toHaveBeenCalled();
    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  test('a speech engine that throws does not stop the score', async () => {
    const speak = () => {
      throw new Error('no engine');
    };
    await renderScoreboard({ settings: { voice: true }, services: { speech: { speak } } });

    await pressControls('Add 1 to Team A', 'Add 1 to Team A');

    expect(getStones()).toEqual([2, 0]);
  });

  test('a name that looks like a template is spoken as it was typed', async () => {
    const teamAName = '{{team}} $t(x) 🃏';
    const { services } = await renderNearTarget({
      setup: { teamAName, pointsPerGame: 30 },
      settings: { voice: true },
    });

    await pressControls(`Add 5 to ${teamAName}`);

    expect(services.speech.speak).toHaveBeenCalledWith(`Vaca para ${teamAName}`, 'es');
  });

  test('screen readers hear the new score', async () => {
    await renderNearTarget();

    await pressControl('Add 2 to Team B');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Team A 28, Team B 12',
    );
  });
});

describe('the menu', () => {
  test('renames the teams', async () => {
    await renderScoreboard();
    await pressControls('More options', 'Rename teams');

    await typeText('Team B', '  La  Peña ');
    await pressControls('Save');

    expect(getPanelLabels()[1]).toBe('La Peña: 0 stones, 0 vacas');
  });

  test('saves notes', async () => {
    const { connection } = await renderScoreboard();
    await pressControls('More options', 'Notes');

    await typeText('Notes', "Luis's 100% farol");
    await pressControl('Done');

    expect(connection.selectRows('SELECT notes FROM matches')[0].notes).toBe("Luis's 100% farol");
  });

  test('abandons the match only once that is confirmed', async () => {
    const { connection } = await renderScoreboard();
    const getStatus = () => connection.selectRows('SELECT status FROM matches')[0].status;

    await pressControls('More options', 'Abandon');
    expect(getStatus()).toBe('in_progress');
    await pressControls('Abandon');

    expect(getStatus()).toBe('abandoned');
    expect(screen.getByLabelText('New match')).toBeOnTheScreen();
  });
});
