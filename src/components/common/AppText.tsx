// Paper's Text with the colour given by its name in the palette.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import { useAppTheme, type ColorName } from '@/theme';

interface AppTextProps extends TextProps<never> {
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
