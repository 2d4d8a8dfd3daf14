import { MAX_BACKUP_BYTES } from '@/domain/backup';

import { dumpTables } from '../../../../test/sqlJsConnection';
import { createTestPhone, editVersion1File, readVersion1File } from '../../../../test/testBackup';

async function expectRefusal(bytes, problem) {
  const phone = await createTestPhone();
  const expectedTables = dumpTables(phone.connection);

  await expect(phone.previewImport(bytes)).rejects.toMatchObject({ problem });

  expect(dumpTables(phone.connection)).toEqual(expectedTables);
}

test.each([
  ['no bytes', 'empty', () => new Uint8Array()],
  ['text', 'notBackup', () => Uint8Array.from(Buffer.from('name,vacas\nAne,3\n'))],
  ["another app's database", 'notBackup', () => editVersion1File('PRAGMA application_id = 0')],
  ['a higher version', 'newer', () => editVersion1File('PRAGMA user_version = 99')],
  ['part of the header', 'truncated', () => readVersion1File().slice(0, 10)],
  ['whole pages missing', 'truncated', () => readVersion1File().slice(0, 8192)],
  ['the last byte missing', 'truncated', () => readVersion1File().slice(0, -1)],
  ['an overwritten page', 'damaged', () => readVersion1File().fill(255, 8192, 12288)],
  ['an overwritten schema', 'damaged', () => readVersion1File().fill(255, 100, 4096)],
])('a file with %s is refused as %s', async (_description, problem, createBytes) => {
  await expectRefusal(await createBytes(), problem);
});

/** Replaces a table by a copy with no key, type or constraint. */
const removeConstraints = (table) =>
  `CREATE TABLE copy AS SELECT * FROM ${table}; DROP TABLE ${table}; ALTER TABLE copy RENAME TO ${table};`;

const LIVE_MATCH_ID = "(SELECT id FROM matches WHERE status = 'in_progress')";

test.each([
  ['a missing table', 'DROP TABLE fixtures'],
  ['a missing column', 'ALTER TABLE players DROP COLUMN createdAt'],
  ['a view for a table', "DROP TABLE settings; CREATE VIEW settings AS SELECT 1 id, '{}' json"],
  ['a generated column', "DROP TABLE settings; CREATE TABLE settings (id, json AS ('{}'))"],
  ['a duplicate id', `${removeConstraints('players')} INSERT INTO players SELECT * FROM players`],
  ['text for a number', `${removeConstraints('actions')} UPDATE actions SET activeMs = 'x'`],
  ['a missing player', "DELETE FROM players WHERE name = 'Paco'"],
  ['a log without its match', "DELETE FROM matches WHERE status = 'in_progress'"],
  ['a latitude out of range', 'UPDATE matches SET lat = 91 WHERE lat NOT NULL'],
  ['the wrong winner', "UPDATE matches SET winner = 'A' WHERE winner = 'B'"],
  ['a date that does not exist', "UPDATE matches SET startedAt = '2027-02-30T12:00:00.000Z'"],
  ['an action without a time', "UPDATE actions SET at = 'yesterday' WHERE seq = 1"],
  ['an unsafe integer', 'UPDATE matches SET activeMs = 1 << 60'],
  ['a blank name', "UPDATE players SET name = ' ' WHERE name = 'Ane'"],
  ['two players of one name', "UPDATE players SET name = 'LUIS' WHERE name = 'Ane'"],
  ['long notes after a NUL', 'UPDATE matches SET notes = char(0) || hex(zeroblob(9000))'],
  ['an unknown theme', `UPDATE settings SET json = '{"theme":"pink"}'`],
  ['a player paired with themselves', 'UPDATE fixtures SET playerA2Id = playerA1Id'],
  ['a league match of two players', 'DELETE FROM matchPlayers WHERE slot = 1'],
  ['a score that its log lacks', `UPDATE matches SET stonesA = 9 WHERE id = ${LIVE_MATCH_ID}`],
  ['an action that does not add up', 'UPDATE actions SET delta = 4 WHERE delta = 5'],
  ['a gap in a log', `DELETE FROM actions WHERE seq = 3 AND matchId = ${LIVE_MATCH_ID}`],
  ['an undone action without an undo', "UPDATE actions SET undone = 1 WHERE kind = 'mano'"],
  ['a recorded result with a log', "UPDATE matches SET source = 'recorded' WHERE winner NOT NULL"],
  [
    'two matches in progress',
    `DROP INDEX oneMatchInProgress;
     UPDATE matches SET status = 'in_progress', endedAt = NULL WHERE status = 'abandoned'`,
  ],
])('a file with %s is refused as damaged', async (_description, sql) => {
  await expectRefusal(await editVersion1File(sql), 'damaged');
});

test('a file above the size limit is refused before it is read', async () => {
  const { backup, files } = await createTestPhone();
  const file = files.setPickedFile(readVersion1File(), { sizeBytes: MAX_BACKUP_BYTES + 1 });

  await expect(backup.stageImport(file, jest.fn())).rejects.toMatchObject({ problem: 'tooLarge' });

  expect(file.copyToTemporaryFile).not.toHaveBeenCalled();
});

test('a full disk is not blamed on the file', async () => {
  const { files, previewImport } = await createTestPhone();
  const { openConnection } = files;
  files.openConnection = async (file) => {
    const connection = await openConnection(file);
    await connection.execAsync('PRAGMA max_page_count = 5');
    return connection;
  };

  const error = await previewImport(readVersion1File()).catch((reason) => reason);

  expect(error.message).toBe('database or disk is full');
  expect(error.problem).toBeUndefined();
});
