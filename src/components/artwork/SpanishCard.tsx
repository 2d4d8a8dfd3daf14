// One card of the Spanish deck. It is decorative: the parent supplies the accessibility label.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg from 'react-native-svg';

import type { Card } from '@/domain/cards';

import { CardFace, cardSize } from './CardFace';

interface SpanishCardProps extends Card {
  width: DimensionValue;
}

export const CARD_ASPECT_RATIO = cardSize.width / cardSize.height;

export const SpanishCard = memo(function SpanishCard({
  rank,
  suit,
  width,
}: SpanishCardProps): ReactElement {
  return (
    <View aria-hidden style={{ width, aspectRatio: CARD_ASPECT_RATIO }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${cardSize.width} ${cardSize.height}`}
        style={StyleSheet.absoluteFill}
      >
        <CardFace rank={rank} suit={suit} />
      </Svg>
    </View>
  );
});
