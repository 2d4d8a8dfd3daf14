// Names the reason that a file was refused, or that an export or import failed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/AppIcon';
import { IconBadge } from '@/components/common/Badges';
import { ScreenFooter } from '@/components/common/DetailScaffold';
import { EmptyListView } from '@/components/common/EmptyListView';
import { PillButton } from '@/components/common/PillButton';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BackupFailure } from '@/stores/backupStore';

const ICON_BY_FAILURE: Record<BackupFailure, IconName> = {
  empty: 'file-outline',
  tooLarge: 'weight',
  notBackup: 'file-question-outline',
  newer: 'cellphone-arrow-down',
  truncated: 'file-hidden',
  damaged: 'file-alert-outline',
  readFailed: 'alert-outline',
  importFailed: 'alert-outline',
  exportFailed: 'alert-outline',
};

interface BackupFailureViewProps {
  failure: BackupFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

export function BackupFailureView(props: BackupFailureViewProps): ReactElement {
  const { failure, onRetry, onDismiss } = props;
  const { t } = useTranslation();
  const title = t(`backup.failures.${failure}.title`);
  useAnnouncement(title);
  const hint = t(`backup.failures.${failure}.hint`, { maxMegabytes: MAX_BACKUP_MEGABYTES });
  const isFileUsable = failure === 'exportFailed' || failure === 'importFailed';
  return (
    <>
      <EmptyListView
        illustration={<IconBadge icon={ICON_BY_FAILURE[failure]} size={72} />}
        message={title}
        detail={`${hint} ${t('backup.unchanged')}`}
      />
      <ScreenFooter>
        <PillButton
          label={t(isFileUsable ? 'common.retry' : 'backup.chooseAnother')}
          onPress={onRetry}
        />
        <PillButton isCompact mode="text" label={t('common.cancel')} onPress={onDismiss} />
      </ScreenFooter>
    </>
  );
}
