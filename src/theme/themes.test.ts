import { palettes, resolveThemeName } from '@/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACE_TEXT_PAIRS = ['background', 'surface', 'surfaceVariant'].flatMap((background) =>
  ['onSurface', 'onSurfaceVariant', 'primary', 'teamA', 'teamB', 'error'].map((text) => [
    text,
    background,
  ]),
);

const FILL_TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onTeamA', 'teamA'],
  ['onTeamB', 'teamB'],
  ['teamA', 'teamAContainer'],
  ['teamB', 'teamBContainer'],
  ['onGold', 'gold'],
  ['onTabBar', 'tabBar'],
  ['onFelt', 'felt'],
  ['gold', 'felt'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
];

describe.each(['light', 'dark', 'oled'])('%s palette', (themeName) => {
  test.each([...SURFACE_TEXT_PAIRS, ...FILL_TEXT_PAIRS])('%s on %s reaches 4.5:1', (text, fill) => {
    const palette = palettes[themeName];
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['system', false, 'light'],
  ['system', true, 'dark'],
  ['dark', false, 'dark'],
  ['oled', false, 'oled'],
])('setting %s with isSystemDark %s resolves to %s', (setting, isSystemDark, expectedTheme) => {
  expect(resolveThemeName(setting, isSystemDark)).toBe(expectedTheme);
});
