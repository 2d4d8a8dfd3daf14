// The green card that starts a match.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFan } from '@/components/artwork/CardFan';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { useWindowShape } from '@/hooks/useWindowShape';
import { radius, spacing, useAppTheme } from '@/theme';

interface NewMatchCardProps {
  onPress: () => void;
}

export function NewMatchCard({ onPress }: NewMatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const windowShape = useWindowShape();
  const isLandscape = windowShape === 'landscape';
  return (
    <View style={[styles.card, isLandscape && styles.row, { backgroundColor: colors.felt }]}>
      <CardFan width={windowShape === 'tall' ? 260 : 200} />
      <View style={[styles.texts, isLandscape && styles.textsBesideFan]}>
        <AppText variant="headlineMedium" color="onFelt" align="center">
          {t('play.heroTitle')}
        </AppText>
        <AppText color="onFelt" align="center">
          {t('play.heroSubtitle')}
        </AppText>
        <PillButton
          mode="gold"
          icon="plus"
          label={t('play.newMatch')}
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: 20, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: spacing.xl },
  texts: { alignSelf: 'stretch' },
  textsBesideFan: { flex: 1, alignSelf: 'center' },
  button: { marginTop: spacing.lg },
});
