// A hand that the user can pick as the answer.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PressableCard } from '@/components/common/SurfaceCard';
import type { Card } from '@/domain/cards';
import { spacing, useAppTheme } from '@/theme';

import { CardRow } from '../CardRow';
import { describeSeat, getSeatName } from '../learnText';
import { WinnerBadge } from '../WinnerBadge';

interface HandChoiceProps {
  seatIndex: number;
  cards: readonly Card[];
  isLocked: boolean;
  isWinner: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function HandChoice({
  seatIndex,
  cards,
  isWinner,
  style,
  ...targetProps
}: HandChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <PressableCard
      label={describeSeat(t, seatIndex, cards)}
      style={[
        styles.card,
        { backgroundColor: colors.felt, borderColor: isWinner ? colors.gold : colors.felt },
        style,
      ]}
      {...targetProps}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="labelLarge" color="onFelt">
            {getSeatName(t, seatIndex)}
          </AppText>
          {isWinner && <WinnerBadge label={t('learn.wins')} />}
        </View>
        <CardRow cards={cards} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderWidth: 3, padding: spacing.md, paddingTop: 6 },
  content: { width: '100%', maxWidth: 400, gap: 6 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 30,
  },
});
