// A picture of the Scoreboard's lance keys and of the button under them.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IllustrationOf } from '@/domain/illustrations';
import { radius, spacing, useAppTheme } from '@/theme';

import { FeltPanel } from './FeltPanel';

export function KeysIllustration({ keys, actionLabel }: IllustrationOf<'keys'>): ReactElement {
  const { colors } = useAppTheme();
  const keyLabels = keys.map(({ label, value }) => `${label}: ${value}`);
  return (
    <FeltPanel accessible role="img" aria-label={[...keyLabels, actionLabel].join(', ')}>
      <View style={styles.row}>
        {keys.map(({ label, value }) => {
          const valueStyle = /^\d+$/.test(value)
            ? { backgroundColor: colors.gold, color: colors.onGold }
            : { backgroundColor: colors.surfaceVariant, color: colors.onSurfaceVariant };
          return (
            <View key={label} style={[styles.key, { backgroundColor: colors.surface }]}>
              <AppText variant="labelMedium" maxFontSizeMultiplier={1.2} style={styles.text}>
                {label}
              </AppText>
              <AppText
                variant="labelMedium"
                maxFontSizeMultiplier={1.2}
                style={[styles.text, valueStyle]}
              >
                {value}
              </AppText>
            </View>
          );
        })}
      </View>
      <View style={[styles.action, { borderColor: colors.onFelt }]}>
        <AppText variant="labelLarge" color="onFelt" style={styles.text}>
          {actionLabel}
        </AppText>
      </View>
    </FeltPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  key: { flex: 1, borderRadius: radius.chip, overflow: 'hidden' },
  action: { borderRadius: radius.pill, borderWidth: 1 },
  text: { textAlign: 'center', paddingVertical: spacing.sm },
});
