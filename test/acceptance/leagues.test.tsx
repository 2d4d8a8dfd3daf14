import { fireEvent, screen } from '@testing-library/react-native';

import { openLeague } from '../openLeague';
import { flushUpdates, pressControls, renderApp, typeText } from '../renderApp';
import { dumpTables, failStatements } from '../sqlJsConnection';
import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../testLeagues';
import { createOrdagos, playMatch } from '../testStorage';

const MEMBER_FIELD = 'Search or type a new name';

function listRowLabels() {
  return screen
    .getAllByLabelText(/^\d+\. /)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

async function openNewLeagueForm(storage?) {
  const app = await renderApp({ storage });
  await pressControls('Leagues', 'New league');
  return app;
}

function playLeagueMatch(league, winners) {
  const setup = { ...league.getLineup(FOUR_NAMES), leagueId: league.leagueId };
  return playMatch(league, setup, createOrdagos(winners));
}

test('acceptance check 1: Leagues is empty on a fresh install', async () => {
  const app = await renderApp();

  await pressControls('Leagues');

  expect(screen.getByText('Create a league to keep the standings.')).toBeOnTheScreen();
  expect(await app.repositories.leagues.listLeagues()).toEqual([]);
});

test('acceptance check 8: a 3–1 win shows the winners at W1 +2 and the losers at L1 −2', async () => {
  const league = await createTestLeague();
  await playLeagueMatch(league, 'ABAA');

  await openLeague(league);

  expect(listRowLabels()).toEqual([
    '1. Ane: played 1, won 1, lost 0, vaca difference +2, 100% won',
    '1. Luis: played 1, won 1, lost 0, vaca difference +2, 100% won',
    '3. Jon: played 1, won 0, lost 1, vaca difference −2, 0% won',
    '3. Marta: played 1, won 0, lost 1, vaca difference −2, 0% won',
  ]);
  expect(screen.getByLabelText(/^1\. Ane/)).toHaveTextContent(/Ane110\+2100$/);
  expect(screen.getByLabelText(/^3\. Jon/)).toHaveTextContent(/Jon101−20$/);
});

test('a new league takes existing and typed players, and says how many are missing', async () => {
  await openNewLeagueForm(await createTestLeague(['Zoe']));
  await typeText('League name', 'Fiestas');
  await pressControls('Zoe');
  await typeText(MEMBER_FIELD, ' Álvaro ');

  await pressControls('Add “Álvaro”', 'Create league');

  expect(listRowLabels()).toEqual([
    '1. Álvaro: played 0, won 0, lost 0, vaca difference 0, 0% won',
    '1. Zoe: played 0, won 0, lost 0, vaca difference 0, 0% won',
  ]);
  expect(screen.getByText('A league match needs four players. Add 2 more.')).toBeOnTheScreen();
});

test('a double tap on Create league creates one league, and Back returns to the list', async () => {
  await openNewLeagueForm();
  await typeText('League name', 'Fiestas');

  const createButton = screen.getByLabelText('Create league');
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await flushUpdates();
  await pressControls('Back');

  expect(screen.queryByText('Could not save')).toBeNull();
  expect(screen.getByLabelText('Fiestas, 0 players · 0 matches')).toBeOnTheScreen();
});

test.each([
  ['an empty name', ' ', 'Enter a name'],
  ['a duplicate name', ' LA PEN\u0303A ', 'There is already a league with this name'],
])('%s is refused beside the field', async (_description, name, expectedMessage) => {
  const app = await openNewLeagueForm(await createTestLeague([], 'La Peña'));
  await typeText('League name', name);

  await pressControls('Create league');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await app.repositories.leagues.listLeagues()).toHaveLength(1);
});

test('a failed save creates neither the league nor its typed players', async () => {
  const app = await openNewLeagueForm();
  const expectedTables = dumpTables(app.connection);
  await typeText('League name', 'Fiestas');
  await typeText(MEMBER_FIELD, 'Ane');
  failStatements(app.connection, /INSERT INTO leagueMembers/);

  await pressControls('Add “Ane”', 'Create league');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(dumpTables(app.connection)).toEqual(expectedTables);
});

test('leaving the form with unsaved input asks first', async () => {
  await openNewLeagueForm();
  await typeText('League name', 'Fiestas');

  await pressControls('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('editing renames the league and marks a removed player as a former member', async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);
  await openLeague(league, 'More options', 'Edit name and players');

  await typeText('League name', 'Spring league');
  await pressControls('Ane', 'Save');

  expect(screen.getByRole('heading', { name: 'Spring league' })).toBeOnTheScreen();
  expect(listRowLabels()[0]).toMatch(/^1\. Ane \(Former member\): played 1/);
});

test("a row opens that player's matches in the league only", async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);
  await league.recordResult(FOUR_NAMES, 3, 2, { leagueId: null });

  await openLeague(league, /^1\. Ane/);

  expect(screen.getByLabelText(/^Ane & Luis 3, Jon & Marta 1/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Ane & Luis 3, Jon & Marta 2/)).toBeNull();
});

test('New league match offers only the members', async () => {
  const league = await createTestLeague();
  await league.repositories.players.addPlayer('Zoe');

  await openLeague(league, 'New league match', 'Add player to Team A');

  expect([...FOUR_NAMES, 'Zoe'].filter((name) => screen.queryByLabelText(name))).toEqual(
    FOUR_NAMES,
  );
});

test('Pairs has a row for each partnership', async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);
  await league.recordResult(['Marta', 'Jon', 'Luis', 'Ane'], 3, 2);

  await openLeague(league, 'Pairs');

  expect(listRowLabels()).toEqual([
    '1. Ane & Luis: played 2, won 1, lost 1, vaca difference +1, 50% won',
    '2. Jon & Marta: played 2, won 1, lost 1, vaca difference −1, 50% won',
  ]);
});

test('deleting a league keeps its matches, without the league', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.recordResult(FOUR_NAMES, 3, 1);

  await openLeague(league, 'More options', 'Delete league', 'Delete');

  expect(screen.getByText('Create a league to keep the standings.')).toBeOnTheScreen();
  expect(await league.repositories.history.listMatches({}, null)).toMatchObject([
    { leagueId: null, vacasA: 3 },
  ]);
});

test('names that look like SQL, templates or Markdown are shared as typed', async () => {
  const names = ['{{won}}', '$t(leagues.title)', `O'Neil"); --`, '**$&** 100%_🃏'];
  const league = await createTestLeague(names, '{{count}} <b>');
  await league.recordResult(names, 3, 1);

  const { services } = await openLeague(league, 'Share standings');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    [
      '{{count}} <b> · Standings',
      '',
      '1. {{won}}: 1 won, 0 lost, vacas +2',
      '1. $t(leagues.title): 1 won, 0 lost, vacas +2',
      '3. **$&** 100%_🃏: 0 won, 1 lost, vacas −2',
      `3. O'Neil"); --: 0 won, 1 lost, vacas −2`,
    ].join('\n'),
  );
});

test('a league that cannot be read says so, and Retry loads it', async () => {
  const league = await createTestLeague();
  failStatements(league.connection, /FROM fixtures/);
  await openLeague(league);
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();

  league.connection.beforeStatement = null;
  await pressControls('Retry');

  expect(listRowLabels()).toHaveLength(4);
});
