// The bundled Learn documents, parsed once per language on first use.
import { useTranslation } from 'react-i18next';

import englishGuide from '@assets/learn/en/guide.md';
import englishRules from '@assets/learn/en/rules.md';
import englishSignals from '@assets/learn/en/signals.md';
import spanishGuide from '@assets/learn/es/guide.md';
import spanishRules from '@assets/learn/es/rules.md';
import spanishSignals from '@assets/learn/es/signals.md';
import { type DocumentPage, parseDocument } from '@/domain/learnDocument';

const sources = {
  en: { guide: englishGuide, rules: englishRules, signals: englishSignals },
  es: { guide: spanishGuide, rules: spanishRules, signals: spanishSignals },
};

export type DocumentId = keyof typeof sources.en;

const pagesBySource = new Map<string, DocumentPage[]>();

export function getDocumentPages(
  language: keyof typeof sources,
  documentId: DocumentId,
): DocumentPage[] {
  const source = sources[language][documentId];
  const pages = pagesBySource.get(source) ?? parseDocument(source);
  pagesBySource.set(source, pages);
  return pages;
}

export function useDocumentPages(documentId: DocumentId): DocumentPage[] {
  const { i18n } = useTranslation();
  return getDocumentPages(i18n.language === 'es' ? 'es' : 'en', documentId);
}

/** A saved index can exceed the last page after an update shortens the document. */
export function clampPageIndex(pageIndex: number, pages: readonly DocumentPage[]): number {
  return Math.min(pageIndex, pages.length - 1);
}
