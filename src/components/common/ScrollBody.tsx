// The scrolling body of a screen, which keeps the focused field above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

interface ScrollBodyProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Leaves room under the focused field for its error or counter. */
const KEYBOARD_CLEARANCE = 64;

export function ScrollBody({ children, style }: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl + spacing.sm,
  },
});
