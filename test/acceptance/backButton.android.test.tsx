import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, flushUpdates, pressControls, renderApp, typeText } from '../renderApp';
import { renderScoreboard } from '../renderScoreboard';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
  await advanceTime(500);
}

test.each([
  [['Grande']],
  [['Count hand']],
  [['ÓRDAGO']],
  [['Actions']],
  [['More options']],
  [['More options', 'Mano marker']],
  [['More options', 'Notes']],
  [['More options', 'Rename teams']],
  [['More options', 'Abandon']],
])('back closes %j and stays on the Scoreboard', async (labels) => {
  await renderScoreboard();
  await pressControls(...labels);
  expect(screen.queryByLabelText('Add 1 to Team A')).toBeNull();

  await pressBackButton();

  expect(screen.getByLabelText('Add 1 to Team A')).toBeOnTheScreen();
});

test('back closes the player picker and stays on Setup', async () => {
  await renderApp();
  await pressControls('New match', 'Add player to Team A');

  await pressBackButton();

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('back on the End screen saves the notes and goes to Play', async () => {
  const { connection } = await renderScoreboard({ setup: { vacasToWin: 1 } });
  await pressControls('ÓRDAGO', 'Team A won the órdago');
  await typeText('Notes', 'Close one');

  await pressBackButton();

  expect(connection.selectRows('SELECT notes FROM matches')).toEqual([{ notes: 'Close one' }]);
  expect(screen.getByLabelText('Play')).toBeSelected();
});
