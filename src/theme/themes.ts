// Full Material 3 themes for Paper, and the choice among them.
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type Palette, type ThemeName } from './palettes';
import { fontFamilies, typeScale } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

function createTheme(themeName: ThemeName): AppTheme {
  const baseTheme = themeName === 'light' ? MD3LightTheme : MD3DarkTheme;
  const palette = palettes[themeName];
  return {
    ...baseTheme,
    fonts: {
      ...typeScale,
      default: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    },
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.goldOutline,
      onTertiary: palette.surface,
      tertiaryContainer: palette.gold,
      onTertiaryContainer: palette.onGold,
      inversePrimary: palette.primaryContainer,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export const themes: Record<ThemeName, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  oled: createTheme('oled'),
};

export function resolveThemeName(
  themeSetting: 'system' | 'dark' | 'oled',
  isSystemDark: boolean,
): ThemeName {
  if (themeSetting !== 'system') return themeSetting;
  return isSystemDark ? 'dark' : 'light';
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
