// The gold crown of the End screen, in a ring of rays, which springs in when the match is won.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { IconBadge } from '@/components/common/Badges';
import { useAppTheme } from '@/theme';

const ENTRY_DURATION_MS = 250;

interface WinnerCrestProps {
  size: number;
}

export function WinnerCrest({ size }: WinnerCrestProps): ReactElement {
  const { colors } = useAppTheme();
  const circleProps = { cx: 50, cy: 50, fill: 'none', stroke: colors.gold };
  return (
    <Animated.View
      aria-hidden
      entering={ZoomIn.duration(ENTRY_DURATION_MS)}
      style={[styles.crest, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} r={37} strokeWidth={1.6} />
        {/* 24 dashes around a circumference of 288. */}
        <Circle {...circleProps} r={45.837} strokeWidth={8} strokeDasharray="1.6 10.4" />
      </Svg>
      <IconBadge isGold icon="crown" size={size * 0.66} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  crest: { alignItems: 'center', justifyContent: 'center' },
});
