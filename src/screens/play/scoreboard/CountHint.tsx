// Explains Envido and Count hand until the user dismisses it.
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettings } from '@/stores/settingsStore';
import { radius, spacing, useAppTheme } from '@/theme';

export const CountHint = memo(function CountHint(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const updateSettings = useUpdateSettings();
  if (useSettings((settings) => settings.countHintDismissed)) return null;
  return (
    <View style={[styles.hint, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="bodySmall" color="onPrimaryContainer" style={styles.text}>
        {t('play.board.hint')}
      </AppText>
      <TouchTarget
        label={t('play.board.dismissHint')}
        onPress={() => updateSettings({ countHintDismissed: true })}
        style={styles.button}
      >
        <AppText variant="labelMedium" color="onPrimaryContainer">
          {t('play.board.dismissHint')}
        </AppText>
      </TouchTarget>
    </View>
  );
});

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.key },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
  button: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.md },
});
