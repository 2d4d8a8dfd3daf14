// The parts of the face that shows a signal, on a canvas of 120 x 120 units.
import type { Gesture } from '@/domain/illustrations';
import { artworkColors as colors } from '@/theme/artworkColors';

import { createCirclePath, type Shape } from './ShapeGroup';

export interface Expression {
  shoulders: readonly Shape[];
  eyebrows: readonly Shape[];
  eyes: readonly Shape[];
  nose: readonly Shape[];
  mouth: readonly Shape[];
  /** Arrows and accents, which do not move with the head. */
  motionMarks: readonly Shape[];
  headTransform?: string;
  featureTransform?: string;
}

function createMark(path: string, strokeWidth = 2.4): Shape {
  return { path, stroke: colors.red, strokeWidth };
}

function createOpenEye(centerX: number): Shape[] {
  return [
    { path: createCirclePath(centerX, 56, 4), fill: colors.ink, stroke: 'none' },
    { path: createCirclePath(centerX + 1.3, 54.7, 1.2), fill: colors.paper, stroke: 'none' },
  ];
}

function createShoulders(isLeftRaised: boolean, isRightRaised: boolean): Shape[] {
  const left = isLeftRaised ? 'M13 96Q12 78 26 82L48 95' : 'M25 107.5Q32 98 48 95';
  const right = isRightRaised ? 'L94 82Q108 78 107 96' : 'Q88 98 95 107.5';
  const start = isLeftRaised ? '13 96' : '25 107.5';
  return [
    { path: `${left}H72${right}A59 59 0 0 1 ${start}Z`, fill: colors.paper },
    { path: 'M44 90H76L77 97 63 106 68 116 60 111 52 116 57 106 43 97Z', fill: colors.red },
  ];
}

export const backdropShapes: readonly Shape[] = [
  { path: createCirclePath(60, 60, 60), fill: colors.backdrop, stroke: 'none' },
];

export const headShapes: readonly Shape[] = [
  { path: createCirclePath(28, 61, 6) + createCirclePath(92, 61, 6), fill: colors.darkSkin },
  { path: 'M29 28H91V64C91 86 76 98 60 98S29 86 29 64Z', fill: colors.skin },
  { path: 'M29 32H36L33 52H29ZM91 32H84L87 52H91Z', fill: colors.darkBrown },
  {
    path: 'M28 36C12 32 26 13 58 13C90 12 112 30 93 37Q60 26 28 36ZM59 13 61 7',
    fill: colors.ink,
    strokeWidth: 3,
  },
];

export const cheekShapes: readonly Shape[] = [
  {
    path: createCirclePath(40, 69, 5) + createCirclePath(80, 69, 5),
    fill: colors.blush,
    stroke: 'none',
  },
];

const neutralExpression: Expression = {
  shoulders: createShoulders(false, false),
  eyebrows: [{ path: 'M41 47Q46 44.5 52 46.5M68 46.5Q74 44.5 79 47', strokeWidth: 3 }],
  eyes: [...createOpenEye(47), ...createOpenEye(73)],
  nose: [{ path: 'M59 57C58 63 53 67 56 70Q60 72.5 64.5 69.5' }],
  mouth: [{ path: 'M51 81Q60 85 69 81', strokeWidth: 2.4 }],
  motionMarks: [],
};

const sideLips: Shape[] = [
  { path: 'M60 83Q66 77 70 78Q73 74 81 75Q78 90 60 83Z', fill: colors.red },
  { path: 'M60 83Q72 83 81 75M79 71.5Q84 73 84.5 77' },
];

