// The shell of MatchSetupScreen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';

export function MatchSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return <DetailScaffold title={t('play.title')}>{null}</DetailScaffold>;
}
