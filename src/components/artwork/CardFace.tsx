// The SVG content of one Spanish card: paper, frame, indices and pips or a court figure.
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import type { Card, Rank, Suit } from '@/domain/cards';
import { artworkColors } from '@/theme/artworkColors';

import { createCourtShapes, holdingHandShapes } from './courtShapes';
import { ShapeGroup } from './ShapeGroup';
import { findPipLayout, isLongSuit, suitShapes } from './suitShapes';

export const cardSize = { width: 100, height: 150, cornerRadius: 9 } as const;

const outlineWidth = 1.2;

// Indices are paths, so they need no font and ignore the system text size.
const indexPaths: Record<Rank, string> = {
  1: 'M1 3 5 0V14',
  2: 'M.5 3C1.5-1.5 9.5-1 8.5 4.5C8 7.5 3 10.5.5 14H9',
  3: 'M1 0H8.5L4 5.5C11 5 10.5 14 4.5 14Q1.5 14 .5 12',
  4: 'M7.5 14V0L0 10H10',
  5: 'M8.5 0H2L1.3 6.2C11 2.5 11 14 4.5 14Q1.7 14 .5 12',
  6: 'M6.5 0Q.5 5 .5 9.7A4.3 4.3 0 1 0 2 6.4',
  7: 'M.5 0H9L3.5 14',
  10: 'M0 2.5 3.3 0V14M12.5 0C7 0 7 14 12.5 14S18 0 12.5 0Z',
  11: 'M0 2.5 3.3 0V14M9 2.5 12.3 0V14',
  12: 'M0 2.5 3.3 0V14M8.8 3C9.5-1.5 17-1 16.2 4.5C15.7 7.5 11 10.5 8.8 14H16.5',
};

// The top and bottom of the frame name the suit: no break, one, two or three.
const frameEdgePaths: Record<Suit, string> = {
  oros: 'h82',
  copas: 'h35m12 0h35',
  espadas: 'h22m9 0h20m9 0h22',
  bastos: 'h16m8 0h13m8 0h13m8 0h16',
};

function createFramePath(suit: Suit): string {
  const edge = frameEdgePaths[suit];
  return `M9 144q-3 0-3-3V9q0-3 3-3${edge}q3 0 3 3V141q0 3-3 3M9 144${edge}`;
}

function CardPicture({ rank, suit }: Card): ReactElement {
  const pipLayout = findPipLayout(rank, suit);
  if (pipLayout) {
    const { scale, positions } = pipLayout;
    return (
      <>
        {positions.map(([x, y, rotation = 0], index) => (
          <ShapeGroup
            key={index}
            shapes={suitShapes[suit]}
            strokeWidth={outlineWidth / scale}
            transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}
          />
        ))}
      </>
    );
  }
  const [symbolY, symbolScale] = isLongSuit(suit) ? [35, 0.72] : [37, 0.6];
  return (
    <>
      <ShapeGroup shapes={createCourtShapes(rank, suit)} strokeWidth={outlineWidth} />
      <ShapeGroup
        shapes={suitShapes[suit]}
        strokeWidth={outlineWidth / symbolScale}
        transform={`translate(78 ${symbolY}) scale(${symbolScale})`}
      />
      <ShapeGroup shapes={holdingHandShapes} strokeWidth={outlineWidth} />
    </>
  );
}

export function CardFace({ rank, suit }: Card): ReactElement {
  const indexShapes = [{ path: indexPaths[rank] }];
  return (
    <G>
      <Rect
        x={0.5}
        y={0.5}
        width={cardSize.width - 1}
        height={cardSize.height - 1}
        rx={cardSize.cornerRadius}
        fill={artworkColors.paper}
        stroke={artworkColors.paperEdge}
      />
      <ShapeGroup shapes={[{ path: createFramePath(suit) }]} strokeWidth={1} />
      <CardPicture rank={rank} suit={suit} />
      <ShapeGroup shapes={indexShapes} strokeWidth={3} transform="translate(12 12.5)" />
      <ShapeGroup
        shapes={indexShapes}
        strokeWidth={3}
        transform="translate(89 139) rotate(180) scale(0.7)"
      />
    </G>
  );
}
