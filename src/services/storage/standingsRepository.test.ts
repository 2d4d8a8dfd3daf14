import fc from 'fast-check';

import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../../../test/testLeagues';
import { createOrdagos, createPlayerChoices, playMatch } from '../../../test/testStorage';

const collator = new Intl.Collator('es');
const SEASON_NAMES = ['Zoe', 'Álvaro', 'ane', 'Ñaki', 'Nerea', 'Óscar', 'Luis'];

const seasonArbitrary = fc.array(
  fc.record({
    names: fc.shuffledSubarray(SEASON_NAMES, { minLength: 4, maxLength: 4 }),
    winner: fc.constantFrom('A', 'B'),
    loserVacas: fc.nat(2),
    kind: fc.constantFrom('recorded', 'live', 'abandoned', 'friendly'),
  }),
  { maxLength: 25, size: 'max' },
);

async function createSeason(season) {
  const league = await createTestLeague(SEASON_NAMES);
  for (const { names, winner, loserVacas, kind } of season) {
    const vacas = winner === 'A' ? [3, loserVacas] : [loserVacas, 3];
    const winners = (winner === 'A' ? 'B' : 'A').repeat(loserVacas) + winner.repeat(3);
    const setup = { ...league.getLineup(names), leagueId: league.leagueId };
    if (kind === 'recorded') await league.recordResult(names, ...vacas);
    if (kind === 'friendly') await league.recordResult(names, ...vacas, { leagueId: null });
    if (kind === 'live') await playMatch(league, setup, createOrdagos(winners));
    // The next match abandons this one; the last one stays in progress.
    if (kind === 'abandoned') await playMatch(league, setup, createOrdagos(winners.slice(0, -1)));
  }
  return league;
}

function recountSeason(season, kind) {
  const rows = new Map();
  const getRow = (names) => {
    const key = [...names].sort(collator.compare).join(' ');
    if (!rows.has(key)) rows.set(key, { key, played: 0, won: 0, lost: 0, vacaDiff: 0 });
    return rows.get(key);
  };
  if (kind === 'players') SEASON_NAMES.forEach((name) => getRow([name]));
  for (const match of season.filter(({ kind }) => kind === 'recorded' || kind === 'live')) {
    const teams = { A: match.names.slice(0, 2), B: match.names.slice(2) };
    for (const [team, names] of Object.entries(teams)) {
      for (const row of kind === 'pairs' ? [getRow(names)] : names.map((name) => getRow([name]))) {
        row.played += 1;
        row[team === match.winner ? 'won' : 'lost'] += 1;
        row.vacaDiff += (team === match.winner ? 1 : -1) * (3 - match.loserVacas);
      }
    }
  }
  return [...rows.values()]
    .map((row) => ({ ...row, winPct: row.played && Math.round((100 * row.won) / row.played) }))
    .sort((a, b) => b.won - a.won || b.vacaDiff - a.vacaDiff || collator.compare(a.key, b.key));
}

async function listRows({ repositories, leagueId }, kind) {
  const standings = await repositories.standings.listStandings(leagueId, kind);
  return standings.map(({ players, ...row }) => ({
    key: players.map(({ name }) => name).join(' '),
    ...row,
  }));
}

test.each(['players', 'pairs'])('%s standings equal a recount of a random season', (kind) =>
  fc.assert(
    fc.asyncProperty(seasonArbitrary, async (season) => {
      const league = await createSeason(season);
      expect(await listRows(league, kind)).toMatchObject(recountSeason(season, kind));
    }),
    { numRuns: 25 },
  ),
);

test('equal results share a rank', async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);

  expect((await listRows(league, 'players')).map(({ rank }) => rank)).toEqual([1, 1, 3, 3]);
});

test('removed and archived players keep their results as former members', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.recordResult(FOUR_NAMES, 3, 1);
  const members = createPlayerChoices('Luis', 'Jon', 'Marta', 'Iker');

  await league.repositories.leagues.updateLeague(league.leagueId, { name: 'League', members });
  await league.repositories.players.removePlayer(league.getPlayer('Jon').id);

  expect(await listRows(league, 'players')).toMatchObject([
    { key: 'Ane', won: 1, hasFormerMember: true },
    { key: 'Luis', won: 1, hasFormerMember: false },
    { key: 'Iker', played: 0, hasFormerMember: false },
    { key: 'Jon', lost: 1, hasFormerMember: true },
    { key: 'Marta', lost: 1, hasFormerMember: false },
  ]);
});

test('the pairs of the fixtures are listed with zeros before they play', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.generateFixtures();

  expect(await listRows(league, 'pairs')).toMatchObject([
    { key: 'Ane Luis', played: 0 },
    { key: 'Iker Nerea', played: 0 },
    { key: 'Jon Marta', played: 0 },
  ]);
});
