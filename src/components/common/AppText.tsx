// Paper's Text with the colour given by its name in the palette.
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import { useAppTheme, type ColorName } from '@/theme';

/** A headline is large already, and at twice its size a single word can outgrow the screen. */
const HEADLINE_FONT_SCALE_LIMIT = 1.5;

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
      maxFontSizeMultiplier={variant.startsWith('headline') ? HEADLINE_FONT_SCALE_LIMIT : undefined}
      style={[{ color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
