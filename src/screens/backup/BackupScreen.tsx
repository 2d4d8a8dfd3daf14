// The shell of BackupScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('backup.title')}>{null}</DetailScaffold>;
}
