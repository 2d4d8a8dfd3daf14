import { insertLeague, insertRecordedMatch, savePastMatch } from '../../../test/historyFixtures';
import { createPlayerChoices, createTestStorage, playMatch } from '../../../test/testStorage';
import { HISTORY_PAGE_SIZE } from './historyRepository';

test('pages neither repeat nor skip matches that started at the same instant', async () => {
  const storage = await createTestStorage();
  const expectedIds = [];
  for (let index = 0; index < HISTORY_PAGE_SIZE + 5; index += 1) {
    expectedIds.push(await insertRecordedMatch(storage, { startedAt: '2027-01-01T12:00:00.000Z' }));
  }

  const firstPage = await storage.repositories.history.listMatches({}, null);
  const secondPage = await storage.repositories.history.listMatches({}, firstPage.at(-1));

  expect(firstPage).toHaveLength(HISTORY_PAGE_SIZE);
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(expectedIds.sort().reverse());
});

test('the match in progress is left out', async () => {
  const storage = await createTestStorage();
  await playMatch(storage, {});

  expect(await storage.repositories.history.listMatches({}, null)).toEqual([]);
});

test('a league and a player filter apply together', async () => {
  const storage = await createTestStorage();
  const leagueId = await insertLeague(storage, 'Winter');
  const teamAPlayers = createPlayerChoices('Ane');
  const expectedId = await savePastMatch(storage, { leagueId, teamAPlayers });
  await savePastMatch(storage, { leagueId });
  await savePastMatch(storage, { teamAPlayers });
  const [{ id: playerId }] = await storage.repositories.players.listPlayers();

  const matches = await storage.repositories.history.listMatches({ leagueId, playerId }, null);

  expect(matches.map(({ id }) => id)).toEqual([expectedId]);
});

test.each([
  [{}, /^SEARCH matches USING INDEX matchesByStart/],
  [{ leagueId: 'league' }, /^SEARCH matches USING INDEX matchesByLeague/],
  [{ playerId: 'player' }, /^SEARCH matches USING INDEX \w+ \(id=\?\)/],
])('a page with filter %j is found through an index', async (filter, expectedStep) => {
  const { connection, repositories } = await createTestStorage();
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');
  await repositories.history.listMatches(filter, { startedAt: '2027', id: 'match' });
  const [sql, params] = getAllAsync.mock.lastCall;

  const [firstStep] = connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params);

  expect(firstStep.detail).toMatch(expectedStep);
});
