// Sets up i18next with the bundled translations.
import i18next, { type i18n as I18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n: I18n = i18next.use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  initAsync: false,
  // Text is never parsed as HTML, and `skipOnVariables` keeps `{{x}}` or `$t(x)` in a name as text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
