import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '@/domain/backup';
import { useSettings } from '@/stores/settingsStore';

import { createFakeBackupFiles } from '../fakeBackupFiles';
import { flushUpdates, pressControl, pressControls, renderApp } from '../renderApp';
import { createTestConnection, dumpTables, failStatements } from '../sqlJsConnection';
import { editVersion1File, readVersion1File } from '../testBackup';
import { createTestStorage } from '../testStorage';

async function openBackup(databaseBytes?: Uint8Array) {
  const files = createFakeBackupFiles();
  const storage = await createTestStorage(databaseBytes);
  const app = await renderApp({ storage, services: { backupFiles: files } });
  await pressControls('Settings', /^Backup/);
  return { ...app, files, countMatches: () => dumpTables(app.connection).matches.length };
}

/** Holds the first call of `object[method]` that `isTarget` accepts, until the result is called. */
function holdCall(object, method, isTarget = (..._args) => true) {
  const original = object[method];
  let releaseCall;
  const whenReleased = new Promise((resolve) => (releaseCall = resolve));
  object[method] = async (...args) => {
    if (isTarget(...args)) await whenReleased;
    return original(...args);
  };
  return async () => {
    releaseCall();
    await flushUpdates();
  };
}

test('export says that notes and locations are included, then shares one dated file', async () => {
  const { files, connection } = await openBackup(readVersion1File());
  await pressControl('Export a backup');
  expect(screen.getByText(/includes your notes and the location/)).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);

  await pressControl('Export');

  expect(files.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^duples-2027-01-1\d\.db$/) },
  ]);
  const sharedDatabase = await createTestConnection(files.sharedFiles[0].bytes);
  expect(dumpTables(sharedDatabase)).toEqual(dumpTables(connection));
});

test('an export is deleted at the next launch', async () => {
  const { files, forceQuitAndRelaunch } = await openBackup();
  await pressControls('Export a backup', 'Export');
  expect(files.listTemporaryFiles()).toEqual(['exported']);

  await forceQuitAndRelaunch();

  expect(files.listTemporaryFiles()).toEqual([]);
});

test('a failed export is explained, and Retry shares the file', async () => {
  const { files, connection } = await openBackup();
  failStatements(connection, /VACUUM/);
  await pressControls('Export a backup', 'Export');
  expect(screen.getByText('Could not export')).toBeOnTheScreen();
  connection.beforeStatement = null;

  await pressControl('Retry');

  expect(files.sharedFiles).toHaveLength(1);
});

test('a renamed file shows its summary, and is added only on confirmation', async () => {
  const { files, countMatches } = await openBackup();
  const file = files.setPickedFile(readVersion1File(), { name: 'photo (1).jpg' });
  await pressControl('Import a backup');
  for (const label of ['5 matches', '7 players', '1 league']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(countMatches()).toBe(0);

  await pressControl('Import');

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(countMatches()).toBe(5);
  expect(files.listTemporaryFiles()).toEqual([]);
  expect(file.release).toHaveBeenCalled();
});

test('the imported settings apply and the imported match can be resumed at once', async () => {
  const { files } = await openBackup();
  files.setPickedFile(readVersion1File());

  await pressControls('Import a backup', 'Import', 'Back', 'Back');

  expect(useSettings.getState().theme).toBe('oled');
  expect(screen.getByLabelText(/^Resume/)).toBeOnTheScreen();
});

test('a file with nothing new offers no import', async () => {
  const { files } = await openBackup(readVersion1File());
  files.setPickedFile(readVersion1File());

  await pressControl('Import a backup');

  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Import')).toBeNull();
});

test('the summary says that a match in progress is left out', async () => {
  const { files } = await openBackup(
    await editVersion1File(`DELETE FROM actions; DELETE FROM matchPlayers;
      DELETE FROM matches WHERE status <> 'in_progress'; UPDATE matches SET id = 'own'`),
  );
  files.setPickedFile(readVersion1File());

  await pressControl('Import a backup');

  expect(screen.getByText(/match in progress is left out/)).toBeOnTheScreen();
});

test('each bad file gets a message that names the cause, and leaves no file behind', async () => {
  const { files, countMatches } = await openBackup();
  const validBytes = readVersion1File();
  const rejectCopy = () => Promise.reject(new Error('ENOENT'));
  const cases = [
    ['This file is empty', new Uint8Array()],
    ['This is not a Duples backup', new Uint8Array(500).fill(65)],
    ['This backup is incomplete', validBytes.slice(0, 5000)],
    ['This backup is from a newer version', await editVersion1File('PRAGMA user_version = 99')],
    ['This backup is damaged', await editVersion1File('DELETE FROM actions')],
    [/Duples imports files of up to 500 MB/, validBytes, { sizeBytes: MAX_BACKUP_BYTES + 1 }],
    ['Could not read the file', validBytes, { copyToTemporaryFile: rejectCopy }],
  ];

  for (const [expectedMessage, bytes, overrides] of cases) {
    files.setPickedFile(bytes, overrides);
    await pressControl(/^(Import a backup|Choose another file)$/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(files.listTemporaryFiles()).toEqual([]);
  }
  expect(countMatches()).toBe(0);
});

test('a failure in the middle of an import is explained and adds nothing', async () => {
  const { files, connection } = await openBackup();
  const expectedTables = dumpTables(connection);
  files.setPickedFile(readVersion1File());
  failStatements(connection, /INSERT INTO main.actions/);

  await pressControls('Import a backup', 'Import');

  expect(screen.getByText('Could not import')).toBeOnTheScreen();
  expect(dumpTables(connection)).toEqual(expectedTables);
});

test('cancelling the picker leaves Backup ready for another try', async () => {
  const { files } = await openBackup();

  await pressControls('Import a backup', 'Import a backup');

  expect(files.pickFile).toHaveBeenCalledTimes(2);
});

test('leaving while a file is checked cancels the import and deletes its files', async () => {
  const { files } = await openBackup();
  files.setPickedFile(readVersion1File());
  const releaseCheck = holdCall(files, 'openConnection');
  await pressControl('Import a backup');
  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();

  await pressControls('Back', /^Backup/);
  await releaseCheck();

  expect(screen.getByLabelText('Import a backup')).toBeOnTheScreen();
  expect(files.listTemporaryFiles()).toEqual([]);
});

test('a confirmed import shows progress, and finishes after the user has left', async () => {
  const { files, connection, countMatches } = await openBackup();
  files.setPickedFile(readVersion1File());
  const releaseImport = holdCall(connection, 'execAsync', (sql) => sql.includes('main.actions'));
  await pressControls('Import a backup', 'Import');
  expect(screen.getByText('0 of 5 matches')).toBeOnTheScreen();

  await pressControls('Back');
  await releaseImport();

  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
  expect(countMatches()).toBe(5);
});
