import { createTestLeague } from '../../../test/testLeagues';

/** The steps of SQLite's plans for every statement that `load` runs. */
async function explainStatements(load) {
  const league = await createTestLeague();
  const statements = [];
  league.connection.beforeStatement = (sql) => statements.push(sql);
  await load(league.repositories, league.leagueId, league.getPlayer('Ane').id);
  return statements.flatMap((sql) =>
    league.connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`).map(({ detail }) => detail),
  );
}

const BY_LEAGUE = /^SEARCH matches USING .*INDEX \w+ \(leagueId=\?/;
const BY_PLAYER = /^SEARCH own USING .*INDEX \w+ \(playerId=\?/;
const BY_FIXTURE = /^SEARCH matches USING .*INDEX \w+ \(fixtureId=\?/;

describe.each([
  ['standings', ({ standings }, id) => standings.listStandings(id, 'players'), BY_LEAGUE],
  ['pairs', ({ standings }, id) => standings.listStandings(id, 'pairs'), BY_LEAGUE],
  ['a league summary', ({ leagues }, id) => leagues.findLeagueSummary(id), BY_LEAGUE],
  ['fixtures', ({ fixtures }, id) => fixtures.listFixtures(id), BY_FIXTURE],
  ['a profile', ({ profiles }, id, playerId) => profiles.findProfile(playerId, id), BY_PLAYER],
])('the query for %s', (_name, load, expectedStep) => {
  test('reaches the matches through an index', async () => {
    expect(await explainStatements(load)).toContainEqual(expect.stringMatching(expectedStep));
  });

  test('reads tables only by equality on a key', async () => {
    const tableSteps = (await explainStatements(load)).filter((step) =>
      /^(SCAN|SEARCH) (?!entries$)/.test(step),
    );

    expect(tableSteps.filter((step) => !/^SEARCH (?!.*AUTOMATIC).*\(\w+=\?/.test(step))).toEqual(
      [],
    );
  });
});
