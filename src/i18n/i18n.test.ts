import { i18n } from '.';
import { en } from './en';
import { es } from './es';
import { createFormatters, formatTimer } from './formatters';
import { resolveLanguage, resolveLocaleTag } from './locale';

function listPlaceholders(texts, path = '') {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/{{\w+}}/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(texts).flatMap(([key, value]) => listPlaceholders(value, `${path}.${key}`));
}

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

test.each(['{{teamB}}', '$t(common.back)', '$& <b>"x"</b>', '100% _a_ 🃏'])(
  'the name %s stays text in a translation',
  (name) => {
    const text = i18n.t('play.playAgainDetail', { teamA: name, teamB: 'B', points: 40 });

    expect(text).toBe(`${name} vs B · to 40`);
  },
);

test.each([
  ['system', ['es-MX'], 'es'],
  ['system', ['eu-ES'], 'es'],
  ['system', ['fr-FR', 'es-ES'], 'es'],
  ['system', ['de-DE'], 'en'],
  ['en', ['es-ES'], 'en'],
])('the setting %s on a phone in %j gives %s', (setting, localeTags, expectedLanguage) => {
  expect(resolveLanguage(setting, localeTags)).toBe(expectedLanguage);
});

test.each([
  ['en', ['en-US'], 'en-US'],
  ['en', ['es-ES'], 'en-GB'],
  ['es', ['eu-ES'], 'es-ES'],
])('%s on a phone in %j formats dates as %s', (language, localeTags, expectedTag) => {
  expect(resolveLocaleTag(language, localeTags)).toBe(expectedTag);
});

describe('formatters', () => {
  const formatters = createFormatters('en-GB', i18n.t, () => new Date(2027, 0, 1, 0, 30));

  test('the evening before is Yesterday, across a year boundary too', () => {
    expect(formatters.formatRelativeDay(new Date(2026, 11, 31, 23).toISOString())).toBe(
      'Yesterday',
    );
  });

  test('a month of another year names its year', () => {
    expect(formatters.formatMonth(new Date(2026, 11, 15).toISOString())).toBe('December 2026');
  });

  test.each([
    [59_000, '<1 min', '0:59'],
    [3_120_000, '52 min', '52:00'],
    [4_085_000, '1 h 08 min', '1:08:05'],
  ])('%i ms reads %s, or %s on the timer', (durationMs, expectedDuration, expectedTimer) => {
    expect(formatters.formatDuration(durationMs)).toBe(expectedDuration);
    expect(formatTimer(durationMs)).toBe(expectedTimer);
  });
});
