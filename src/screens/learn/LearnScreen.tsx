// The shell of LearnScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScaffold } from '@/components/common/TabScaffold';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScaffold title={t('learn.title')}>{null}</TabScaffold>;
}
