// One dot for each vaca of the goal, gold once it is won.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useAppTheme } from '@/theme';

import { Pulse } from './Pulse';

interface VacaDotsProps {
  vacas: number;
  vacasToWin: number;
}

export const VacaDots = memo(function VacaDots({ vacas, vacasToWin }: VacaDotsProps): ReactElement {
  const { colors } = useAppTheme();
  const size = vacasToWin > 6 ? 11 : 18;
  return (
    <Pulse value={vacas} peakScale={1.6} style={styles.row}>
      {Array.from({ length: vacasToWin }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { width: size, height: size, borderColor: colors.outline },
            index < vacas && { backgroundColor: colors.gold, borderColor: colors.goldOutline },
          ]}
        />
      ))}
    </Pulse>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  dot: { borderWidth: 1.5, borderRadius: radius.pill },
});
