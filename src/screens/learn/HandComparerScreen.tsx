// "Who wins?": the user taps in two to four hands and reads the winner of every lance.
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CardFan } from '@/components/artwork/CardFan';
import { AppText } from '@/components/common/AppText';
import { DetailScaffold, ScreenFooter } from '@/components/common/DetailScaffold';
import { PillButton } from '@/components/common/PillButton';
import { compareHands, emptyHandEntry, reduceHandEntry } from '@/domain/handComparison';
import { useIsShortWindow } from '@/hooks/useWindowShape';
import { useSettings } from '@/stores/settingsStore';
import { spacing } from '@/theme';

import { LanceResults } from './comparer/LanceResults';
import { RankKeypad } from './comparer/RankKeypad';
import { SeatHand } from './comparer/SeatHand';
import { KingCountControl } from './KingCountControl';

export function HandComparerScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const kingCount = useSettings((settings) => settings.kingCount);
  const [entry, dispatch] = useReducer(reduceHandEntry, emptyHandEntry);
  const results = compareHands(entry.hands, kingCount);
  const isEmpty = entry.hands.flat().length === 0;

  return (
    <DetailScaffold
      title={t('learn.comparer.title')}
      actions={
        <PillButton
          mode="text"
          isCompact
          label={t('learn.comparer.clear')}
          maxFontSizeMultiplier={1.3}
          disabled={isEmpty}
          onPress={() => dispatch({ type: 'clear' })}
        />
      }
    >
      {/* Not `ScrollBody`: with no text field, its keyboard handling would only slow each tap. */}
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.seats}>
          {entry.hands.map((cards, seatIndex) => (
            <SeatHand
              key={seatIndex}
              seatIndex={seatIndex}
              cards={cards}
              isActive={seatIndex === entry.activeSeatIndex}
              dispatch={dispatch}
              style={isShortWindow ? styles.quarterWidthSeat : styles.halfWidthSeat}
            />
          ))}
        </View>
        {results.length > 0 ? (
          <LanceResults results={results} />
        ) : (
          <View style={styles.hint}>
            {!isShortWindow && <CardFan width={150} />}
            <AppText color="onSurfaceVariant" align="center">
              {t('learn.comparer.hint')}
            </AppText>
          </View>
        )}
        <View style={styles.kingCount}>
          <KingCountControl />
        </View>
      </ScrollView>
      <ScreenFooter>
        <RankKeypad
          entry={entry}
          isSingleRow={isShortWindow}
          canRemove={!isEmpty}
          dispatch={dispatch}
        />
      </ScreenFooter>
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.sm, paddingBottom: spacing.xs },
  seats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidthSeat: { flexGrow: 1, flexBasis: '40%' },
  quarterWidthSeat: { flex: 1 },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  kingCount: { marginTop: 'auto' },
});
