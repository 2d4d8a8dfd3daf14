// The vacas that one team won, chosen in one tap.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/theme';

import { ChoiceChip } from '../ChoiceChip';

const MAX_COLUMN_COUNT = 5;

interface VacasFieldProps {
  teamName: string;
  vacasToWin: number;
  value: number | null;
  onChange: (value: number) => void;
}

export function VacasField({
  teamName,
  vacasToWin,
  value,
  onChange,
}: VacasFieldProps): ReactElement {
  const { t } = useTranslation();
  // A value above a lowered `vacasToWin` stays visible, so that its error makes sense.
  const optionCount = Math.max(vacasToWin, value ?? 0) + 1;
  const columnCount = optionCount > MAX_COLUMN_COUNT ? Math.ceil(optionCount / 2) : optionCount;
  // Wide enough that one more option does not fit in the row; `flexGrow` fills the rest.
  const flexBasis = `${100 / (columnCount + 1)}%` as const;
  return (
    <View style={styles.field}>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('leagues.result.vacasWon')}
      </AppText>
      <View role="radiogroup" aria-label={t('leagues.result.vacasWon')} style={styles.options}>
        {Array.from({ length: optionCount }, (_, count) => (
          <ChoiceChip
            key={count}
            role="radio"
            text={String(count)}
            label={t('leagues.result.vacasLabel', {
              vacas: t('match.vacas', { count }),
              name: teamName,
            })}
            isChecked={count === value}
            onPress={() => onChange(count)}
            style={[styles.option, { flexBasis }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, paddingHorizontal: 0 },
});
