// One lance: award it now, record a refusal, or hold a bet until the count.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import type { Lance } from '@/domain/action';
import type { Command } from '@/domain/command';
import { ENVIDO_STAKE, getMaxStake, REFUSED_BET_STONES } from '@/domain/lancePayment';
import { useWindowShape } from '@/hooks/useWindowShape';
import { spacing } from '@/theme';

import { getChipName } from '../playText';
import { useDispatch } from '../useDispatch';
import { AmountStepper } from './AmountStepper';
import { PaymentTable, type PaymentRow } from './PaymentTable';
import type { BoardSheetProps } from './sheetProps';

interface LanceSheetProps extends BoardSheetProps {
  lance: Lance;
}

export function LanceSheet({ lance, matchState, onClose }: LanceSheetProps): ReactElement {
  const { match, hand } = matchState;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLandscape = useWindowShape() === 'landscape';
  // The state at opening, so that the sheet does not change while it slides away.
  const [{ stake, takenBy }] = useState(hand.lances[lance]);
  const [amount, setAmount] = useState(stake || ENVIDO_STAKE);
  const name = getChipName(lance, t);
  const isBelowMinimumBet = amount < ENVIDO_STAKE;

  function submitCommand(command: Command): void {
    onClose();
    void dispatch(command);
  }

  const rows: PaymentRow[] = [
    {
      title: t('play.lance.wonIt'),
      tag: name,
      stones: amount,
      onPay: (team) => submitCommand({ type: 'awardLance', team, lance, stones: amount }),
    },
    {
      title: t('play.lance.betRefused'),
      detail: t('play.lance.betRefusedDetail'),
      tag: t('match.log.betRefused', { lance: name }),
      stones: REFUSED_BET_STONES,
      onPay: (bettor) => submitCommand({ type: 'refuseBet', bettor, lance }),
    },
    {
      title: t('play.lance.raiseRefused'),
      detail: t('play.lance.raiseRefusedDetail'),
      tag: t('match.log.raiseRefused', { lance: name }),
      stones: amount,
      disabled: isBelowMinimumBet,
      onPay: (raiser) =>
        submitCommand({ type: 'refuseRaise', raiser, lance, earlierStake: amount }),
    },
  ];

  return (
    <>
      <View style={isLandscape ? styles.headerRow : styles.header}>
        <View style={styles.titleRow}>
          <AppText variant="headlineMedium" role="heading">
            {name}
          </AppText>
          {(stake > 0 || takenBy !== null) && (
            <PillButton
              isCompact
              mode="text"
              icon="close"
              label={t(takenBy ? 'play.lance.clearRefusal' : 'play.lance.clearBet')}
              onPress={() => submitCommand({ type: 'clearLance', lance })}
            />
          )}
        </View>
        <AmountStepper
          amount={amount}
          maxAmount={getMaxStake(match.pointsPerGame)}
          onChange={setAmount}
        />
      </View>
      <PaymentTable match={match} rows={rows} />
      <PillButton
        mode="gold"
        label={t('play.lance.hold', { stake: amount })}
        disabled={isBelowMinimumBet}
        onPress={() => submitCommand({ type: 'holdBet', lance, stake: amount })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  titleRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
