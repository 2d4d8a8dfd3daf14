import { fireEvent, screen } from '@testing-library/react-native';

import { LOCATION_TIMEOUT_MS } from '@/services/device/location';

import { createFakeLocationService, FAKE_FIX } from '../fakeServices';
import { advanceTime, pressControls, renderApp, typeText } from '../renderApp';
import { getPanelLabels } from '../renderScoreboard';
import { createOrdagos, createPlayerChoices, createTestStorage, playMatch } from '../testStorage';

const SEARCH_LABEL = 'Search or type a name';

async function renderAfterOneMatch(options) {
  const storage = await createTestStorage();
  const setup = { teamAName: 'Primos', teamAPlayers: createPlayerChoices('José'), vacasToWin: 1 };
  await playMatch(storage, setup, createOrdagos('A'));
  return renderApp({ storage, ...options });
}

async function submitPlayerName(name) {
  await typeText(SEARCH_LABEL, name);
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
}

test('acceptance check 10: equal team names disable Start and say why', async () => {
  await renderApp();
  await pressControls('New match');

  await typeText('Team B', 'team a ');

  expect(screen.getByText('Team names must differ')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start')).toBeDisabled();
});

test('two taps start a match to 40, first to 3', async () => {
  const { connection } = await renderApp();

  await pressControls('New match', 'Start');

  expect(getPanelLabels()).toEqual(['Team A: 0 stones, 0 vacas', 'Team B: 0 stones, 0 vacas']);
  expect(connection.selectRows('SELECT pointsPerGame, vacasToWin FROM matches')).toEqual([
    { pointsPerGame: 40, vacasToWin: 3 },
  ]);
});

test('typing " josé" selects the existing José', async () => {
  const { connection } = await renderAfterOneMatch();
  await pressControls('New match', 'Add player to Team B');

  await submitPlayerName(' josé');
  await pressControls('Done');
  expect(screen.getByLabelText('Remove José')).toBeOnTheScreen();
  await pressControls('Start');

  expect(connection.selectRows('SELECT name FROM players')).toEqual([{ name: 'José' }]);
});

test('four typed names fill both teams in order', async () => {
  const { repositories } = await renderApp();
  await pressControls('New match', 'Add player to Team A');

  for (const name of ['Ane', 'Luis', 'Marta', 'Jon']) await submitPlayerName(name);
  await pressControls('Start');

  expect((await repositories.matches.findMatchInProgress()).match).toMatchObject({
    teamAPlayers: [{ name: 'Ane' }, { name: 'Luis' }],
    teamBPlayers: [{ name: 'Marta' }, { name: 'Jon' }],
  });
});

test('a player cannot be typed into both teams', async () => {
  await renderApp();
  await pressControls('New match', 'Add player to Team A');
  await submitPlayerName('Ane');

  await typeText(SEARCH_LABEL, 'ane');

  expect(screen.getByText('ane is already in this match')).toBeOnTheScreen();
});

test('going back asks before typed names are lost', async () => {
  await renderApp();
  await pressControls('New match');
  await typeText('Team A', 'Primos');

  await pressControls('Back', 'Keep editing');

  expect(screen.getByLabelText('Team A')).toHaveDisplayValue('Primos');
});

test('Play again starts the last line-up in one tap', async () => {
  await renderAfterOneMatch();

  await pressControls(/^Play again/);

  expect(getPanelLabels()[0]).toBe('Primos: 0 stones, 0 vacas');
});

test('Play again opens Setup, filled in, when a player has been archived', async () => {
  const { connection } = await renderAfterOneMatch();
  connection.sqlite.exec('UPDATE players SET archived = 1');

  await pressControls(/^Play again/);

  expect(screen.getByLabelText('Team A')).toHaveDisplayValue('Primos');
  expect(screen.getByText(/is archived/)).toBeOnTheScreen();
});

describe('location', () => {
  const getSavedLatitude = ({ connection }) =>
    connection.selectRows('SELECT lat FROM matches')[0].lat;

  async function startWithFixAfter(delayMs) {
    const getCurrentFix = () => new Promise((resolve) => setTimeout(resolve, delayMs, FAKE_FIX));
    const location = { ...createFakeLocationService('fix'), getCurrentFix };
    const app = await renderApp({ services: { location } });
    await pressControls('New match', 'Start', 'Add 1 to Team A');
    await advanceTime(delayMs);
    return app;
  }

  test('is attached when the fix arrives during play', async () => {
    expect(getSavedLatitude(await startWithFixAfter(5000))).toBe(FAKE_FIX.lat);
  });

  test('is ignored when the fix arrives after the timeout', async () => {
    expect(getSavedLatitude(await startWithFixAfter(LOCATION_TIMEOUT_MS + 1))).toBeNull();
  });

  test('that never resolves does not hold up the Scoreboard', async () => {
    await renderApp({ services: { location: createFakeLocationService('pending') } });

    await pressControls('New match', 'Start', 'Add 1 to Team A');

    expect(getPanelLabels()[0]).toBe('Team A: 1 stone, 0 vacas');
  });

  test('permission is asked once', async () => {
    const location = createFakeLocationService('deny');
    await renderAfterOneMatch({ services: { location } });

    await pressControls(/^Play again/, 'ÓRDAGO', 'Primos won the órdago', 'Rematch');

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not asked for when the setting is off', async () => {
    const storage = await createTestStorage();
    await storage.repositories.settings.updateSettings({ locationEnabled: false });
    const { services } = await renderApp({ storage });

    await pressControls('New match', 'Start');

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });
});
