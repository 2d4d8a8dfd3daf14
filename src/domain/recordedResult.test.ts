import { createResultTimestamp, findScoreError, isLineupComplete } from './recordedResult';

test.each([
  [3, 1, null],
  [0, 3, null],
  [3, null, 'missing'],
  [0, 0, 'draw'],
  [3, 3, 'draw'],
  [2, 1, 'impossible'],
  [4, 3, 'impossible'],
])('%p–%p with 3 vacas to win has the error %p', (vacasA, vacasB, expectedError) => {
  expect(findScoreError({ vacasA, vacasB, vacasToWin: 3 })).toBe(expectedError);
});

test.each([
  ['ab', 'cd', true],
  ['ab', 'c', false],
  ['ab', 'bc', false],
])('the lineup %s against %s is complete: %p', (teamA, teamB, isExpectedComplete) => {
  const createPlayers = (ids) => [...ids].map((id) => ({ id, name: id }));
  const lineup = { teamAPlayers: createPlayers(teamA), teamBPlayers: createPlayers(teamB) };

  expect(isLineupComplete(lineup)).toBe(isExpectedComplete);
});

test('a result takes the picked day and the current time of day', () => {
  const timestamp = createResultTimestamp(new Date(2026, 1, 28, 12), new Date(2027, 0, 31, 21, 30));

  expect(new Date(timestamp)).toEqual(new Date(2026, 1, 28, 21, 30));
});

test('a future day is clamped to now', () => {
  const now = new Date(2027, 0, 10, 9);

  expect(createResultTimestamp(new Date(2027, 0, 11), now)).toBe(now.toISOString());
});
