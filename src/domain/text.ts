// Normalisation of the text that users type, for storing, comparing and searching.

/** Controls, zero-width spaces and direction marks, which pasted text can carry unseen. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Composes accents, trims, and collapses inner whitespace. This is the form that is stored. */
export function cleanText(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are the same when their keys are equal. Accents count: Peña is not Pena. */
export function getNameKey(name: string): string {
  return cleanText(name).toLowerCase();
}

/** Folds case, whitespace and accents, so that "jose" finds "José". */
export function normalizeSearchText(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the items whose name contains `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  return items.filter((item) => normalizeSearchText(item.name).includes(normalizedQuery));
}

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

const nameCollator = new Intl.Collator('es');

/** Spanish alphabetical order: Álvaro before Zoe, and Ñ after N. */
export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}
