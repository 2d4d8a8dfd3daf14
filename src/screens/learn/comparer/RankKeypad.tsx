// One key for each rank, and one that removes the last card.
import { type Dispatch, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconAction } from '@/components/common/IconAction';
import { TouchTarget } from '@/components/common/TouchTarget';
import { type Rank, ranks } from '@/domain/cards';
import { canAddCard, type HandEntry, type HandEntryAction } from '@/domain/handComparison';
import { radius, useAppTheme } from '@/theme';

import { getRankName } from '../learnText';

interface RankKeyProps {
  rank: Rank;
  disabled: boolean;
  dispatch: Dispatch<HandEntryAction>;
}

interface RankKeypadProps {
  entry: HandEntry;
  isSingleRow: boolean;
  canRemove: boolean;
  dispatch: Dispatch<HandEntryAction>;
}

const KEY_GAP = 4;

const RankKey = memo(function RankKey({ rank, disabled, dispatch }: RankKeyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const rankName = getRankName(t, rank);
  return (
    <TouchTarget
      label={t('learn.comparer.addCard', { rank: rankName })}
      disabled={disabled}
      onPress={() => dispatch({ type: 'addCard', rank })}
      style={[styles.key, { backgroundColor: colors.primaryContainer }]}
    >
      <AppText variant="displaySmall" color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
        {rank}
      </AppText>
      {rankName !== String(rank) && (
        <AppText
          variant="labelSmall"
          color="onPrimaryContainer"
          maxFontSizeMultiplier={1.1}
          style={styles.rankName}
        >
          {rankName}
        </AppText>
      )}
    </TouchTarget>
  );
});

export function RankKeypad({
  entry,
  isSingleRow,
  canRemove,
  dispatch,
}: RankKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const rows = isSingleRow ? [ranks] : [ranks.slice(0, 5), ranks.slice(5)];
  return (
    <View style={styles.row}>
      <View style={styles.rankKeys}>
        {rows.map((rowRanks, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowRanks.map((rank) => (
              <RankKey
                key={rank}
                rank={rank}
                disabled={!canAddCard(entry, rank)}
                dispatch={dispatch}
              />
            ))}
          </View>
        ))}
      </View>
      <IconAction
        icon="backspace-outline"
        label={t('learn.comparer.removeCard')}
        disabled={!canRemove}
        onPress={() => dispatch({ type: 'removeCard' })}
        style={{ borderRadius: radius.chip, backgroundColor: colors.surfaceVariant }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  rankKeys: { flex: 1, gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  rankName: { marginTop: -4 },
});
