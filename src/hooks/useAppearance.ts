// Applies the theme and language settings.
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '@/i18n';
import { resolveLanguage } from '@/i18n/locale';
import type { Services } from '@/services/services';
import { useSettings } from '@/stores/settingsStore';
import { resolveThemeName, themes, type AppTheme } from '@/theme';

import { useIsAppActive } from './useIsAppActive';

export function useAppearance({ appWindow, getLocaleTags }: Services): AppTheme {
  const themeSetting = useSettings((settings) => settings.theme);
  const languageSetting = useSettings((settings) => settings.language);
  const theme = themes[resolveThemeName(themeSetting, useColorScheme() === 'dark')];
  const isAppActive = useIsAppActive();

  // Android changes the phone's language without restarting the app, so it is read on each return.
  useLayoutEffect(() => {
    const language = resolveLanguage(languageSetting, getLocaleTags());
    if (isAppActive && language !== i18n.language) void i18n.changeLanguage(language);
  }, [languageSetting, getLocaleTags, isAppActive]);

  useEffect(() => {
    const colorScheme = themeSetting === 'system' ? 'unspecified' : 'dark';
    appWindow.applyTheme(colorScheme, theme.colors.background);
  }, [appWindow, themeSetting, theme]);

  return theme;
}
