// Chooses the language and the regional formats.
import type { Settings } from '@/domain/settings';

export type Language = 'en' | 'es';

/** A phone in Basque, Catalan or Galician gets Spanish rather than English. */
const LANGUAGE_BY_SUBTAG: Record<string, Language | undefined> = {
  en: 'en',
  es: 'es',
  eu: 'es',
  ca: 'es',
  gl: 'es',
};

function parseLocaleTag(localeTag: string): { subtag: string; region: string | undefined } {
  const [subtag = '', ...otherSubtags] = localeTag.split('-');
  return { subtag, region: otherSubtags.find((part) => /^[A-Z]{2}$/.test(part)) };
}

export function resolveLanguage(setting: Settings['language'], localeTags: string[]): Language {
  if (setting !== 'system') return setting;
  const languages = localeTags.map((tag) => LANGUAGE_BY_SUBTAG[parseLocaleTag(tag).subtag]);
  return languages.find(Boolean) ?? 'en';
}

/** `language` with the phone's region for it, or with a region that puts the day first. */
export function resolveLocaleTag(language: string, localeTags: string[]): string {
  const region = localeTags.map(parseLocaleTag).find(({ subtag }) => subtag === language)?.region;
  return `${language}-${region ?? (language === 'es' ? 'ES' : 'GB')}`;
}
