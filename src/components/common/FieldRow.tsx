// A label beside its control. At large text sizes the control moves under the label.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface FieldRowProps {
  label: string;
  children: ReactNode;
}

const STACKED_FONT_SCALE = 1.3;

export function FieldRow({ label, children }: FieldRowProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > STACKED_FONT_SCALE;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <AppText style={!isStacked && styles.label}>{label}</AppText>
      <View style={!isStacked && styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xs },
  label: { flex: 2 },
  control: { flex: 3 },
});
