// The column layout shared by the header and the rows.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing, tabularFigures } from '@/theme';

/** Widths are in dp at normal text size. */
const COLUMNS = [
  { name: 'played', width: 28 },
  { name: 'won', width: 30 },
  { name: 'lost', width: 30 },
  { name: 'vacaDiff', width: 42 },
  { name: 'winPct', width: 46 },
] as const;

const MAX_FIGURE_FONT_SCALE = 1.6;

export const RANK_SIZE = 26;

interface StandingsColumnsProps {
  isHeader?: boolean;
  /** Gives the names the whole width, with the figures on a line below. */
  isStacked: boolean;
  rank?: ReactNode;
  getCellText: (columnName: (typeof COLUMNS)[number]['name']) => string;
  /** The content of the name column. */
  children: ReactNode;
}

export function StandingsColumns({
  isHeader = false,
  isStacked,
  rank,
  getCellText,
  children,
}: StandingsColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={[styles.row, styles.entrant, !isStacked && styles.fill]}>
        <View style={styles.rank}>{rank}</View>
        <View style={styles.fill}>{children}</View>
      </View>
      <View style={styles.row}>
        {COLUMNS.map(({ name, width }) => {
          const figureVariant = name === 'won' ? 'titleSmall' : 'bodyMedium';
          return (
            <AppText
              key={name}
              variant={isHeader ? 'bodySmall' : figureVariant}
              color={isHeader ? 'onSurfaceVariant' : 'onSurface'}
              align="right"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
              style={[styles.cell, isStacked ? { flex: width } : { width: width * fontScale }]}
            >
              {getCellText(name)}
            </AppText>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: spacing.xs },
  cell: { ...tabularFigures, lineHeight: 20 },
  entrant: { gap: spacing.sm },
  rank: { alignItems: 'center', minWidth: RANK_SIZE },
  fill: { flex: 1 },
});