const expressionChanges: Record<Gesture, Partial<Expression>> = {
  biteLip: {
    mouth: [
      { path: 'M46 78Q60 75 74 78Q72 91 60 91T46 78Z', fill: colors.red },
      {
        path: 'M53 77H67V83.5Q67 85 65 85H55Q53 85 53 83.5ZM60 77V85',
        fill: colors.paper,
        strokeWidth: 1.5,
      },
    ],
  },
  biteLipSide: {
    mouth: [
      { path: 'M50 81Q66 79 80 75Q81 89 69 89Q58 89 50 81Z', fill: colors.red },
      {
        path: 'M66 78.5 77 76 78 82.5 67.5 85ZM71.5 77.3 72.7 83.7',
        fill: colors.paper,
        strokeWidth: 1.5,
      },
    ],
  },
  tongueTip: {
    mouth: [
      { path: 'M53 80V85A7 7.5 0 0 0 67 85V80ZM60 81V86', fill: colors.tongue },
      { path: 'M48 79Q60 82 72 79', strokeWidth: 2.6 },
    ],
  },
  tongueSide: {
    mouth: [
      { path: 'M63 81 70 88.5C77 94 86 85 80 80L75 77ZM70 80 75 85', fill: colors.tongue },
      { path: 'M49 80Q63 83 76 76.5', strokeWidth: 2.6 },
    ],
  },
  lipsSide: { mouth: sideLips, motionMarks: [createMark('M95 80H108M103 75l5 5-5 5')] },
  lipsBothSides: {
    mouth: sideLips,
    motionMarks: [createMark('M95 80H108M103 75l5 5-5 5M25 80H12M17 75l-5 5 5 5')],
  },
  pushLips: {
    mouth: [
      { path: 'M51 82Q54 73 60 77Q66 73 69 82Q67 90 60 90T51 82Z', fill: colors.red },
      { path: createCirclePath(60, 82.5, 1.5), fill: colors.ink },
      createMark('M73 79l4-2M73 85l4 1M47 79l-4-2M47 85l-4 1', 1.8),
    ],
  },
  raiseEyebrows: {
    eyebrows: [createMark('M39 44Q46 34 54 41M66 41Q74 34 81 44', 3.8)],
    motionMarks: [createMark('M13 56V42M8 47l5-5 5 5M107 56V42M102 47l5-5 5 5')],
  },
  wink: {
    eyebrows: [{ path: 'M41 46Q46 42.5 52 45M68 48.5Q74 46.5 80 49', strokeWidth: 3 }],
    eyes: [...createOpenEye(47), createMark('M66 58Q73 52 81 58', 3.6)],
    mouth: [{ path: 'M51 81Q62 86 71 78', strokeWidth: 2.4 }],
    motionMarks: [createMark('M99 48l6-5M102 55h8M101 62l6 4')],
  },
  closeEyes: { eyes: [createMark('M40 55Q47 62 54 55M66 55Q73 62 80 55', 3.6)] },
  wrinkleNose: {
    eyebrows: [{ path: 'M41 45 53 49M67 49 79 45', strokeWidth: 3 }],
    nose: [
      { path: 'M54 66Q52 71 57 70Q60 72 63 70Q68 71 66 66' },
      createMark('M56 56Q60 53 64 56M55 60Q60 57 65 60M55 64Q60 61 65 64', 2),
    ],
    mouth: [{ path: 'M52 81Q60 77 68 81', strokeWidth: 2.4 }],
  },
  turnHead: {
    featureTransform: 'translate(20 0) scale(0.82 1)',
    motionMarks: [createMark('M93 82Q105 81 110 72M103 73l7-1 1 7')],
  },
  tiltHead: {
    headTransform: 'rotate(16 60 70)',
    motionMarks: [createMark('M10 60Q10 44 20 34M13 34h7v7')],
  },
  liftHead: {
    headTransform: 'translate(0 -3)',
    featureTransform: 'translate(0 1) scale(1 0.86)',
    motionMarks: [createMark('M16 86V70M11 75l5-5 5 5M104 86V70M99 75l5-5 5 5')],
  },
  liftShoulders: {
    shoulders: createShoulders(true, true),
    motionMarks: [createMark('M13 75V61M8 66l5-5 5 5M107 75V61M102 66l5-5 5 5')],
  },
  liftShoulder: {
    shoulders: createShoulders(false, true),
    motionMarks: [createMark('M107 75V61M102 66l5-5 5 5')],
  },
};

export function getExpression(gesture: Gesture): Expression {
  return { ...neutralExpression, ...expressionChanges[gesture] };
}
