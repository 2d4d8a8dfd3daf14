import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../../../test/testLeagues';
import { createOrdagos, playMatch } from '../../../test/testStorage';

function findProfile(league, leagueId) {
  return league.repositories.profiles.findProfile(league.getPlayer('Ane').id, leagueId);
}

test('a profile sums finished matches and names the best partner and toughest rival', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.recordResult(['Ane', 'Luis', 'Jon', 'Marta'], 3, 1);
  await league.recordResult(['Jon', 'Nerea', 'Luis', 'Ane'], 3, 2);
  await league.recordResult(['Marta', 'Luis', 'Ane', 'Iker'], 0, 3);
  await playMatch(league, league.getLineup(FOUR_NAMES), createOrdagos('BB'));

  expect(await findProfile(league)).toMatchObject({
    played: 3,
    won: 2,
    lost: 1,
    winPct: 67,
    bestPartner: { name: 'Iker', won: 1, lost: 0 },
    toughestRival: { name: 'Nerea', won: 0, lost: 1 },
  });
});

test('recent form is the last five outcomes, oldest first', async () => {
  const league = await createTestLeague();
  for (const isWin of [true, false, true, true, false, false]) {
    await league.recordResult(FOUR_NAMES, Number(isWin), Number(!isWin));
  }

  expect((await findProfile(league)).recentForm).toEqual(['lost', 'won', 'won', 'lost', 'lost']);
});

test('a profile in a league ignores other matches', async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 0, { leagueId: null });

  expect(await findProfile(league, league.leagueId)).toMatchObject({
    played: 0,
    winPct: 0,
    recentForm: [],
    bestPartner: null,
    toughestRival: null,
  });
});
