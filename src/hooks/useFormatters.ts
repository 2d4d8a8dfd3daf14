// Date, duration and coordinate formatters for the current language.
import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';
import { resolveLocaleTag } from '@/i18n/locale';

import { useRequiredContext, useServices } from './appContexts';

export const FormattersContext = createContext<Formatters | null>(null);

/** For the provider alone: reading the phone's locales is a native call. */
export function useCreateFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { clock, getLocaleTags } = useServices();
  return useMemo(
    () => createFormatters(resolveLocaleTag(i18n.language, getLocaleTags()), t, clock.getDate),
    [i18n.language, t, clock, getLocaleTags],
  );
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
