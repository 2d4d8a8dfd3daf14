// What an import will add, or has added, and what it leaves out.
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { ScreenFooter } from '@/components/common/DetailScaffold';
import { PillButton } from '@/components/common/PillButton';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { hasAdditions, type ImportSummary } from '@/domain/backup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { RecordCountTiles } from './RecordCountTiles';

/** False for a line that does not apply. */
type SummaryLine = string | false;

function listAdditions(summary: ImportSummary, t: TFunction): SummaryLine[] {
  const { membershipCount, fixtureCount } = summary;
  return [
    summary.matchInProgress === 'resumed' && t('backup.summary.resumed'),
    membershipCount > 0 && t('backup.summary.memberships', { count: membershipCount }),
    fixtureCount > 0 && t('backup.summary.fixtures', { count: fixtureCount }),
    summary.restoresSettings && t('backup.summary.settings'),
  ];
}

function listRemarks(summary: ImportSummary, t: TFunction): SummaryLine[] {
  const { existingMatchCount, keptScheduleCount, unlinkedMatchCount, numberedNames } = summary;
  return [
    summary.matchInProgress === 'leftOut' && t('backup.summary.leftOut'),
    existingMatchCount > 0 && t('backup.summary.existing', { count: existingMatchCount }),
    keptScheduleCount > 0 && t('backup.summary.keptSchedules', { count: keptScheduleCount }),
    unlinkedMatchCount > 0 && t('backup.summary.unlinked', { count: unlinkedMatchCount }),
    numberedNames.length > 0 && t('backup.summary.numbered', { names: numberedNames.join(', ') }),
  ];
}

function renderLines(lines: SummaryLine[], icon: IconName): ReactNode {
  return lines
    .filter((line) => line !== false)
    .map((line) => (
      <View key={line} style={styles.line}>
        <AppIcon name={icon} size={20} color="primary" />
        <AppText style={styles.lineText}>{line}</AppText>
      </View>
    ));
}

interface ImportSummaryViewProps {
  summary: ImportSummary;
  fileName?: string;
  /** Absent once the file has been imported. */
  onConfirm?: () => void;
  onDismiss: () => void;
}

export function ImportSummaryView(props: ImportSummaryViewProps): ReactElement {
  const { summary, fileName, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const isEmpty = !hasAdditions(summary);
  const canConfirm = onConfirm !== undefined && !isEmpty;
  const pendingTitle = t(isEmpty ? 'backup.summary.nothingTitle' : 'backup.summary.title');
  const title = onConfirm ? pendingTitle : t('backup.summary.importedTitle');
  useAnnouncement(title);
  const remarks = listRemarks(summary, t);
  return (
    <>
      <ScrollBody>
        <View style={styles.heading}>
          <IconBadge
            icon={canConfirm ? 'tray-arrow-down' : 'check'}
            size={64}
            isGold={!onConfirm}
          />
          <AppText variant="headlineSmall" role="heading" align="center">
            {title}
          </AppText>
          {fileName ? (
            <AppText color="onSurfaceVariant" align="center" numberOfLines={2}>
              {fileName}
            </AppText>
          ) : null}
        </View>
        <SurfaceCard>
          {isEmpty ? (
            <AppText>{t('backup.summary.nothingDetail')}</AppText>
          ) : (
            <RecordCountTiles counts={summary} />
          )}
          {renderLines(listAdditions(summary, t), 'plus')}
        </SurfaceCard>
        {remarks.some(Boolean) && (
          <SurfaceCard>{renderLines(remarks, 'information-outline')}</SurfaceCard>
        )}
      </ScrollBody>
      <ScreenFooter>
        {canConfirm && <PillButton label={t('backup.importConfirm')} onPress={onConfirm} />}
        <PillButton
          isCompact={canConfirm}
          mode={canConfirm ? 'text' : 'filled'}
          label={t(canConfirm ? 'common.cancel' : 'common.done')}
          onPress={onDismiss}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  lineText: { flex: 1 },
});
