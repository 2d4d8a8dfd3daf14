// The two things that Backup offers: export and import.
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { PillButton } from '@/components/common/PillButton';
import { QueryView } from '@/components/common/QueryView';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup';
import { useSession } from '@/hooks/appContexts';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { spacing } from '@/theme';

import { RecordCountTiles } from './RecordCountTiles';

interface ActionCardProps {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

function ActionCard({ icon, title, detail, children }: ActionCardProps): ReactElement {
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <IconBadge icon={icon} />
        <AppText variant="titleLarge" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{detail}</AppText>
      {children}
    </SurfaceCard>
  );
}

interface BackupActionsProps {
  onExport: () => void;
  onImport: () => void;
}

export function BackupActions({ onExport, onImport }: BackupActionsProps): ReactElement {
  const { t } = useTranslation();
  const { backupRepository } = useSession();
  const countsQuery = useRepositoryQuery(['recordCounts'], backupRepository.countRecords);
  const [isConfirmingExport, setIsConfirmingExport] = useState(false);

  function confirmExport(): void {
    setIsConfirmingExport(false);
    onExport();
  }

  return (
    <QueryView query={countsQuery}>
      {(counts) => (
        <ScrollBody>
          <ActionCard
            icon="tray-arrow-up"
            title={t('backup.exportTitle')}
            detail={t('backup.exportDetail')}
          >
            <RecordCountTiles counts={counts} />
            <PillButton
              label={t('backup.exportAction')}
              onPress={() => setIsConfirmingExport(true)}
            />
          </ActionCard>
          <ActionCard
            icon="tray-arrow-down"
            title={t('backup.importTitle')}
            detail={t('backup.importDetail')}
          >
            <PillButton mode="outlined" label={t('backup.importAction')} onPress={onImport} />
            <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
              {t('backup.importLimit', { maxMegabytes: MAX_BACKUP_MEGABYTES })}
            </AppText>
          </ActionCard>
          {isConfirmingExport && (
            <ConfirmDialog
              title={t('backup.exportConfirmTitle')}
              message={t('backup.exportConfirmMessage')}
              confirmLabel={t('backup.exportConfirm')}
              onConfirm={confirmExport}
              onDismiss={() => setIsConfirmingExport(false)}
            />
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
