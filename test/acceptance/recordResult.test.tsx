import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openLeague } from '../openLeague';
import { flushUpdates, pressControls, renderApp, TEST_START_TIME } from '../renderApp';
import { failStatements } from '../sqlJsConnection';
import { createTestLeague, FOUR_NAMES, SIX_NAMES } from '../testLeagues';

function listMatches({ repositories }) {
  return repositories.history.listMatches({}, null);
}

async function openFormWithPlayers() {
  const league = await createTestLeague();
  await openLeague(league, 'Record a result', 'Add player to Team A', ...FOUR_NAMES);
  return league;
}

async function openCorrection(league) {
  await renderApp({ storage: league });
  await pressControls('History', /Recorded result$/, 'Correct result');
}

test('a fixture is recorded in four taps', async () => {
  const league = await createTestLeague();
  await league.generateFixtures();
  await openLeague(league, 'Fixtures');

  await pressControls(
    /^Record a result: /,
    '1 vaca for Ane & Luis',
    '3 vacas for Jon & Marta',
    'Save result',
  );

  expect(screen.getByText('1 of 1 played')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ane & Luis 1–3 Jon & Marta')).toBeOnTheScreen();
});

test('a result with chosen players counts in the standings, once for a double tap', async () => {
  await openFormWithPlayers();
  await pressControls('3 vacas for Team A', '2 vacas for Team B');

  const saveButton = screen.getByLabelText('Save result');
  fireEvent.press(saveButton);
  await flushUpdates();
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await screen.findByLabelText(/^1\. Ane: played 1, won 1, .* \+1/)).toBeOnTheScreen();
});

test.each([
  [['3 vacas for Team A'], 'Choose the vacas of both teams'],
  [['3 vacas for Team A', '3 vacas for Team B'], 'A match cannot end in a draw'],
  [['2 vacas for Team A', '1 vaca for Team B'], /^The winners must have 3 vacas/],
])('the score %j is refused beside the field', async (labels, expectedMessage) => {
  const league = await openFormWithPlayers();

  await pressControls(...labels, 'Save result');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await listMatches(league)).toEqual([]);
});

test('a result without four players is refused', async () => {
  const league = await createTestLeague();

  await openLeague(
    league,
    'Record a result',
    '3 vacas for Team A',
    '0 vacas for Team B',
    'Save result',
  );

  expect(screen.getAllByText('A league match needs 2 players per team')).toHaveLength(2);
  expect(await listMatches(league)).toEqual([]);
});

test("the vacas to win start at those of the league's latest match", async () => {
  const league = await createTestLeague();
  await league.recordResult(FOUR_NAMES, 5, 2);

  await openLeague(league, 'Record a result');

  expect(screen.getByLabelText('5 vacas for Team A')).toBeOnTheScreen();
});

test('the date can be a past day, and not a future one', async () => {
  const league = await openFormWithPlayers();
  await pressControls('3 vacas for Team A', '0 vacas for Team B', 'Date: Today');
  const datePicker = screen.getByTestId('date-picker');
  expect(datePicker.props.maximumDate.toDateString()).toBe(TEST_START_TIME.toDateString());
  const expectedDay = new Date(2026, 11, 26);

  fireEvent(datePicker, 'pick', expectedDay);
  if (Platform.OS === 'ios') await pressControls('Done');
  await pressControls('Save result');

  const [{ startedAt }] = await listMatches(league);
  expect(new Date(startedAt).toDateString()).toBe(expectedDay.toDateString());
});

test('a failed save keeps the form, and the next attempt saves it', async () => {
  const league = await openFormWithPlayers();
  failStatements(league.connection, /INSERT INTO matchPlayers/);
  await pressControls('3 vacas for Team A', '0 vacas for Team B', 'Save result');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  league.connection.beforeStatement = null;
  await pressControls('Save result');

  expect(await listMatches(league)).toMatchObject([{ source: 'recorded', vacasA: 3, vacasB: 0 }]);
});

test('a score can be corrected after its league is deleted and a player archived', async () => {
  const league = await createTestLeague();
  const matchId = await league.recordResult(FOUR_NAMES, 3, 1);
  await league.repositories.matches.renameTeams(matchId, { teamAName: 'Us', teamBName: 'Them' });
  await league.repositories.leagues.deleteLeague(league.leagueId);
  await league.repositories.players.removePlayer(league.getPlayer('Ane').id);
  const [original] = await listMatches(league);
  await openCorrection(league);

  await pressControls('2 vacas for Team A', '3 vacas for Team B', 'Save result');

  expect(await listMatches(league)).toEqual([
    { ...original, vacasA: 2, vacasB: 3, winner: 'B', currentGame: 6 },
  ]);
});

test('correcting a player updates the lineup and the team name', async () => {
  const league = await createTestLeague(SIX_NAMES);
  await league.recordResult(FOUR_NAMES, 3, 1);
  await openCorrection(league);

  await pressControls('Remove Luis', 'Add player to Team A', 'Iker', 'Save result');

  expect(await listMatches(league)).toMatchObject([
    { teamAName: 'Ane & Iker', ...league.getLineup(['Ane', 'Iker', 'Jon', 'Marta']) },
  ]);
});
