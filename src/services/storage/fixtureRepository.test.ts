import { countLegs, createFixtureSetup } from '@/domain/fixture';

import { dumpTables, failStatements } from '../../../test/sqlJsConnection';
import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../../../test/testLeagues';
import { createOrdagos, createPlayerChoices, playMatch } from '../../../test/testStorage';

async function createLeagueWithFixture() {
  const league = await createTestLeague();
  const [fixture] = await league.generateFixtures();
  return { ...league, fixture };
}

async function listStatuses({ repositories, leagueId }) {
  return (await repositories.fixtures.listFixtures(leagueId)).map(({ status }) => status);
}

function playFixture(league, commands) {
  return playMatch(league, createFixtureSetup(league.fixture), commands);
}

test('three pairs get three rounds of one fixture and one bye', async () => {
  const fixtures = await (await createTestLeague(SIX_NAMES)).generateFixtures();

  expect(fixtures.map(({ round, status }) => `${round} ${status}`)).toEqual([
    '1 open',
    '1 bye',
    '2 open',
    '2 bye',
    '3 open',
    '3 bye',
  ]);
});

test("a pair's players are in Spanish alphabetical order", async () => {
  const league = await createTestLeague(['Zoe', 'Álvaro', 'Jon', 'Marta']);

  const [{ teamAPlayers }] = await league.generateFixtures();

  expect(teamAPlayers.map(({ name }) => name)).toEqual(['Álvaro', 'Zoe']);
});

test('a fixture is played once its match is won', async () => {
  const league = await createLeagueWithFixture();

  const { match } = await playFixture(league, createOrdagos('BABB'));

  expect(await league.repositories.fixtures.listFixtures(league.leagueId)).toMatchObject([
    { status: 'played', match: { id: match.id, vacasA: 1, vacasB: 3, winner: 'B' } },
  ]);
});

test('deleting its match reopens a fixture', async () => {
  const league = await createLeagueWithFixture();
  const { match } = await playFixture(league, createOrdagos('AAA'));

  await league.repositories.matches.deleteMatch(match.id);

  expect(await listStatuses(league)).toEqual(['open']);
});

test('abandoning its match reopens a fixture', async () => {
  const league = await createLeagueWithFixture();
  await playFixture(league, createOrdagos('A'));

  await league.repositories.matches.abandonMatchInProgress();

  expect(await listStatuses(league)).toEqual(['open']);
});

test('undoing the winning action puts a fixture back in progress', async () => {
  const league = await createLeagueWithFixture();

  await playFixture(league, [...createOrdagos('AAA'), { type: 'undo' }]);

  expect(await listStatuses(league)).toEqual(['inProgress']);
});

test('a fixture takes only one result', async () => {
  const league = await createLeagueWithFixture();
  const recordResult = () =>
    league.recordResult(FOUR_NAMES, 3, 1, { fixtureId: league.fixture.id });
  await recordResult();

  await expect(recordResult()).rejects.toThrow(/UNIQUE/);
});

test.each([
  ['regenerating', (league) => league.generateFixtures(), ['open']],
  ['clearing', (league) => league.repositories.fixtures.clearFixtures(league.leagueId), []],
])('%s fixtures keeps their matches in the league', async (_name, change, expectedStatuses) => {
  const league = await createLeagueWithFixture();
  await playFixture(league, createOrdagos('AAA'));

  await change(league);

  expect(await listStatuses(league)).toEqual(expectedStatuses);
  expect(await league.repositories.leagues.listLeagueSummaries()).toMatchObject([
    { matchCount: 1 },
  ]);
});

test('a failed regeneration keeps the previous fixtures', async () => {
  const league = await createLeagueWithFixture();
  const expectedTables = dumpTables(league.connection);
  failStatements(league.connection, /INSERT INTO fixtures/);

  await expect(league.generateFixtures()).rejects.toThrow(/injected/);

  expect(dumpTables(league.connection)).toEqual(expectedTables);
});

test("a removed member's fixture is on hold until they rejoin", async () => {
  const league = await createLeagueWithFixture();
  const setMembers = (names) =>
    league.repositories.leagues.updateLeague(league.leagueId, {
      name: 'League',
      members: createPlayerChoices(...names),
    });

  await setMembers(FOUR_NAMES.slice(1));
  expect(await listStatuses(league)).toEqual(['onHold']);

  await setMembers(FOUR_NAMES);
  expect(await listStatuses(league)).toEqual(['open']);
});

test("an archived player's fixture is on hold until they are restored, across a league edit", async () => {
  const league = await createLeagueWithFixture();
  const { leagues, players } = league.repositories;
  await league.recordResult(FOUR_NAMES, 3, 0);

  await players.removePlayer(league.getPlayer('Ane').id);
  const members = createPlayerChoices(...FOUR_NAMES.slice(1));
  await leagues.updateLeague(league.leagueId, { name: 'Renamed', members });
  expect(await listStatuses(league)).toEqual(['onHold']);

  await players.restorePlayer(league.getPlayer('Ane').id);
  expect(await listStatuses(league)).toEqual(['open']);
});

test("a deleted player's fixtures are deleted", async () => {
  const league = await createLeagueWithFixture();

  await league.repositories.players.removePlayer(league.getPlayer('Ane').id);

  expect(await listStatuses(league)).toEqual([]);
});

test.each([1, 2])('a schedule of %i legs is recognised as such', async (legCount) => {
  const { repositories, leagueId, getPlayer } = await createTestLeague(SIX_NAMES);
  const playerIds = SIX_NAMES.map((name) => getPlayer(name).id);
  const pairs = [0, 2, 4].map((index) => playerIds.slice(index, index + 2));

  await repositories.fixtures.generateFixtures(leagueId, pairs, legCount);

  expect(countLegs(await repositories.fixtures.listFixtures(leagueId))).toBe(legCount);
});
