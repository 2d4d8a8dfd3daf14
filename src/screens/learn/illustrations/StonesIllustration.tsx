// A score laid out as amarracos, large discs of five, and single stones.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { createCirclePath, type Shape, ShapeGroup } from '@/components/artwork/ShapeGroup';
import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { artworkColors } from '@/theme/artworkColors';

import { FeltPanel } from './FeltPanel';

const AMARRACO_STEP = 48;
const STONE_STEP = 26;
const HEIGHT = 48;
// prettier-ignore
const DOT_OFFSETS = [[0, 0], [-9, -9], [9, -9], [-9, 9], [9, 9]] as const;

function createAmarracoShapes(index: number): Shape[] {
  const centerX = (index + 0.5) * AMARRACO_STEP;
  const dots = DOT_OFFSETS.map(([x, y]) => createCirclePath(centerX + x, HEIGHT / 2 + y, 3.5));
  return [
    { path: createCirclePath(centerX, HEIGHT / 2, 21), fill: artworkColors.gold },
    { path: dots.join(''), fill: artworkColors.darkBrown, stroke: 'none' },
  ];
}

export function StonesIllustration({ count, label }: IllustrationOf<'stones'>): ReactElement {
  const amarracoCount = Math.floor(count / 5);
  const stoneCount = count % 5;
  const stonesStartX = amarracoCount * AMARRACO_STEP + 12;
  const width = stonesStartX + stoneCount * STONE_STEP;
  const amarracos = Array.from({ length: amarracoCount }, (_, index) =>
    createAmarracoShapes(index),
  );
  const stones = Array.from({ length: stoneCount }, (_, index) => ({
    path: createCirclePath(stonesStartX + (index + 0.5) * STONE_STEP, HEIGHT / 2, 10),
    fill: artworkColors.paper,
  }));
  return (
    <FeltPanel style={styles.panel}>
      <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <ShapeGroup shapes={[...amarracos.flat(), ...stones]} strokeWidth={1.2} />
      </Svg>
      <AppText variant="labelMedium" color="onFelt">
        {label}
      </AppText>
    </FeltPanel>
  );
}

const styles = StyleSheet.create({ panel: { alignItems: 'center' } });
