// The winner of each lance, the reason in one line, and the stones that pares and juego are worth.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { LanceResult } from '@/domain/handComparison';
import { spacing, useAppTheme } from '@/theme';

import { describeReason, getSeatName } from '../learnText';
import { SeatDisc } from '../SeatDisc';

interface LanceResultsProps {
  results: readonly LanceResult[];
}

function LanceResultRow({ lance, winner }: LanceResult): ReactElement {
  const { t } = useTranslation();
  const lanceName = t(`match.lance.${lance}`);
  const winnerName = winner ? getSeatName(t, winner.seatIndex) : t('learn.comparer.nobody');
  const reason = winner ? describeReason(t, lance, winner.reason) : t('learn.comparer.noPares');
  const { ownStones = 0, partnerStones = 0 } = winner ?? {};
  const stones = ownStones > 0 && t('match.stones', { count: ownStones + partnerStones });
  const breakdown =
    partnerStones > 0 &&
    t('learn.comparer.partnerStones', { own: ownStones, partner: partnerStones });
  return (
    <View
      accessible
      role="group"
      aria-label={[`${lanceName}: ${winnerName}`, reason, stones, breakdown]
        .filter(Boolean)
        .join('. ')}
      style={styles.result}
    >
      <View style={styles.line}>
        <AppText variant="titleLarge" style={styles.lance}>
          {lanceName}
        </AppText>
        {winner && <SeatDisc seatIndex={winner.seatIndex} />}
        <AppText variant="labelLarge" style={styles.filler}>
          {winnerName}
        </AppText>
        {stones && (
          <AppText variant="labelLarge" color="primary">
            {stones}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.filler}>
          {reason}
        </AppText>
        {breakdown && (
          <AppText variant="bodySmall" color="primary">
            {breakdown}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function LanceResults({ results }: LanceResultsProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SurfaceCard aria-live="polite" style={styles.card}>
      {results.map((result, index) => (
        <View
          key={index}
          style={[
            styles.row,
            index > 0 && { borderTopWidth: 1, borderColor: colors.outlineVariant },
          ]}
        >
          <LanceResultRow {...result} />
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  // The rows grow into the free height of a tall phone and stay compact on a small one.
  card: { flexGrow: 1, gap: 0, paddingVertical: 2, paddingHorizontal: spacing.md },
  row: { flexGrow: 1, justifyContent: 'center' },
  result: { paddingVertical: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  lance: { minWidth: 80 },
  filler: { flexGrow: 1, flexShrink: 1 },
});
