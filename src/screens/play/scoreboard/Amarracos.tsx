// A team's stones as amarracos: one disc for every five.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Team } from '@/domain/match';
import { useAppTheme } from '@/theme';

const STONES_PER_AMARRACO = 5;
const MAX_DISC_SIZE = 34;
const DISC_GAP = 4;

/** The five pips of a disc, in the order in which they fill. */
const PIP_PATHS = [
  [10.5, 10.5],
  [19.5, 10.5],
  [10.5, 19.5],
  [19.5, 19.5],
  [15, 15],
].map(([x, y]) => `M${x} ${y}m-2.3 0a2.3 2.3 0 1 0 4.6 0a2.3 2.3 0 1 0-4.6 0`);

interface DiscProps {
  team: Team;
  stones: number;
  size: number;
}

const Disc = memo(function Disc({ team, stones, size }: DiscProps): ReactElement {
  const { colors } = useAppTheme();
  const teamColor = colors[`team${team}`];
  const isFull = stones === STONES_PER_AMARRACO;
  return (
    <Svg width={size} height={size} viewBox="0 0 30 30">
      <Circle
        cx={15}
        cy={15}
        r={14}
        fill={isFull ? teamColor : 'none'}
        stroke={stones === 0 ? colors.outlineVariant : teamColor}
        strokeWidth={1.6}
      />
      {stones > 0 && (
        <Path d={PIP_PATHS.slice(0, stones).join('')} fill={isFull ? colors.surface : teamColor} />
      )}
    </Svg>
  );
});

interface AmarracosProps {
  team: Team;
  stones: number;
  pointsPerGame: number;
  rowCount: 1 | 2;
  maxWidth: number;
}

export function Amarracos({
  team,
  stones,
  pointsPerGame,
  rowCount,
  maxWidth,
}: AmarracosProps): ReactElement {
  const discCount = pointsPerGame / STONES_PER_AMARRACO;
  const columnCount = Math.ceil(discCount / rowCount);
  const size = Math.min(MAX_DISC_SIZE, Math.max(0, Math.floor(maxWidth / columnCount) - DISC_GAP));
  return (
    <View style={[styles.discs, { width: columnCount * (size + DISC_GAP) }]}>
      {Array.from({ length: discCount }, (_, index) => (
        <Disc
          key={index}
          team={team}
          size={size}
          stones={Math.min(STONES_PER_AMARRACO, Math.max(0, stones - index * STONES_PER_AMARRACO))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  discs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: DISC_GAP },
});
