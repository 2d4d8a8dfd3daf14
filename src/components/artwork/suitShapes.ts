// The four suit symbols, centred on the origin, and their positions on the number cards.
import type { Suit } from '@/domain/cards';
import { artworkColors as colors } from '@/theme/artworkColors';

import { createCirclePath, type Shape } from './ShapeGroup';

/** Oros and copas fit 42 x 44 units; espadas and bastos fit 26 x 68. */
export const suitShapes: Record<Suit, readonly Shape[]> = {
  oros: [
    { path: createCirclePath(0, 0, 20), fill: colors.gold },
    { path: createCirclePath(0, 0, 15), stroke: colors.darkGold, strokeWidth: 2.4 },
    {
      path: 'M0-11.5 2.2-5.3 8.1-8.1 5.3-2.2 11.5 0 5.3 2.2 8.1 8.1 2.2 5.3 0 11.5-2.2 5.3-8.1 8.1-5.3 2.2-11.5 0-5.3-2.2-8.1-8.1-2.2-5.3Z',
      fill: colors.red,
      stroke: 'none',
    },
    { path: createCirclePath(0, 0, 3), fill: colors.gold, stroke: 'none' },
  ],
  copas: [
    {
      path: 'M-3 2V6C-7 7-7 11-3 12C-3 16-12 16-12 22H12C12 16 3 16 3 12C7 11 7 7 3 6V2Z',
      fill: colors.gold,
    },
    { path: 'M-15-17C-16-3-9 4 0 4S16-3 15-17Z', fill: colors.red },
    { path: 'M-9.5-12Q-9-5-5-2', stroke: colors.blush, strokeWidth: 2.2 },
    { path: 'M-15-22H15A2.8 2.8 0 0 1 15-16.4H-15A2.8 2.8 0 0 1-15-22Z', fill: colors.gold },
  ],
  espadas: [
    { path: 'M0-34 5.5-24 4.5 15H-4.5L-5.5-24Z', fill: colors.blue },
    { path: 'M0-31.5V14H-3.7L-4.6-23.7Z', fill: colors.steel, stroke: 'none' },
    { path: 'M-2.6 17H2.6V29H-2.6Z', fill: colors.red },
    {
      path: `M-12 11Q0 17 12 11Q14 15 11 17.5Q0 21.5-11 17.5Q-14 15-12 11Z${createCirclePath(0, 30.5, 3.8)}`,
      fill: colors.gold,
    },
  ],
  bastos: [
    {
      path: 'M-3.5 31C-3 22-4 16-4.5 10L-9.5 5-7.5 1.5-5.3 3C-6-4-7-9-8-14L-12-18-9.5-21.5C-11-38 11-38 9.5-21C9-16 8-12 7.3-9L11-11 12.5-7 6-1C4.5 10 3 20 3.5 31Q0 35.5-3.5 31Z',
      fill: colors.green,
    },
    { path: 'M-4-27Q-5-20-3-13M-1.5-6-1 2', stroke: colors.lightGreen, strokeWidth: 2.4 },
    { path: 'M-3.5 19H3.5V24H-3.5Z', fill: colors.gold },
  ],
};

interface PipLayout {
  scale: number;
  /** x, y and an optional rotation in degrees, on a card of 100 x 150 units. */
  positions: readonly (readonly [number, number, number?])[];
}

// prettier-ignore
const roundPipLayouts: readonly PipLayout[] = [
  { scale: 1.65, positions: [[50, 76]] },
  { scale: 1, positions: [[50, 48], [50, 102]] },
  { scale: 0.8, positions: [[50, 47], [30, 98], [70, 98]] },
  { scale: 0.8, positions: [[30, 53], [70, 53], [30, 101], [70, 101]] },
  { scale: 0.66, positions: [[27, 48], [73, 48], [50, 77], [27, 106], [73, 106]] },
  { scale: 0.62, positions: [[32, 46], [68, 46], [32, 77], [68, 77], [32, 108], [68, 108]] },
  { scale: 0.58, positions: [[35, 46], [65, 46], [23, 77], [50, 77], [77, 77], [35, 108], [65, 108]] },
];

// prettier-ignore
const longPipLayouts: readonly PipLayout[] = [
  { scale: 1.68, positions: [[50, 76]] },
  { scale: 1.22, positions: [[32, 76], [68, 76, 180]] },
  { scale: 1.02, positions: [[25, 79], [50, 73, 180], [75, 79]] },
  { scale: 0.74, positions: [[35, 48], [69, 48], [31, 104, 180], [65, 104, 180]] },
  { scale: 0.66, positions: [[27, 54], [73, 54], [50, 77], [27, 102, 180], [73, 102, 180]] },
  { scale: 0.66, positions: [[26, 54], [50, 54], [74, 54], [26, 102, 180], [50, 102, 180], [74, 102, 180]] },
  { scale: 0.62, positions: [[20, 54], [40, 54], [60, 54], [80, 54], [30, 101, 180], [50, 101, 180], [70, 101, 180]] },
];

export function isLongSuit(suit: Suit): boolean {
  return suit === 'espadas' || suit === 'bastos';
}

/** Returns undefined for a court rank, which has a figure instead of pips. */
export function findPipLayout(rank: number, suit: Suit): PipLayout | undefined {
  return (isLongSuit(suit) ? longPipLayouts : roundPipLayouts)[rank - 1];
}
