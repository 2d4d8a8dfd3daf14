import { cleanText, compareNames, filterByName } from './text';

test.each([
  ['stray spaces', ' Ana \t María\u00a0', 'Ana María'],
  ['a decomposed accent', 'Jose\u0301', 'José'],
  ['a zero-width space', 'Ana\u200b', 'Ana'],
  ['the direction marks of a pasted contact', '\u202aAna\u202c', 'Ana'],
  ['a NUL character', 'A\0na', 'Ana'],
  ['a joined emoji', '👩\u200d🦰', '👩\u200d🦰'],
])('cleanText handles %s', (_case, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test('a search treats % and _ as text', () => {
  const items = [{ name: '100%' }, { name: 'a_b' }, { name: 'Ane' }];

  expect(['%', '_'].map((query) => filterByName(items, query))).toEqual([[items[0]], [items[1]]]);
});

test('names sort in Spanish order', () => {
  const names = ['Zoe', 'Ñaki', 'Álvaro', 'Nuria'];

  expect(names.sort(compareNames)).toEqual(['Álvaro', 'Nuria', 'Ñaki', 'Zoe']);
});
