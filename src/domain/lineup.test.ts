import fc from 'fast-check';

import { createTeamNames } from './lineup';
import { validateTeamNames } from './matchSetup';
import { cleanText } from './text';

function createLineup(names) {
  const players = names.map((name) => ({ id: name, name }));
  return { teamAPlayers: players.slice(0, 2), teamBPlayers: players.slice(2) };
}

test.each([
  ['full names that fit', ['José A.', 'José B.'], 'José A. & José B.'],
  ['first words', ['Ane Goikoetxea', 'Luis Mendizabal'], 'Ane & Luis'],
  ['truncated words', ['Hermenegildo', 'Maximiliano'], 'Hermeneg & Maximili'],
])('a team name is made of %s', (_description, names, expectedName) => {
  expect(createTeamNames(createLineup([...names, 'Jon', 'Marta'])).teamAName).toBe(expectedName);
});

test('teams whose shortened names are equal get a letter', () => {
  const names = ['Ane Goikoetxea', 'Luis Mendizabal', 'ANE Etxeberria', 'Luis Larrañaga'];

  expect(createTeamNames(createLineup(names))).toEqual({
    teamAName: 'Ane & Luis A',
    teamBName: 'Ane & Luis B',
  });
});

test('team names are valid for any player names', () => {
  const playerName = fc
    .string({
      unit: fc.constantFrom('a', 'A', 'ñ', ' ', '🃏'),
      minLength: 1,
      maxLength: 30,
      size: 'max',
    })
    .map(cleanText)
    .filter(Boolean);
  fc.assert(
    fc.property(fc.array(playerName, { minLength: 4, maxLength: 4 }), (names) => {
      expect(validateTeamNames(createTeamNames(createLineup(names)))).toEqual({ A: null, B: null });
    }),
  );
});
