// Text in a variant of the theme's type scale, with the colour given by its name in the palette.
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typeScale, useAppTheme, type ColorName } from '@/theme';

/** A headline is large already, and at twice its size a single word can outgrow the screen. */
const HEADLINE_FONT_SCALE_LIMIT = 1.5;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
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
      maxFontSizeMultiplier={variant.startsWith('headline') ? HEADLINE_FONT_SCALE_LIMIT : undefined}
      style={[variantStyles[variant], { color: colors[color], textAlign: align ?? 'left' }, style]}
      {...textProps}
    />
  );
}

// Registered once. Paper's Text rebuilds these styles on every render, which long lists pay for.
const variantStyles = StyleSheet.create(typeScale);
