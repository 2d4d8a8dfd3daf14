// One seat's cards in the hand comparer. A tap sends the keypad to this seat.
import { type Dispatch, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import type { Card } from '@/domain/cards';
import type { HandEntryAction } from '@/domain/handComparison';
import { radius, spacing, useAppTheme } from '@/theme';

import { CardRow } from '../CardRow';
import { describeSeat, getSeatName } from '../learnText';
import { SeatDisc } from '../SeatDisc';

interface SeatHandProps {
  seatIndex: number;
  cards: readonly Card[];
  isActive: boolean;
  dispatch: Dispatch<HandEntryAction>;
  style: StyleProp<ViewStyle>;
}

export const SeatHand = memo(function SeatHand({
  seatIndex,
  cards,
  isActive,
  dispatch,
  style,
}: SeatHandProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <TouchTarget
      role="radio"
      aria-checked={isActive}
      label={describeSeat(t, seatIndex, cards)}
      onPress={() => dispatch({ type: 'selectSeat', seatIndex })}
      style={[
        styles.seat,
        { backgroundColor: colors.felt, borderColor: isActive ? colors.gold : colors.felt },
        style,
      ]}
    >
      <View style={styles.heading}>
        <SeatDisc seatIndex={seatIndex} />
        <AppText variant="labelMedium" color="onFelt" maxFontSizeMultiplier={1.5}>
          {getSeatName(t, seatIndex)}
        </AppText>
      </View>
      <CardRow cards={cards} isAwaitingCard={isActive} />
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  seat: { gap: spacing.xs, padding: 5, borderRadius: radius.chip, borderWidth: 3 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
