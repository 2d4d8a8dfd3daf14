// The base of every control: labelled, at least 48 dp, and dimmed while pressed or disabled.
import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  label: string;
  /** Disabled for an instant against a double tap, and so not dimmed, which would flicker. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TouchTarget({
  label,
  role = 'button',
  disabled,
  isLocked = false,
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      role={role}
      disabled={disabled || isLocked}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.38 },
});
