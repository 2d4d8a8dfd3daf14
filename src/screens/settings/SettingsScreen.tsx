// The shell of SettingsScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('settings.title')}>{null}</DetailScaffold>;
}
