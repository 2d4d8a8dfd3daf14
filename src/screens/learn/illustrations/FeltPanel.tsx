// The green table top that illustrations lie on.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useAppTheme } from '@/theme';

export function FeltPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  return <View {...viewProps} style={[styles.panel, { backgroundColor: colors.felt }, style]} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
});
