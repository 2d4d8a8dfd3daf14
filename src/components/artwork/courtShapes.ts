// The sota, caballo and rey on a card of 100 x 150 units. Each holds the suit symbol at (78, 50).
import type { Suit } from '@/domain/cards';
import { artworkColors as colors } from '@/theme/artworkColors';

import { createCirclePath, type Shape } from './ShapeGroup';

interface Costume {
  main: string;
  accent: string;
}

const costumes: Record<Suit, Costume> = {
  oros: { main: colors.darkGold, accent: colors.red },
  copas: { main: colors.red, accent: colors.blue },
  espadas: { main: colors.blue, accent: colors.red },
  bastos: { main: colors.green, accent: colors.red },
};

const ground: Shape = {
  path: 'M13 133a29 5 0 1 0 58 0a29 5 0 1 0-58 0Z',
  fill: colors.ground,
  stroke: 'none',
};

function createEyes(centerX: number, centerY: number, offset: number): Shape {
  const path = [-offset, offset].map((x) => createCirclePath(centerX + x, centerY, 1.3)).join('');
  return { path, fill: colors.ink, stroke: 'none' };
}

function createSotaShapes({ main, accent }: Costume): Shape[] {
  return [
    ground,
    { path: 'M37 96H46L43 114 42 128H36L36 113Z', fill: accent },
    { path: 'M48 96H57L58 113 57 128H51L51 114Z', fill: colors.gold },
    {
      path: 'M36 126H42V133H28Q28 129 36 126ZM57 126H51V133H65Q65 129 57 126Z',
      fill: colors.darkBrown,
    },
    {
      path: 'M38 60 22 74 36 87 40 81 31 74 40 68ZM56 60 71 66 75 54 81 56 76 75 55 70Z',
      fill: accent,
    },
    { path: 'M37 60Q47 55 57 60L56 82 63 101Q47 106 31 101L38 82Z', fill: main },
    { path: 'M37.5 80H56.5V85H37.5Z', fill: colors.gold },
    { path: 'M47 64V80M42 89 40 102M52 89 54 102' },
    { path: 'M38 59 43 66 47 61 51 66 56 59 47 55Z', fill: colors.paper },
    { path: 'M36 38C31 48 33 56 39 56H55C61 56 63 48 58 38Z', fill: colors.darkBrown },
    { path: 'M38 39H56V48A9 10 0 0 1 38 48Z', fill: colors.skin },
    createEyes(47, 46.5, 3.8),
    { path: 'M44.5 52Q47 54 49.5 52' },
    { path: 'M48 32C45 21 51 13 61 12C62 22 57 29 48 32Z', fill: colors.gold },
    { path: 'M36 41C27 36 37 28 48 29S66 37 58 41Q47 38 36 41Z', fill: main },
  ];
}

function createCaballoShapes({ main, accent }: Costume): Shape[] {
  return [
    ground,
    { path: 'M78 86C90 82 92 98 89 115C83 110 84 100 79 94Z', fill: colors.darkBrown },
    {
      path: 'M32 96 17 100 16 115 22 117 23 107 37 106ZM56 102 59 116 53 132H59L66 116 66 102Z',
      fill: colors.darkBrown,
    },
    { path: 'M26 48C41 47 47 64 49 84L36 80Z', fill: colors.darkBrown },
    {
      path: 'M22 51 22 41 28 49C38 54 39 72 47 82H69C82 82 84 95 78 105L76 115 70 132H64L69 114 64 105Q54 109 42 107L40 118V133H34L33 117 31 104C24 97 25 84 27 72L21 73 17 79C13 81 8 77 9.5 73L15 57Z',
      fill: colors.chestnut,
    },
    {
      path: `${createCirclePath(20.5, 60, 1.5)}${createCirclePath(12.7, 74.5, 0.9)}`,
      fill: colors.ink,
      stroke: 'none',
    },
    { path: 'M45 81H70V96Q57 103 45 96Z', fill: colors.gold },
    { path: 'M60 56 72 63 75 54 81 56 76 71 60 66Z', fill: accent },
    { path: 'M52 78H65C65 86 57 89 54 92L56 104H49L46 89Z', fill: accent },
    { path: 'M48.5 101H56L56.5 112H44Q44 108 49 107Z', fill: colors.darkBrown },
    { path: 'M49 55Q56 51 63 55L66 82H50L50 70 43 76 39 71Z', fill: main },
    { path: 'M12.5 67 20 74Q30 82 40 74', stroke: colors.ink },
    { path: `${createCirclePath(55, 45, 8.5)}${createCirclePath(40, 74, 3)}`, fill: colors.skin },
    createEyes(53.5, 45, 3.2),
    { path: 'M51.5 49.5Q53.5 51 55.5 49.5' },
    { path: 'M42 40 48 37C47 26 62 26 62 37L67 40Q55 43 42 40Z', fill: main },
  ];
}

function createReyShapes({ main, accent }: Costume): Shape[] {
  return [
    ground,
    {
      path: 'M31 62Q47 54 63 62C70 80 73 106 72 131Q43 137 13 131C16 106 21 80 31 62Z',
      fill: main,
    },
    { path: 'M39 68H55L61 132.7Q44 135.5 28 133.3Z', fill: colors.paper },
    { path: 'M44.5 70H49.5L53.5 133.6Q44 134.5 35.5 133.8Z', fill: accent },
    { path: 'M39.8 88v3M37 104v3M34 120v3M53.8 88v3M55 104v3M56.5 120v3', strokeWidth: 1.8 },
    { path: 'M60 63 72 66 74 54 83 56C83 70 80 84 67 84Z', fill: main },
    { path: 'M26 70C28 52 66 52 68 70Q60 80 47 77Q34 80 26 70Z', fill: colors.gold },
    { path: 'M36 38C30 48 31 58 38 60H56C63 58 64 48 58 38Z', fill: colors.silver },
    { path: 'M38 38H56V54H38Z', fill: colors.skin },
    {
      path: 'M37.5 49Q42 54 47 51Q52 54 56.5 49C59 62 53 70 47 75C41 70 35 62 37.5 49Z',
      fill: colors.paper,
    },
    createEyes(47, 45, 3.9),
    { path: 'M41.5 57Q45 57.5 47 54.5Q49 57.5 52.5 57' },
    { path: 'M36 39 33 22 41.5 29 47 16 52.5 29 61 22 58 39Q47 36.5 36 39Z', fill: colors.gold },
    { path: createCirclePath(47, 31.5, 2.4), fill: colors.red, stroke: 'none' },
  ];
}

export const holdingHandShapes: readonly Shape[] = [
  { path: createCirclePath(78, 52, 3.8), fill: colors.skin },
];

export function createCourtShapes(rank: number, suit: Suit): Shape[] {
  const costume = costumes[suit];
  if (rank === 10) return createSotaShapes(costume);
  return rank === 11 ? createCaballoShapes(costume) : createReyShapes(costume);
}
