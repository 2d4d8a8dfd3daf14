// The shell of LeaguesScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScaffold } from '@/components/common/TabScaffold';

export function LeaguesScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScaffold title={t('leagues.title')}>{null}</TabScaffold>;
}
