// The shell of HistoryScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScaffold } from '@/components/common/TabScaffold';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScaffold title={t('history.title')}>{null}</TabScaffold>;
}
