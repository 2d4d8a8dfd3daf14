// A grid of signals: the face, the meaning, the gesture and an example hand.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignalFace } from '@/components/artwork/SignalFace';
import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { radius, spacing, useAppTheme } from '@/theme';

import { CardRow } from '../CardRow';
import { describeCards } from '../learnText';

const MIN_TILE_WIDTH = 140;

export function SignalGrid({ signals, isRegional }: IllustrationOf<'signals'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const tileStyle = {
    minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2),
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <View style={styles.grid}>
      {signals.map(({ gesture, meaning, description, cards }) => (
        <View key={meaning} style={[styles.tile, tileStyle]}>
          <SignalFace gesture={gesture} size={112} />
          {isRegional && (
            <AppText
              variant="labelSmall"
              style={[styles.regionalTag, { backgroundColor: colors.gold, color: colors.onGold }]}
            >
              {t('learn.regional')}
            </AppText>
          )}
          <AppText variant="titleLarge" style={styles.meaning}>
            {meaning}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.description}>
            {description}
          </AppText>
          {cards.length > 0 && (
            <View accessible role="img" aria-label={describeCards(t, cards)} style={styles.cards}>
              <CardRow cards={cards} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  regionalTag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  meaning: { textAlign: 'center' },
  description: { flexGrow: 1, textAlign: 'center' },
  cards: { width: '100%', maxWidth: 180, marginTop: spacing.xs },
});
