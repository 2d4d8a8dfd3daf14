// Count hand: pays Grande, Chica, Pares and Juego or Punto in order, one tap each.
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { findLastEffectiveAction, isCountStep } from '@/domain/action';
import { getCountLance } from '@/domain/hand';
import { getPayableTeams } from '@/domain/lancePayment';
import type { MatchState } from '@/domain/scoring';
import { useLiveMatch } from '@/hooks/appContexts';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { useDispatch } from '../useDispatch';
import { CountProgress } from './CountProgress';
import { createCountRows, describeStake } from './countRows';
import { PaymentTable } from './PaymentTable';
import type { BoardSheetProps } from './sheetProps';

/** The count ends with its last lance or with the game: a count step then leaves no position. */
function hasCountEnded({ actions, hand }: MatchState, openingActionCount: number): boolean {
  const newAction = actions.length > openingActionCount ? actions.at(-1) : undefined;
  return newAction !== undefined && isCountStep(newAction) && hand.countedLanceCount === 0;
}

export function CountSheet({ matchState, onClose }: BoardSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocked = useLiveMatch((liveMatch) => liveMatch.isInputLocked);
  const [openingActionCount] = useState(matchState.actions.length);
  const hasEnded = hasCountEnded(matchState, openingActionCount);
  // The last step stays on the sheet while it slides away.
  const [shownState, setShownState] = useState(matchState);
  if (!hasEnded && shownState !== matchState) setShownState(matchState);

  const { match, actions, hand } = shownState;
  const lance = getCountLance(hand);
  const lanceState = hand.lances[lance];
  const question = t(`play.count.question.${lance}`);
  const lastAction = findLastEffectiveAction(actions);
  const hasBegun = hand.countedLanceCount > 0;
  // After other actions Undo would not step back, and the position may belong to an earlier hand.
  const wasInterrupted = hasBegun && !!lastAction && !isCountStep(lastAction);

  useEffect(() => {
    if (hasEnded) onClose();
  }, [hasEnded, onClose]);
  useAnnouncement(question);

  return (
    <>
      <CountProgress currentLance={lance} />
      <View style={styles.spreadRow}>
        <AppText variant="headlineSmall" role="heading">
          {question}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {describeStake(lanceState, t)}
        </AppText>
      </View>
      <PaymentTable
        match={match}
        payableTeams={getPayableTeams(lanceState)}
        rows={createCountRows(lance, lanceState.stake, t, (team, holding) =>
          dispatch({ type: 'countLance', team, lance, holding }),
        )}
      />
      <View style={styles.spreadRow}>
        <PillButton
          isCompact
          mode="outlined"
          icon={wasInterrupted ? 'restart' : 'undo'}
          label={t(wasInterrupted ? 'play.count.restart' : 'play.board.undo')}
          disabled={!hasBegun}
          onPress={() => dispatch({ type: wasInterrupted ? 'restartCount' : 'undo' })}
        />
        <PillButton
          isCompact
          mode="text"
          label={t(`play.count.skip.${lance}`)}
          isLocked={isLocked}
          onPress={() => dispatch({ type: 'skipLance', lance })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
