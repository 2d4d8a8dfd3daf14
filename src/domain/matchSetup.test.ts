import { createSetup } from '../../test/testStorage';
import { resolveFixtureId, validateMatchSetup, validateTeamNames } from './matchSetup';
import { searchPlayers } from './playerSearch';

const createPlayer = (name, archived = false) => ({ id: name, name, archived, createdAt: '' });
const [ane, luis, jose, marta, zoe] = ['Ane', 'Luis', 'José', 'Marta', 'Zoe'].map((name) =>
  createPlayer(name),
);
const archivedPaco = createPlayer('Paco', true);
const players = [ane, luis, jose, marta, zoe, archivedPaco];
const league = { id: 'league', name: 'Liga', playerIds: ['Ane', 'Luis', 'José', 'Marta'] };

test.each([
  ['La Peña', ' la  PEÑA ', 'duplicate'],
  ['La Peña', 'La Pen\u0303a', 'duplicate'],
  ['La Peña', 'La Pena', null],
  ['La Peña', '   ', 'required'],
  ['La Peña', 'x'.repeat(21), 'tooLong'],
  ['La Peña', '🃏'.repeat(20), null],
])('team names "%s" and "%s" give the error %s', (teamAName, teamBName, expectedError) => {
  expect(validateTeamNames({ teamAName, teamBName }).B).toBe(expectedError);
});

test.each([
  ['no players outside a league', null, [], null],
  ['a player in both teams', null, [{ id: null, name: ' ane' }], 'duplicatePlayer'],
  ['an archived player', null, [archivedPaco], 'unavailablePlayer'],
  ['one player in a league', 'league', [jose], 'incomplete'],
  ['a player outside the league', 'league', [jose, zoe], 'notMember'],
  ['two members', 'league', [jose, marta], null],
])('team B with %s', (_case, leagueId, teamBPlayers, expectedError) => {
  const setup = createSetup({ leagueId, teamAPlayers: [ane, luis], teamBPlayers });

  expect(validateMatchSetup(setup, { players, leagues: [league] }).lineups.B).toBe(expectedError);
});

test.each([
  ['the same pairs in another order', { teamAPlayers: [luis, ane] }, 'fixture'],
  ['another player', { teamAPlayers: [ane, zoe] }, null],
  ['no league', { leagueId: null }, null],
])('a fixture set up with %s', (_case, changes, expectedFixtureId) => {
  const initialSetup = createSetup({
    leagueId: 'league',
    fixtureId: 'fixture',
    teamAPlayers: [ane, luis],
    teamBPlayers: [jose, marta],
  });

  expect(resolveFixtureId({ ...initialSetup, ...changes }, initialSetup)).toBe(expectedFixtureId);
});

describe('typing in the player picker', () => {
  const lineups = { teamAPlayers: [ane], teamBPlayers: [] };

  test.each([' josé', 'JOSE\u0301 ', 'jose'])('"%s" selects the existing José', (query) => {
    expect(searchPlayers(query, players, lineups, null).defaultChoice).toBe(jose);
  });

  test('a new name is offered in its clean form', () => {
    expect(searchPlayers(' Jon  B. ', players, lineups, null).newPlayer?.name).toBe('Jon B.');
  });

  test('a player who is already chosen is refused', () => {
    expect(searchPlayers('ANE', players, lineups, null).error).toBe('alreadyPlaying');
  });

  test('a league offers only its free members', () => {
    const { candidates } = searchPlayers('', players, lineups, league.playerIds);

    expect(candidates).toEqual([luis, jose, marta]);
  });
});
