// The app's card: radius 20 and a hairline border.
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radius, spacing, useAppTheme } from '@/theme';

import { TouchTarget } from './TouchTarget';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useAppTheme();
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
}

export function SurfaceCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

export function PressableCard({
  style,
  ...targetProps
}: ComponentProps<typeof TouchTarget>): ReactElement {
  return <TouchTarget style={[useCardStyle(), style]} {...targetProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
});
