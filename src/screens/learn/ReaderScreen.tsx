// The shell of ReaderScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function ReaderScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('learn.title')}>{null}</DetailScaffold>;
}
