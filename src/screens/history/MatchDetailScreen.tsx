// The shell of MatchDetailScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function MatchDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('history.title')}>{null}</DetailScaffold>;
}
