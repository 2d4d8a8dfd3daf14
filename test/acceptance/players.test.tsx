import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressControls, renderApp, typeText } from '../renderApp';
import { failStatements } from '../sqlJsConnection';
import { createTestLeague, FOUR_NAMES } from '../testLeagues';
import { playMatch } from '../testStorage';

async function openPlayers(storage?) {
  const app = await renderApp({ storage });
  await pressControls('Players');
  return app;
}

async function listNames({ repositories }) {
  const players = await repositories.players.listPlayers();
  return players.map(({ name, archived }) => (archived ? `${name} (archived)` : name));
}

async function addPlayer(name) {
  await pressControls('Add player');
  await typeText('Name', name);
  await pressControls('Add');
}

async function createLeagueWithArchivedPlayer() {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);
  await league.repositories.players.removePlayer(league.getPlayer('Ane').id);
  return league;
}

test('acceptance check 1: Players is empty on a fresh install', async () => {
  const app = await openPlayers();

  expect(screen.getByText('Add the people you play with.')).toBeOnTheScreen();
  expect(await listNames(app)).toEqual([]);
});

test('an added player is listed under a cleaned name', async () => {
  await openPlayers();

  await addPlayer('  Jose\u0301   Mari ');

  expect(screen.getByRole('button', { name: 'José Mari' })).toBeOnTheScreen();
});

test.each([
  ['an empty name', '  ', 'Enter a name'],
  ['a long name', 'x'.repeat(31), 'Use 30 characters or fewer'],
  ['a duplicate name', ' IÑAKI ', 'That name is taken. Add an initial to tell them apart.'],
])('%s is refused beside the field', async (_description, name, expectedMessage) => {
  const app = await openPlayers(await createTestLeague(['Iñaki']));

  await addPlayer(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await listNames(app)).toEqual(['Iñaki']);
});

test('a failed save keeps the typed name, and the next attempt saves it', async () => {
  const app = await openPlayers();
  failStatements(app.connection, /INSERT INTO players/);
  await addPlayer('Ane');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  app.connection.beforeStatement = null;
  await pressControls('Add');

  expect(await listNames(app)).toEqual(['Ane']);
});

test.each([
  ['JOSE', ['José']],
  ['%', ['100% Mus']],
  ['_', []],
])('searching for %s finds %j', async (searchText, expectedNames) => {
  const names = ['José', '100% Mus'];
  await openPlayers(await createTestLeague(names));

  await typeText('Search players', searchText);

  expect(names.filter((name) => screen.queryByText(name))).toEqual(expectedNames);
});

test('a search without results offers to add that name', async () => {
  const app = await openPlayers(await createTestLeague(['Ane']));
  await typeText('Search players', 'Zoe');

  await pressControls('Add as a new player', 'Add');

  expect(await listNames(app)).toEqual(['Ane', 'Zoe']);
});

test('a profile shows totals, form, best partner, toughest rival and matches', async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 3, 1);
  await league.recordResult(['Ane', 'Jon', 'Luis', 'Marta'], 0, 3);
  await openPlayers(league);

  await pressControls(/^Ane, /);

  for (const label of [
    'Played: 2',
    'Won: 1',
    'Lost: 1',
    'Win %: 50',
    'Recent form, oldest first: Won, Lost',
    'Best partner: Luis. Won 1 of 1 together',
    'Toughest rival: Luis. Lost 1 of 1 as rivals',
    /^Ane & Luis 3, Jon & Marta 1/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a player can be renamed to another case of the same name', async () => {
  const app = await openPlayers(await createTestLeague(['ane']));
  await pressControls(/^ane, /, 'More options', 'Rename player');

  await typeText('Name', 'Ane');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Ane' })).toBeOnTheScreen();
  expect(await listNames(app)).toEqual(['Ane']);
});

test('a player without matches is deleted after a warning about their fixtures', async () => {
  const league = await createTestLeague();
  await league.generateFixtures();
  await openPlayers(league);

  await pressControls(/^Ane, /, 'More options', 'Delete player');
  expect(screen.getByText(/Their open fixture will be deleted too/)).toBeOnTheScreen();
  await pressControls('Delete');

  expect(screen.getByLabelText('Search players')).toBeOnTheScreen();
  expect(await listNames(league)).toEqual(['Jon', 'Luis', 'Marta']);
});

test('a player in the match in progress is archived instead of deleted', async () => {
  const league = await createTestLeague();
  await playMatch(league, league.getLineup(FOUR_NAMES));
  await openPlayers(league);

  await pressControls(/^Ane, /, 'More options', 'Delete player', 'Archive');

  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(await listNames(league)).toContain('Ane (archived)');
});

test('an archived player is restored from their profile', async () => {
  await openPlayers(await createLeagueWithArchivedPlayer());

  await pressControls('Ane', 'Restore', 'Back');

  expect(screen.getByLabelText('Ane, Winter league')).toBeOnTheScreen();
});

test("adding an archived player's name offers to restore them", async () => {
  const app = await openPlayers(await createLeagueWithArchivedPlayer());
  await pressControls('Add player');

  await typeText('Name', 'ANE');
  await pressControls('Restore');

  expect(await listNames(app)).toEqual(['Ane', 'Jon', 'Luis', 'Marta']);
});
