// Date, duration and coordinate formatters for the current language.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';
import { resolveLocaleTag } from '@/i18n/locale';

import { useServices } from './appContexts';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { clock, getLocaleTags } = useServices();
  return useMemo(
    () => createFormatters(resolveLocaleTag(i18n.language, getLocaleTags()), t, clock.getDate),
    [i18n.language, t, clock, getLocaleTags],
  );
}
