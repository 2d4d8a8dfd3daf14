// The shell of LiveMatchScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function LiveMatchScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('play.title')}>{null}</DetailScaffold>;
}
