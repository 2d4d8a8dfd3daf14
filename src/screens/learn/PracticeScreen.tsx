// Practice: deals two hands, asks who wins a lance, explains the answer and keeps a streak.
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettings } from '@/stores/settingsStore';
import { spacing } from '@/theme';

import { PracticeRound } from './practice/PracticeRound';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const kingCount = useSettings((settings) => settings.kingCount);
  const bestStreak = useSettings((settings) => settings.bestPracticeStreak);
  const updateSettings = useUpdateSettings();
  const [streak, setStreak] = useState(0);
  const [roundIndex, setRoundIndex] = useState(0);

  function recordAnswer(isCorrect: boolean): void {
    const nextStreak = isCorrect ? streak + 1 : 0;
    setStreak(nextStreak);
    if (nextStreak > bestStreak) updateSettings({ bestPracticeStreak: nextStreak });
  }

  return (
    <DetailScaffold
      title={t('learn.practice.title')}
      actions={
        <View style={styles.streaks}>
          <AppIcon name="fire" size={28} color={streak > 0 ? 'goldOutline' : 'outline'} />
          <View>
            <AppText variant="labelLarge" maxFontSizeMultiplier={1.3}>
              {t('learn.practice.streak', { streak })}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {t('learn.practice.bestStreak', { streak: Math.max(streak, bestStreak) })}
            </AppText>
          </View>
        </View>
      }
    >
      <PracticeRound
        key={`${roundIndex}.${kingCount}`}
        kingCount={kingCount}
        onAnswer={recordAnswer}
        onNext={() => setRoundIndex(roundIndex + 1)}
      />
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  streaks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: spacing.md },
});
