// A scene walks through some screens and names each state worth a picture.
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/i18n/en';
import { es } from '@/i18n/es';
import type { Language } from '@/i18n/locale';
import type { ThemeName } from '@/theme/palettes';

import type { PreviewOptions } from '../../dev/previewOptions';
import { pressControls } from '../support/controls';

export interface SceneContext {
  page: Page;
  /** The app's own texts, in the language of this run. */
  t: TFunction;
  press: (...labels: (string | RegExp)[]) => Promise<void>;
  /** Takes the screenshots of the current state, or runs the accessibility check on it. */
  capture: (stateName: string) => Promise<void>;
}

export interface Scene extends Omit<PreviewOptions, 'theme'> {
  name: string;
  run(context: SceneContext): Promise<void>;
}

/** Outlasts the app's transitions. */
export const ANIMATION_TIMEOUT_MS = 450;

/** Opens the preview and runs `scene`. The page's locale must already be that of `language`. */
export async function runScene(
  page: Page,
  { name: _name, run, ...options }: Scene,
  { themeName, language }: { themeName: ThemeName; language: Language },
  capture: SceneContext['capture'],
): Promise<void> {
  const t = await createInstance().init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    interpolation: { escapeValue: false },
  });
  await page.emulateMedia({ colorScheme: themeName === 'light' ? 'light' : 'dark' });
  const theme = themeName === 'oled' ? 'oled' : 'system';
  await page.goto(`/?${new URLSearchParams({ ...options, theme })}`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
  await run({ page, t, press: (...labels) => pressControls(page, ...labels), capture });
}
