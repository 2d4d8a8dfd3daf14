// Chooses a number of stones with a stepper or a quick value.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconAction } from '@/components/common/IconAction';
import { TouchTarget } from '@/components/common/TouchTarget';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, spacing, useAppTheme } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT, KEY_GAP } from '../keyMetrics';

const QUICK_AMOUNTS = [2, 5, 10];

interface AmountStepperProps {
  amount: number;
  maxAmount: number;
  onChange: (amount: number) => void;
}

export function AmountStepper({ amount, maxAmount, onChange }: AmountStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(t('match.stones', { count: amount }));
  const stepStyle = [styles.step, { borderColor: colors.outline }];
  return (
    <View style={styles.row}>
      <IconAction
        icon="minus"
        label={t('play.lance.decrease')}
        disabled={amount <= 1}
        onPress={() => onChange(amount - 1)}
        style={stepStyle}
      />
      <AppText
        variant="displayMedium"
        align="center"
        allowFontScaling={false}
        style={styles.amount}
      >
        {amount}
      </AppText>
      <IconAction
        icon="plus"
        label={t('play.lance.increase')}
        disabled={amount >= maxAmount}
        onPress={() => onChange(amount + 1)}
        style={stepStyle}
      />
      <View style={styles.quickAmounts}>
        {QUICK_AMOUNTS.map((stones) => {
          const isSelected = stones === amount;
          return (
            <TouchTarget
              key={stones}
              role="radio"
              aria-checked={isSelected}
              label={t('match.stones', { count: stones })}
              onPress={() => onChange(stones)}
              style={[
                styles.quickAmount,
                { backgroundColor: isSelected ? colors.primary : colors.primaryContainer },
              ]}
            >
              <AppText
                variant="labelLarge"
                color={isSelected ? 'onPrimary' : 'onPrimaryContainer'}
                maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
              >
                {stones}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexGrow: 1 },
  step: { borderWidth: 1 },
  amount: { width: 60 },
  quickAmounts: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP, marginLeft: spacing.md },
  quickAmount: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.key,
  },
});
