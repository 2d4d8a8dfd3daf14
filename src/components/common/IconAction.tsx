// A button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, type ColorName } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { TouchTarget } from './TouchTarget';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({
  icon,
  color,
  size,
  style,
  ...targetProps
}: IconActionProps): ReactElement {
  return (
    <TouchTarget style={[styles.button, style]} {...targetProps}>
      <AppIcon name={icon} color={color} size={size} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
