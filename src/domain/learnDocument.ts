// Splits a Learn document into pages (# headings), sections (## headings) and blocks.
import { type Illustration, parseIllustration } from './illustrations';

export type DocumentBlock = { kind: 'markdown'; text: string } | Illustration;

export interface DocumentSection {
  /** Null for the text between the page's heading and its first section heading. */
  title: string | null;
  blocks: DocumentBlock[];
}

export interface DocumentPage {
  title: string;
  sections: DocumentSection[];
}

export interface DocumentPosition {
  pageIndex: number;
  sectionIndex: number;
}

function splitFirstLine(text: string): [string, string] {
  const [firstLine = '', ...otherLines] = text.split('\n');
  return [firstLine.trim(), otherLines.join('\n')];
}

function parseBlocks(source: string): DocumentBlock[] {
  // Splitting at the fences leaves Markdown at even indices and illustrations at odd ones.
  return source.split(/^```/m).flatMap((text, index): DocumentBlock[] => {
    if (index % 2 === 1) return [parseIllustration(...splitFirstLine(text))];
    return text.trim() ? [{ kind: 'markdown', text: text.trim() }] : [];
  });
}

function parsePage(source: string): DocumentPage {
  const [title, body] = splitFirstLine(source);
  const [introduction = '', ...sectionSources] = body.split(/^## /m);
  const sections = sectionSources
    .map(splitFirstLine)
    .map(([sectionTitle, text]) => ({ title: sectionTitle, blocks: parseBlocks(text) }));
  return { title, sections: [{ title: null, blocks: parseBlocks(introduction) }, ...sections] };
}

export function parseDocument(source: string): DocumentPage[] {
  return source.split(/^# /m).slice(1).map(parsePage);
}
