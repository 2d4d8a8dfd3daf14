// The shell of RecordResultScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function RecordResultScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('leagues.title')}>{null}</DetailScaffold>;
}
