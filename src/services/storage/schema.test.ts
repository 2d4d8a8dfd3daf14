import { createPlayerChoices, createTestStorage, playMatch } from '../../../test/testStorage';

async function createStorageWithMatches() {
  const storage = await createTestStorage();
  await playMatch(storage, { teamAPlayers: createPlayerChoices('Ane') }, [
    { type: 'addStones', team: 'A', stones: 5 },
  ]);
  await playMatch(storage, {});
  return storage;
}

test.each([
  ['a second match in progress', "UPDATE matches SET status = 'in_progress', endedAt = NULL"],
  ['negative stones', 'UPDATE matches SET stonesA = -1'],
  ['stones at the target', 'UPDATE matches SET stonesA = 40'],
  ['a winner without the vacas', "UPDATE matches SET winner = 'A'"],
  ['an action without its match', "UPDATE actions SET matchId = 'missing'"],
  ['deleting a player who has matches', 'DELETE FROM players'],
])('the database refuses %s', async (_case, sql) => {
  const { connection } = await createStorageWithMatches();

  await expect(connection.execAsync(sql)).rejects.toThrow(/constraint failed/);
});

test('deleting a match removes its actions', async () => {
  const { connection, repositories } = await createStorageWithMatches();

  await repositories.matches.deleteMatch((await repositories.matches.findLastMatch()).id);

  expect(connection.selectRows('SELECT * FROM actions')).toEqual([]);
});
