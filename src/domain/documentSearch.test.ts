import { createSearchIndex, searchDocument } from './documentSearch';
import { parseDocument } from './learnDocument';

const index = createSearchIndex(
  parseDocument(`# Betting
An **órdago** ends the betting.
## Calls
| Call | Meaning |
| --- | --- |
| Paso | No bet |
| Envido   | Bets two   |
## Órdago
It stakes the game.`),
);

const findTitles = (query) => searchDocument(index, query).map(({ title }) => title);

describe('searchDocument', () => {
  it.each(['ordago', ' ÓRDAGO  ', 'o\u0301rdago', '¡órd!'])(
    'ranks a title first for %j',
    (query) => {
      expect(findTitles(query)).toEqual(['Órdago', 'Betting']);
    },
  );

  it('requires every word, in any order', () => {
    expect(findTitles('game ordago')).toEqual(['Órdago']);
  });

  it('matches only the start of a word', () => {
    expect(findTitles('aso')).toEqual([]);
  });

  it('returns the position and the matching line without markup', () => {
    expect(searchDocument(index, 'envido')).toEqual([
      {
        pageIndex: 0,
        sectionIndex: 1,
        pageTitle: 'Betting',
        title: 'Calls',
        excerpt: 'Envido: Bets two',
      },
    ]);
  });

  it.each(['', '**', '|', '.*', '%'])('finds nothing for %j', (query) => {
    expect(findTitles(query)).toEqual([]);
  });
});
