// One segment for each page, filled up to the current one. Text beside it gives the numbers.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing, useAppTheme } from '@/theme';

interface PageProgressProps {
  pageIndex: number;
  pageCount: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function PageProgress({
  pageIndex,
  pageCount,
  color = 'primary',
  trackColor = 'outlineVariant',
}: PageProgressProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index <= pageIndex ? color : trackColor] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
});
