// The shell of PrivacyScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('settings.title')}>{null}</DetailScaffold>;
}
