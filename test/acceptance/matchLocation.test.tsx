import { fireEvent, screen } from '@testing-library/react-native';

import { getTileIndex } from '@/domain/mapTiles';

import { createFakeLocationService, FAKE_FIX } from '../fakeServices';
import { savePastMatch } from '../historyFixtures';
import { advanceTime, pressControl, pressControls, renderApp } from '../renderApp';
import { createTestStorage } from '../testStorage';

const COORDINATES = '42.8125° N, 1.6458° W';
const MAP_LABEL = 'Map of where the match was played';

function queryTiles() {
  return screen.queryAllByTestId('map-tile', { includeHiddenElements: true });
}

function finishLoading(tiles) {
  for (const tile of tiles) fireEvent(tile, 'load', { nativeEvent: {} });
}

test('acceptance check 9: with location denied, a match saves and shows "No location"', async () => {
  const location = createFakeLocationService('deny');
  const { connection } = await renderApp({ services: { location } });
  await pressControls('New match', 'Start');
  for (let game = 1; game <= 3; game += 1) await pressControls('ÓRDAGO', 'Team A won the órdago');

  await pressControls('Done', /^Team A 3, Team B 0/);

  expect(screen.getByLabelText('Share summary')).toBeOnTheScreen();
  expect(screen.getByText('No location')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show map')).not.toBeOnTheScreen();
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
  expect(connection.selectRows('SELECT status, lat, lon FROM matches')).toEqual([
    { status: 'finished', lat: null, lon: null },
  ]);
});

describe('a match with a location', () => {
  let services;

  beforeEach(async () => {
    const storage = await createTestStorage();
    await storage.repositories.matches.saveLocation(await savePastMatch(storage), FAKE_FIX);
    ({ services } = await renderApp({ storage }));
    await pressControls('History', /^Primos 3/);
  });

  test('requests no tile before the tap, and says what the tap reveals', () => {
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText(/tells OpenStreetMap the area and your IP address/)).toBeOnTheScreen();
    expect(services.mapView.getImageUrl).not.toHaveBeenCalled();
    expect(queryTiles()).toEqual([]);
  });

  test('Show map requests the tile of the match with a User-Agent that names the app', async () => {
    await pressControl('Show map');

    const requestedTiles = services.mapView.getImageUrl.mock.calls.map(([lat, lon]) =>
      getTileIndex({ lat, lon }),
    );
    expect(requestedTiles).toContainEqual(getTileIndex(FAKE_FIX));
    expect(queryTiles()[0].props.source).toMatchObject([
      { uri: expect.stringMatching(/^fake-tile:/), headers: { 'User-Agent': 'Duples/1.2.3' } },
    ]);
  });

  test('a loaded map has its attribution and outlasts the timeout', async () => {
    await pressControl('Show map');
    finishLoading(queryTiles());

    await advanceTime(6000);

    expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('a failed tile leaves the coordinates and a reason', async () => {
    await pressControl('Show map');

    fireEvent(queryTiles()[0], 'error', { nativeEvent: { error: 'offline' } });

    expect(screen.getByText('Could not load the map. Check your connection.')).toBeOnTheScreen();
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(queryTiles()).toEqual([]);
  });

  test('a map that is incomplete after 5 s leaves the coordinates and a reason', async () => {
    await pressControl('Show map');
    await advanceTime(4900);
    finishLoading(queryTiles().slice(1));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(100);

    expect(screen.getByText('The map took too long to load.')).toBeOnTheScreen();
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(queryTiles()).toEqual([]);
  });

  test('Show map tries again after a timeout', async () => {
    await pressControl('Show map');
    await advanceTime(5000);

    await pressControl('Show map');
    finishLoading(queryTiles());

    expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('The map took too long to load.')).not.toBeOnTheScreen();
  });

  test('Open in maps hands over the exact coordinates', async () => {
    await pressControl('Open in maps');

    expect(services.links.openInMaps).toHaveBeenCalledWith(FAKE_FIX.lat, FAKE_FIX.lon);
  });

  test('a phone that cannot open maps says so', async () => {
    services.links.openInMaps.mockRejectedValue(new Error('no browser'));

    await pressControl('Open in maps');

    expect(screen.getByText('Could not open maps')).toBeOnTheScreen();
  });
});
