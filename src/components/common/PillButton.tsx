// The app's button. Its text wraps at large sizes, where Paper's Button would cut it off.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useAppTheme, type ColorName } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

export type ButtonMode = 'filled' | 'gold' | 'tonal' | 'outlined' | 'text' | 'danger';

const COLORS_BY_MODE: Record<ButtonMode, { text: ColorName; fill?: ColorName }> = {
  filled: { text: 'onPrimary', fill: 'primary' },
  gold: { text: 'onGold', fill: 'gold' },
  tonal: { text: 'onPrimaryContainer', fill: 'primaryContainer' },
  danger: { text: 'onError', fill: 'error' },
  outlined: { text: 'onSurface' },
  text: { text: 'primary' },
};

interface PillButtonProps {
  label: string;
  onPress: () => void;
  mode?: ButtonMode;
  icon?: IconName;
  /** 48 dp high with less padding, instead of 52. */
  isCompact?: boolean;
  disabled?: boolean;
  isLocked?: boolean;
  /** Replaces `label` for screen readers where the text alone is ambiguous. */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  mode = 'filled',
  icon,
  isCompact = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
  ...targetProps
}: PillButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = COLORS_BY_MODE[mode];
  return (
    <TouchTarget
      label={accessibilityLabel}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fill && { backgroundColor: colors[fill] },
        mode === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
      {...targetProps}
    >
      {icon && <AppIcon name={icon} size={20} color={text} />}
      <AppText
        variant="labelLarge"
        color={text}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
