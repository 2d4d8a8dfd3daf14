// The shell of PlayScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScaffold } from '@/components/common/TabScaffold';

export function PlayScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScaffold title={t('play.title')}>{null}</TabScaffold>;
}
