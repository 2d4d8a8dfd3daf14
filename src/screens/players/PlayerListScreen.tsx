// The shell of PlayerListScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScaffold } from '@/components/common/TabScaffold';

export function PlayerListScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScaffold title={t('players.title')}>{null}</TabScaffold>;
}
