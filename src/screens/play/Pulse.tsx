// Scales its children up and back when `value` changes. Reanimated skips it under reduce-motion.
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';

const HALF_PULSE = { duration: MOTION_DURATION_MS / 2 };

interface PulseProps {
  value: number;
  peakScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Pulse({ value, peakScale = 1.1, style, children }: PulseProps): ReactElement {
  const scale = useSharedValue(1);
  const previousValueRef = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    scale.set(withSequence(withTiming(peakScale, HALF_PULSE), withTiming(1, HALF_PULSE)));
  }, [value, peakScale, scale]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
