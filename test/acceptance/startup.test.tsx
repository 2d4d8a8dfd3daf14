import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';
import { createTestConnection, dumpTables } from '../sqlJsConnection';
import { createTestStorage, playMatch } from '../testStorage';

test('opens on Play in the phone language', async () => {
  await renderApp({ services: { getLocaleTags: () => ['es-ES'] } });

  expect(screen.getByLabelText('Jugar')).toBeSelected();
});

test('a database that cannot be opened gets an explanation, and Retry opens it', async () => {
  const storage = await createTestStorage();
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(storage.connection);
  await renderApp({ storage, services: { openConnection } });
  expect(screen.getByText('Could not open your matches')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(screen.getByLabelText('Play')).toBeSelected();
});

test('a file that is not a database is explained, not shown as empty', async () => {
  const connection = await createTestConnection(new Uint8Array(4096).fill(7));

  await renderApp({ services: { openConnection: async () => connection } });

  expect(screen.getByText('Could not open your matches')).toBeOnTheScreen();
});

test('a database from a newer version is explained and left untouched', async () => {
  const storage = await createTestStorage();
  await playMatch(storage, {});
  storage.connection.sqlite.exec('PRAGMA user_version = 99');
  const expectedTables = dumpTables(storage.connection);

  await renderApp({ storage });

  expect(screen.getByText('Duples needs an update')).toBeOnTheScreen();
  expect(dumpTables(storage.connection)).toEqual(expectedTables);
});
