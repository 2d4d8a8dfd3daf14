import { dumpTables } from '../../../../test/sqlJsConnection';
import { createTestPhone, editVersion1File, readVersion1File } from '../../../../test/testBackup';
import { createPlayerChoices, playMatch } from '../../../../test/testStorage';

const CREATED_AT = '2026-01-01T00:00:00.000Z';

/** A phone that began with the version 1 records and then ran `sql`. */
async function createEditedPhone(sql) {
  const phone = await createTestPhone(readVersion1File());
  phone.connection.sqlite.exec(sql);
  return phone;
}

const selectColumn = ({ connection }, sql) => connection.selectRows(sql).flatMap(Object.values);

test('the summary counts every kind of record, and showing it changes nothing', async () => {
  const phone = await createTestPhone();
  const expectedTables = dumpTables(phone.connection);

  expect(await phone.previewImport(readVersion1File())).toEqual({
    matchCount: 5,
    playerCount: 7,
    leagueCount: 1,
    membershipCount: 6,
    fixtureCount: 6,
    restoresSettings: true,
    matchInProgress: 'resumed',
    existingMatchCount: 0,
    keptScheduleCount: 0,
    unlinkedMatchCount: 0,
    numberedNames: [],
  });
  expect(dumpTables(phone.connection)).toEqual(expectedTables);
});

test('a player with the same name, however it is typed, is the same player', async () => {
  const phone = await createTestPhone();
  const { match } = await playMatch(phone, { teamAPlayers: createPlayerChoices('BEGOÑA') });
  const bytes = await editVersion1File(
    "UPDATE players SET name = ' begon\u0303a ', nameKey = 'stale' WHERE name = 'Begoña'",
  );

  const summary = await phone.importBytes(bytes);

  const [league] = await phone.repositories.leagues.listLeagues();
  expect(summary.playerCount).toBe(6);
  expect(league.playerIds).toContain(match.teamAPlayers[0].id);
});

test("a player with the same id keeps the phone's name and stays archived", async () => {
  const phone = await createEditedPhone(`DELETE FROM matches;
    UPDATE players SET name = 'Anita', nameKey = 'anita', archived = 1 WHERE name = 'Ane'`);
  const expectedPlayers = dumpTables(phone.connection).players;

  const summary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ matchCount: 5, playerCount: 0 });
  expect(dumpTables(phone.connection).players).toEqual(expectedPlayers);
});

test('two partners who map to one player of the phone, by id and by name, stay two', async () => {
  const phone =
    await createEditedPhone(`DELETE FROM matches; DELETE FROM players WHERE name = 'Luis';
    DELETE FROM fixtures; UPDATE players SET name = 'Luis', nameKey = 'luis' WHERE name = 'Ane'`);

  const summary = await phone.importBytes(readVersion1File());
  const secondSummary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ matchCount: 5, playerCount: 1, numberedNames: ['Luis 2'] });
  expect(secondSummary).toMatchObject({ matchCount: 0, playerCount: 0, numberedNames: [] });
});

test('a league with the same name receives the members, fixtures and matches', async () => {
  const phone = await createTestPhone();
  phone.connection.sqlite.exec(
    `INSERT INTO leagues VALUES ('own', 'LIGA DE INVIERNO', 'liga de invierno', '${CREATED_AT}')`,
  );

  const summary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ leagueCount: 0, membershipCount: 6, fixtureCount: 6 });
  expect(selectColumn(phone, "SELECT count(*) FROM matches WHERE leagueId = 'own'")).toEqual([3]);
  expect(selectColumn(phone, 'SELECT count(fixtureId) FROM matches')).toEqual([2]);
});

test('a league that has other fixtures keeps them, and gets the matches without a fixture', async () => {
  const phone = await createEditedPhone("DELETE FROM matches; UPDATE fixtures SET id = id || 'x'");
  const expectedFixtures = dumpTables(phone.connection).fixtures;

  const summary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ fixtureCount: 0, keptScheduleCount: 1, unlinkedMatchCount: 2 });
  expect(dumpTables(phone.connection).fixtures).toEqual(expectedFixtures);
  expect(selectColumn(phone, 'SELECT count(leagueId) FROM matches')).toEqual([3]);
});

test('a result from another phone fills the fixture that is open on this one', async () => {
  const phone = await createEditedPhone("DELETE FROM matches WHERE source = 'recorded'");

  const summary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ matchCount: 1, existingMatchCount: 4, unlinkedMatchCount: 0 });
  expect(selectColumn(phone, 'SELECT count(fixtureId) FROM matches')).toEqual([2]);
});

test("a fixture that is already played keeps the phone's result", async () => {
  const phone = await createTestPhone(readVersion1File());
  const bytes = await editVersion1File(`
    UPDATE matchPlayers SET matchId = 'other'
    WHERE matchId = (SELECT id FROM matches WHERE source = 'recorded');
    UPDATE matches SET id = 'other' WHERE source = 'recorded'`);

  const summary = await phone.importBytes(bytes);

  expect(summary).toMatchObject({ matchCount: 1, unlinkedMatchCount: 1 });
  expect(selectColumn(phone, "SELECT fixtureId FROM matches WHERE id = 'other'")).toEqual([null]);
});

test('a match that the phone has is not overwritten', async () => {
  const phone = await createEditedPhone("UPDATE matches SET notes = 'mine'");
  const expectedTables = dumpTables(phone.connection);

  await phone.importBytes(readVersion1File());

  expect(dumpTables(phone.connection)).toEqual(expectedTables);
});

test("the file's match in progress is left out while the phone has its own", async () => {
  const phone = await createTestPhone();
  const expectedState = await playMatch(phone, {});

  const summary = await phone.importBytes(readVersion1File());

  expect(summary).toMatchObject({ matchCount: 4, matchInProgress: 'leftOut' });
  expect(await phone.repositories.matches.findMatchInProgress()).toEqual(expectedState);
});

test('a rematch of a match that is left out is imported without the link', async () => {
  const phone = await createTestPhone();
  await playMatch(phone, {});
  const bytes = await editVersion1File(`UPDATE matches
    SET rematchOf = (SELECT id FROM matches WHERE status = 'in_progress') WHERE rematchOf NOT NULL`);

  await phone.importBytes(bytes);

  expect(selectColumn(phone, 'SELECT count(*), count(rematchOf) FROM matches')).toEqual([5, 0]);
});

test('settings that the phone has saved are kept', async () => {
  const phone = await createTestPhone();
  const expectedSettings = await phone.repositories.settings.updateSettings({ theme: 'dark' });

  const summary = await phone.importBytes(readVersion1File());

  expect(summary.restoresSettings).toBe(false);
  expect(await phone.repositories.settings.getSettings()).toEqual(expectedSettings);
});

test("the file's triggers and extra tables are ignored", async () => {
  const phone = await createTestPhone();
  const bytes = await editVersion1File(`CREATE TABLE extra (a, b);
    CREATE TRIGGER wipe AFTER INSERT ON players BEGIN DELETE FROM matches; END`);

  await phone.importBytes(bytes);

  const expectedPhone = await createTestPhone(readVersion1File());
  expect(dumpTables(phone.connection)).toEqual(dumpTables(expectedPhone.connection));
  expect(selectColumn(phone, "SELECT name FROM sqlite_schema WHERE type = 'trigger'")).toEqual([]);
});
