// Searches a Learn document by word prefix, ignoring case and accents.
import type { DocumentPage, DocumentPosition, DocumentSection } from './learnDocument';
import { cleanText, normalizeSearchText } from './text';

interface SearchLine {
  text: string;
  searchText: string;
}

export interface SearchIndexEntry extends DocumentPosition {
  pageTitle: string;
  title: SearchLine;
  lines: SearchLine[];
}

export interface SearchResult extends DocumentPosition {
  pageTitle: string;
  title: string;
  excerpt: string;
}

const MAX_SEARCH_RESULT_COUNT = 20;

/** Returns the folded words, each preceded by a space so that `includes` matches a word prefix. */
function getSearchTerms(text: string): string[] {
  return (normalizeSearchText(text).match(/[a-z0-9]+/g) ?? []).map((word) => ` ${word}`);
}

function createSearchLine(text: string): SearchLine {
  return { text, searchText: getSearchTerms(text).join('') };
}

function getPlainLines({ blocks }: DocumentSection): string[] {
  return blocks
    .flatMap((block) => (block.kind === 'markdown' ? block.text.split('\n') : []))
    .filter(
      (line, index, lines) => ![line, lines[index + 1]].some((row) => row?.startsWith('| ---')),
    )
    .map((line) =>
      cleanText(line)
        .replace(/\*\*|^(?:[-|>]|\d+\.) | \|$/g, '')
        .replace(' | ', ': ')
        .replaceAll(' | ', ' · '),
    )
    .filter((line) => line !== '');
}

export function createSearchIndex(pages: readonly DocumentPage[]): SearchIndexEntry[] {
  return pages.flatMap((page, pageIndex) =>
    page.sections.map((section, sectionIndex) => ({
      pageIndex,
      sectionIndex,
      pageTitle: page.title,
      title: createSearchLine(section.title ?? page.title),
      lines: getPlainLines(section).map(createSearchLine),
    })),
  );
}

/** Scores each term and the whole phrase: 1 for a word prefix of the line, 2 for a whole word. */
function getLineScore({ searchText }: SearchLine, terms: readonly string[]): number {
  const patterns = [
    ...terms,
    ...terms.map((term) => `${term} `),
    terms.join(''),
    `${terms.join('')} `,
  ];
  return patterns.filter((pattern) => `${searchText} `.includes(pattern)).length;
}

/** Returns the best sections that contain every word of `query`. A title counts double. */
export function searchDocument(index: readonly SearchIndexEntry[], query: string): SearchResult[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [];
  return index
    .filter(({ title, lines }) =>
      terms.every((term) => [title, ...lines].some((line) => line.searchText.includes(term))),
    )
    .map(({ title, lines, ...position }) => {
      const lineScores = lines.map((line) => getLineScore(line, terms));
      const bestLineScore = Math.max(0, ...lineScores);
      const excerpt = lines[lineScores.indexOf(bestLineScore)]?.text ?? '';
      return {
        score: 2 * getLineScore(title, terms) + bestLineScore,
        result: { ...position, title: title.text, excerpt },
      };
    })
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(({ result }) => result);
}
