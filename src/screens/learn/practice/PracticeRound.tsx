// One question of Practice, from the deal to the explanation.
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/DetailScaffold';
import { PillButton } from '@/components/common/PillButton';
import type { KingCount } from '@/domain/handRanking';
import { dealPracticeQuestion } from '@/domain/practice';
import { useIsShortWindow } from '@/hooks/useWindowShape';
import { spacing } from '@/theme';

import { KingCountControl } from '../KingCountControl';
import { AnswerExplanation } from './AnswerExplanation';
import { HandChoice } from './HandChoice';

interface PracticeRoundProps {
  kingCount: KingCount;
  onAnswer: (isCorrect: boolean) => void;
  onNext: () => void;
}

export function PracticeRound({ kingCount, onAnswer, onNext }: PracticeRoundProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef<ScrollView>(null);
  const [question] = useState(() => dealPracticeQuestion(kingCount, Math.random));
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const { lance, winnerIndex } = question.verdict;
  const isAnswered = chosenIndex !== null;

  function chooseHand(seatIndex: number): void {
    setChosenIndex(seatIndex);
    onAnswer(seatIndex === winnerIndex);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => isAnswered && scrollViewRef.current?.scrollToEnd()}
      >
        <AppText variant="headlineMedium" role="heading" align="center" maxFontSizeMultiplier={1.5}>
          {t('learn.practice.question', { lance: t(`match.lance.${lance}`).toLowerCase() })}
        </AppText>
        <View style={[styles.hands, isShortWindow && styles.handsInRow]}>
          {question.hands.map((cards, seatIndex) => (
            <HandChoice
              key={seatIndex}
              seatIndex={seatIndex}
              cards={cards}
              isLocked={isAnswered}
              isWinner={isAnswered && seatIndex === winnerIndex}
              onPress={() => chooseHand(seatIndex)}
              style={isShortWindow && styles.handInRow}
            />
          ))}
        </View>
        {isAnswered ? (
          <AnswerExplanation question={question} isCorrect={chosenIndex === winnerIndex} />
        ) : (
          <>
            <AppText color="onSurfaceVariant" align="center" style={styles.hint}>
              {t('learn.practice.hint')}
            </AppText>
            <KingCountControl />
          </>
        )}
      </ScrollView>
      <ScreenFooter>
        <PillButton label={t('learn.practice.next')} disabled={!isAnswered} onPress={onNext} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  hands: { gap: spacing.sm },
  handsInRow: { flexDirection: 'row' },
  handInRow: { flex: 1 },
  hint: { flexGrow: 1 },
});
