// Says whether the answer was right, why that hand wins, and the rule of the lance.
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import type { PracticeQuestion } from '@/domain/practice';
import { radius, spacing, useAppTheme } from '@/theme';

import { describeReason } from '../learnText';

interface AnswerExplanationProps {
  question: PracticeQuestion;
  isCorrect: boolean;
}

export function AnswerExplanation({ question, isCorrect }: AnswerExplanationProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hands, kingCount, verdict } = question;
  const color = isCorrect ? 'onPrimaryContainer' : 'onErrorContainer';
  const title = t(isCorrect ? 'learn.practice.correct' : 'learn.practice.incorrect');
  const reason = describeReason(t, verdict.lance, verdict.reason);
  const hasSubstitutedRank =
    kingCount === 8 && hands.flat().some(({ rank }) => rank === 2 || rank === 3);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${reason}`);
  }, [title, reason]);

  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: isCorrect ? colors.primaryContainer : colors.errorContainer },
      ]}
    >
      <View style={styles.heading}>
        <AppIcon name={isCorrect ? 'check-circle' : 'close-circle'} color={color} />
        <AppText variant="titleLarge" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="titleSmall" color={color}>
        {reason}
      </AppText>
      <AppText color={color}>
        {t(`learn.practice.rules.${verdict.lance}`)}
        {hasSubstitutedRank && ` ${t('learn.practice.eightKings')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
