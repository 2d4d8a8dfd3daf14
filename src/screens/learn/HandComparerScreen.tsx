// The shell of HandComparerScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function HandComparerScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('learn.title')}>{null}</DetailScaffold>;
}
