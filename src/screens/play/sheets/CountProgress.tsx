// The four lances of the count: those done, the current one in gold, and those to come.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { LANCES, type Lance } from '@/domain/action';
import { radius, useAppTheme, type ColorName } from '@/theme';

import { KEY_GAP, TIGHT_FONT_SCALE_LIMIT } from '../keyMetrics';

function getStepColors(stepOffset: number): { fill: ColorName; text: ColorName } {
  if (stepOffset < 0) return { fill: 'primaryContainer', text: 'onPrimaryContainer' };
  if (stepOffset === 0) return { fill: 'gold', text: 'onGold' };
  return { fill: 'surfaceVariant', text: 'onSurface' };
}

interface CountProgressProps {
  currentLance: Lance;
}

export function CountProgress({ currentLance }: CountProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.steps}>
      {LANCES.map((lance, index) => {
        const stepOffset = index - LANCES.indexOf(currentLance);
        const { fill, text } = getStepColors(stepOffset);
        return (
          <View key={lance} style={[styles.step, { backgroundColor: colors[fill] }]}>
            {stepOffset < 0 && <AppIcon name="check" size={16} color={text} />}
            <AppText
              variant="labelMedium"
              color={text}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE_LIMIT}
            >
              {t(`match.lance.${lance}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: KEY_GAP },
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 32,
    borderRadius: radius.chip,
  },
});
