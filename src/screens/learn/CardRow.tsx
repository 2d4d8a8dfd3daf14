// The four cards of a hand, sharing the parent's width. Missing cards show as outlines.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO, SpanishCard } from '@/components/artwork/SpanishCard';
import { type Card, HAND_SIZE } from '@/domain/cards';
import { spacing, useAppTheme } from '@/theme';

interface CardRowProps {
  cards: readonly Card[];
  /** Highlights the outline that the next card fills. */
  isAwaitingCard?: boolean;
}

const CARD_WIDTH = '23.5%';

export function CardRow({ cards, isAwaitingCard = false }: CardRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {Array.from({ length: HAND_SIZE }, (_, index) => {
        const card = cards[index];
        if (card) {
          return <SpanishCard key={index} rank={card.rank} suit={card.suit} width={CARD_WIDTH} />;
        }
        const outlineStyle =
          isAwaitingCard && index === cards.length
            ? { borderColor: colors.goldOutline, backgroundColor: colors.gold }
            : { borderColor: colors.outline };
        return <View key={index} style={[styles.outline, outlineStyle]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'flex-start' },
  outline: {
    width: CARD_WIDTH,
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
