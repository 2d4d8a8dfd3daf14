// Explains why the app cannot go on, and offers to try again.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/common/Badges';
import { EmptyListView } from '@/components/common/EmptyListView';
import { ScreenFrame } from '@/components/common/ScreenFrame';

const ICON_BY_CAUSE = {
  unreadable: 'database-alert-outline',
  newer: 'cellphone-arrow-down',
  crash: 'cards-outline',
} as const;

interface FailureScreenProps {
  cause: keyof typeof ICON_BY_CAUSE;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const label = t(cause === 'crash' ? 'common.startup.crashAction' : 'common.retry');
  return (
    <ScreenFrame>
      <EmptyListView
        illustration={<IconBadge icon={ICON_BY_CAUSE[cause]} size={88} />}
        message={t(`common.startup.${cause}Title`)}
        detail={t(`common.startup.${cause}Message`)}
        action={{ label, icon: 'refresh', onPress: onRetry }}
      />
    </ScreenFrame>
  );
}
