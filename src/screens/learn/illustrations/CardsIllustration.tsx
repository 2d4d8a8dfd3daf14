// Single cards side by side, each with its name.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpanishCard } from '@/components/artwork/SpanishCard';
import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { spacing } from '@/theme';

import { FeltPanel } from './FeltPanel';

export function CardsIllustration({ items }: IllustrationOf<'cards'>): ReactElement {
  return (
    <FeltPanel
      accessible
      role="img"
      aria-label={items.map(({ card, label }) => `${card.rank}: ${label}`).join(', ')}
      style={styles.panel}
    >
      {items.map(({ card, label }, index) => (
        <View key={index} style={styles.item}>
          <SpanishCard rank={card.rank} suit={card.suit} width="100%" />
          <AppText
            variant="labelMedium"
            color="onFelt"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  item: { flex: 1, maxWidth: 92, gap: spacing.sm },
  label: { textAlign: 'center' },
});
