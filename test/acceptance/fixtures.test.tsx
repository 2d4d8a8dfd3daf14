import { screen } from '@testing-library/react-native';

import { createFixtureSetup } from '@/domain/fixture';

import { openLeague } from '../openLeague';
import { pressControls } from '../renderApp';
import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../testLeagues';
import { createOrdagos, playMatch } from '../testStorage';

const FIXTURE = 'Ane & Luis vs Jon & Marta';

async function createLeagueWithFixture() {
  const league = await createTestLeague();
  const [fixture] = await league.generateFixtures();
  return { ...league, fixture };
}

async function createLeagueWithPlayedFixture() {
  const league = await createLeagueWithFixture();
  await league.recordResult(FOUR_NAMES, 3, 1, { fixtureId: league.fixture.id });
  return league;
}

test('chosen pairs and a draw of the rest make a double round robin', async () => {
  await openLeague(await createTestLeague(), 'Fixtures', 'Create fixtures');

  await pressControls('Ane', 'Marta', 'Draw the rest', 'Double', 'Generate fixtures');

  expect(screen.getByText('0 of 2 played')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play: Ane & Marta vs Jon & Luis')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play: Jon & Luis vs Ane & Marta')).toBeOnTheScreen();
});

test('fixtures need two pairs', async () => {
  await openLeague(await createTestLeague(), 'Fixtures', 'Create fixtures', 'Ane', 'Luis');

  expect(screen.getByText('Make at least two pairs.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Generate fixtures')).toBeDisabled();
});

test('Play starts the fixture with its players and team names', async () => {
  const league = await createLeagueWithFixture();

  await openLeague(league, 'Fixtures', `Play: ${FIXTURE}`, 'Start');

  expect((await league.repositories.matches.findMatchInProgress()).match).toMatchObject({
    ...league.getLineup(FOUR_NAMES),
    teamAName: 'Ane & Luis',
    teamBName: 'Jon & Marta',
    leagueId: league.leagueId,
    fixtureId: league.fixture.id,
  });
});

test('a fixture in progress offers only Resume', async () => {
  const league = await createLeagueWithFixture();
  await playMatch(league, createFixtureSetup(league.fixture), createOrdagos('A'));
  await openLeague(league, 'Fixtures');
  expect(screen.queryByLabelText(/^(Play|Record a result): /)).toBeNull();

  await pressControls(/^Resume: /);

  expect(screen.getByLabelText('Add 5 to Ane & Luis')).toBeOnTheScreen();
});

test('deleting the match of a played fixture reopens it', async () => {
  await openLeague(await createLeagueWithPlayedFixture(), 'Fixtures');

  await pressControls('Ane & Luis 3–1 Jon & Marta', 'More options', 'Delete match', 'Delete');

  expect(screen.getByText('0 of 1 played')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Play: ${FIXTURE}`)).toBeOnTheScreen();
});

test('regenerating keeps the pairs, asks first and keeps the matches', async () => {
  await openLeague(await createLeagueWithPlayedFixture(), 'Fixtures', 'More options');

  await pressControls('Regenerate fixtures', 'Generate fixtures');
  expect(screen.getByText('Replace the fixtures?')).toBeOnTheScreen();
  await pressControls('Replace');

  expect(screen.getByLabelText(`Play: ${FIXTURE}`)).toBeOnTheScreen();
  expect(screen.getByText('4 players · 1 match')).toBeOnTheScreen();
});

test('clearing asks first and keeps the matches', async () => {
  await openLeague(await createLeagueWithPlayedFixture(), 'Fixtures', 'More options');

  await pressControls('Clear fixtures', 'Clear');

  expect(screen.getByLabelText('Create fixtures')).toBeOnTheScreen();
  expect(screen.getByText('4 players · 1 match')).toBeOnTheScreen();
});

test('removing a member says that their open fixtures go on hold', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.generateFixtures();
  await openLeague(league, 'Fixtures', 'More options', 'Edit name and players', 'Ane', 'Save');
  expect(screen.getByText(/2 open fixtures.*on hold until/)).toBeOnTheScreen();

  await pressControls('Remove');

  expect(screen.getByText('2 on hold')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Play: /)).toHaveLength(1);
});

test('a round is shared as one line per fixture', async () => {
  const league = await createTestLeague(SIX_NAMES);
  const [fixture] = await league.generateFixtures();
  await league.recordResult(['Jon', 'Marta', 'Iker', 'Nerea'], 2, 3, { fixtureId: fixture.id });

  const { services } = await openLeague(league, 'Fixtures', 'Share round 1');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Winter league · Round 1\n\nJon & Marta 2–3 Iker & Nerea\nBye: Ane & Luis',
  );
});

test('deleting a league leaves its match in progress playable', async () => {
  const league = await createLeagueWithFixture();
  await playMatch(league, createFixtureSetup(league.fixture));
  await openLeague(league, 'More options', 'Delete league', 'Delete');

  await pressControls('Play', /^Resume/, 'Add 5 to Ane & Luis');

  expect((await league.repositories.matches.findMatchInProgress()).match).toMatchObject({
    leagueId: null,
    fixtureId: null,
    stonesA: 5,
  });
});
