import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { palettes } from '@/theme';

import { createFakeCache, createFakeLocationService } from '../fakeServices';
import { flushUpdates, pressControls, renderApp } from '../renderApp';
import { failStatements } from '../sqlJsConnection';
import { createTestStorage } from '../testStorage';

const DENIED_NOTICE = /does not let Duples use its location/;

async function openSettings(services = {}) {
  const app = await renderApp({ services });
  await pressControls('Settings');
  return app;
}

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

/** On iOS the picker is a wheel in a sheet. */
async function pickDefaultVacas(vacaCount) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressControls('Default vacas goal');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', String(vacaCount - 1), vacaCount - 1);
  await flushUpdates();
  if (isWheel) await pressControls('Done');
}

async function setAppState(appState) {
  AppState.currentState = appState;
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(appState);
    }
  });
  await flushUpdates();
}

test('the theme options are System, Dark and OLED black', async () => {
  await openSettings();

  const options = within(screen.getByLabelText('Theme')).getAllByRole('radio');

  expect(options.map(({ props }) => props.accessibilityLabel)).toEqual([
    'System',
    'Dark',
    'OLED black',
  ]);
});

test('acceptance check 11: OLED black makes the Scoreboard background pure black', async () => {
  await openSettings();

  await pressControls('OLED black', 'Back', 'New match', 'Start');

  expect(screen.getByTestId('scoreboard')).toHaveStyle({ backgroundColor: '#000000' });
});

test('the default points and vacas goal are those of the next match', async () => {
  const { connection } = await openSettings();
  await pressControls('30');
  await pickDefaultVacas(5);

  await pressControls('Back', 'New match', 'Start');

  expect(connection.selectRows('SELECT pointsPerGame, vacasToWin FROM matches')).toEqual([
    { pointsPerGame: 30, vacasToWin: 5 },
  ]);
});

test('a theme applies at once', async () => {
  await openSettings();
  expect(screen.getByText('Settings')).toHaveStyle({ color: palettes.light.onSurface });

  await pressControls('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: palettes.dark.onSurface });
});

test('a language applies at once and survives a relaunch', async () => {
  const app = await openSettings();
  await pressControls('Español');
  expect(screen.getByText('Ajustes')).toBeOnTheScreen();

  await app.forceQuitAndRelaunch();

  expect(screen.getByLabelText('Jugar')).toBeOnTheScreen();
});

test('every setting survives a relaunch', async () => {
  const app = await openSettings();
  await pressControls('OLED black', 'Haptics', 'Voice', '30', 'Location');
  await pickDefaultVacas(5);

  await app.forceQuitAndRelaunch();
  await pressControls('Settings');

  expect(getRadio('OLED black')).toBeChecked();
  expect(getSwitch('Haptics')).not.toBeChecked();
  expect(getSwitch('Voice')).toBeChecked();
  expect(getRadio('30')).toBeChecked();
  expect(getSwitch('Location')).not.toBeChecked();
  expect(await app.repositories.settings.getSettings()).toMatchObject({ defaultVacas: 5 });
});

test('a setting that cannot be saved is reported and not applied', async () => {
  const { connection } = await openSettings();
  failStatements(connection, /INTO settings/);

  await pressControls('Voice');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getSwitch('Voice')).not.toBeChecked();
});

test('the cache themes the frame before the database opens, and then SQLite wins', async () => {
  const storage = await createTestStorage();
  await storage.repositories.settings.updateSettings({ theme: 'system' });
  const cache = createFakeCache();
  await cache.setItem('settings', JSON.stringify({ theme: 'oled' }));
  let finishOpening;
  const openConnection = () => new Promise((resolve) => (finishOpening = resolve));
  await renderApp({ storage, services: { cache, openConnection } });
  expect(screen.getByLabelText('Loading').props.color).toBe(palettes.oled.primary);

  finishOpening(storage.connection);
  await pressControls('Settings');

  expect(screen.getByText('Settings')).toHaveStyle({ color: palettes.light.onSurface });
  expect(JSON.parse(await cache.getItem('settings'))).toMatchObject({ theme: 'system' });
});

describe('the location permission', () => {
  test('is not requested or mentioned by opening Settings', async () => {
    const { services } = await openSettings();

    expect(services.location.requestPermission).not.toHaveBeenCalled();
    expect(screen.queryByText(DENIED_NOTICE)).not.toBeOnTheScreen();
  });

  test('once denied, is explained with a link to the phone’s settings', async () => {
    const location = createFakeLocationService('deny');
    await location.requestPermission();
    const { services } = await openSettings({ location });

    await pressControls('Open phone settings');

    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
    expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('is read again when the app returns to the foreground', async () => {
    const getPermissionStatus = jest.fn().mockResolvedValue('denied');
    await openSettings({ location: { ...createFakeLocationService('fix'), getPermissionStatus } });
    await setAppState('background');
    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
    getPermissionStatus.mockResolvedValue('granted');

    await setAppState('active');

    expect(screen.queryByText(DENIED_NOTICE)).not.toBeOnTheScreen();
  });
});

test('the Backup row opens Backup', async () => {
  await openSettings();

  await pressControls(/^Backup/);

  expect(screen.getByLabelText('Export a backup')).toBeOnTheScreen();
});

test('About gives the version and the credits', async () => {
  await openSettings();

  await pressControls(/^About/);

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
  expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
});

test('Privacy lists each way in which data can leave the phone', async () => {
  await openSettings();

  await pressControls(/^Privacy/);

  for (const topic of [
    'Share summary',
    'Share standings or a round',
    'Export a backup',
    'Show map',
    'Open in maps',
    'Location provider',
    'Speech engine',
    'System backup',
  ]) {
    expect(screen.getByText(topic)).toBeOnTheScreen();
  }
});
