// A decorative fan of the duples hand rey, rey, as, as in the four suits.
import { memo, type ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import type { Card } from '@/domain/cards';
import { artworkColors } from '@/theme/artworkColors';

import { CardFace, cardSize } from './CardFace';

interface CardFanProps {
  width: number;
}

const viewBox = { width: 372, height: 186 };

const fanCards: readonly (Card & { angle: number })[] = [
  { rank: 12, suit: 'copas', angle: -16.5 },
  { rank: 12, suit: 'bastos', angle: -5.5 },
  { rank: 1, suit: 'espadas', angle: 5.5 },
  { rank: 1, suit: 'oros', angle: 16.5 },
];

export const CardFan = memo(function CardFan({ width }: CardFanProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewBox.height) / viewBox.width}
      viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
    >
      {fanCards.map(({ rank, suit, angle }) => (
        <G key={suit} transform={`translate(136 3) rotate(${angle} 50 465)`}>
          <Rect
            x={-2}
            y={2}
            width={cardSize.width + 2}
            height={cardSize.height + 1}
            rx={cardSize.cornerRadius + 1}
            fill={artworkColors.shadow}
          />
          <CardFace rank={rank} suit={suit} />
        </G>
      ))}
    </Svg>
  );
});
