// The progress of an export, of the check of a file or of an import.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { ScrollBody } from '@/components/common/ScrollBody';
import type { ImportProgress } from '@/domain/backup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing, useAppTheme } from '@/theme';

interface BackupProgressViewProps {
  task: 'exporting' | 'checking' | 'importing';
  /** Null while the amount of work is unknown. */
  progress: ImportProgress | null;
  onCancel: () => void;
}

export function BackupProgressView(props: BackupProgressViewProps): ReactElement {
  const { task, progress, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const title = t(`backup.progress.${task}`);
  useAnnouncement(title);
  const percent = progress ? Math.round((100 * progress.completedCount) / progress.totalCount) : 0;
  return (
    <ScrollBody style={styles.body}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
      <AppText variant="headlineSmall" align="center">
        {title}
      </AppText>
      {progress && (
        <>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
          >
            <View
              style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]}
            />
          </View>
          <AppText color="onSurfaceVariant" align="center">
            {t('backup.progress.matches', { ...progress })}
          </AppText>
        </>
      )}
      {task === 'importing' ? (
        <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
          {t('backup.progress.canLeave')}
        </AppText>
      ) : (
        <PillButton mode="text" label={t('common.cancel')} onPress={onCancel} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  track: { width: '80%', height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
