// The number of matches, players and leagues, side by side.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { RecordCounts } from '@/domain/backup';
import { radius, spacing, useAppTheme } from '@/theme';

const COUNT_KEYS = ['matchCount', 'playerCount', 'leagueCount'] as const;

interface RecordCountTilesProps {
  counts: RecordCounts;
}

export function RecordCountTiles({ counts }: RecordCountTilesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {COUNT_KEYS.map((key) => {
        const count = counts[key];
        const noun = t(`backup.counts.${key}`, { count });
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${count} ${noun}`}
            style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
          >
            <AppText variant="displaySmall">{count}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {noun}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.chip,
  },
});
