// A decorative Material Design icon. The control that holds it carries the label.
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { useAppTheme, type ColorName } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function AppIcon({ name, size = 24, color = 'onSurface' }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
