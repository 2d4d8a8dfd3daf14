// Says that a match was played elsewhere, and offers to correct its result.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { PillButton } from '@/components/common/PillButton';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { spacing } from '@/theme';

interface RecordedResultCardProps {
  matchId: string;
}

export function RecordedResultCard({ matchId }: RecordedResultCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SurfaceCard>
      <View style={styles.row}>
        <IconBadge icon="clipboard-text-outline" />
        <View style={styles.texts}>
          <AppText variant="labelLarge">{t('match.recorded')}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t('history.detail.recordedHint')}
          </AppText>
        </View>
      </View>
      <PillButton
        isCompact
        mode="tonal"
        icon="pencil-outline"
        label={t('history.detail.correctResult')}
        onPress={() => navigation.navigate('RecordResult', { matchId })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
