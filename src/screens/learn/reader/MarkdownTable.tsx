// The frame of a table. With large system text it scrolls sideways instead of breaking words.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, useAppTheme } from '@/theme';

interface MarkdownTableProps {
  children: ReactNode;
}

const MAX_FITTING_FONT_SCALE = 1.3;
/** The width that three columns need at font scale 1. */
const MIN_TABLE_WIDTH = 280;

export function MarkdownTable({ children }: MarkdownTableProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];
  if (fontScale <= MAX_FITTING_FONT_SCALE) return <View style={frameStyle}>{children}</View>;
  return (
    <ScrollView horizontal>
      <View style={[frameStyle, { width: MIN_TABLE_WIDTH * fontScale }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.chip, overflow: 'hidden' },
});
