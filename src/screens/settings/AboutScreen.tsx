// The shell of AboutScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('settings.title')}>{null}</DetailScaffold>;
}
