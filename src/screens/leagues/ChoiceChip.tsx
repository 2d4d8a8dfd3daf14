// A chip that is filled while it is checked.
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { radius, spacing, useAppTheme } from '@/theme';

interface ChoiceChipProps {
  role: 'checkbox' | 'radio';
  text: string;
  /** Replaces `text` for screen readers. */
  label?: string;
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip(props: ChoiceChipProps): ReactElement {
  const { role, text, label = text, isChecked, onPress, style } = props;
  const { colors } = useAppTheme();
  const backgroundColor = isChecked ? colors.primary : colors.surfaceVariant;
  return (
    <TouchTarget
      role={role}
      aria-checked={isChecked}
      label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor }, style]}
    >
      <AppText variant="titleMedium" color={isChecked ? 'onPrimary' : 'onSurface'} align="center">
        {text}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.key,
  },
});
