// One card of the Spanish deck. It is decorative: the parent supplies the accessibility label.
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { Card } from '@/domain/cards';

import { CardFace, cardSize } from './CardFace';

interface SpanishCardProps extends Card {
  width: number;
}

export const cardAspectRatio = cardSize.width / cardSize.height;

export const SpanishCard = memo(function SpanishCard({
  rank,
  suit,
  width,
}: SpanishCardProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={width / cardAspectRatio}
      viewBox={`0 0 ${cardSize.width} ${cardSize.height}`}
    >
      <CardFace rank={rank} suit={suit} />
    </Svg>
  );
});
