// The outcomes of a player's latest matches as a row of discs, gold for a win.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { PlayerProfile } from '@/domain/player';
import { radius, spacing, useAppTheme } from '@/theme';

interface RecentFormProps {
  outcomes: PlayerProfile['recentForm'];
}

export function RecentForm({ outcomes }: RecentFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const outcomeNames = outcomes.map((outcome) => t(`players.profile.${outcome}`));
  return (
    <View
      accessible
      aria-label={t('players.profile.recentFormLabel', { outcomes: outcomeNames.join(', ') })}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <AppText variant="titleSmall" style={styles.title}>
        {t('players.profile.recentForm')}
      </AppText>
      <View style={styles.discs}>
        {outcomes.map((outcome, index) => {
          const isWin = outcome === 'won';
          const backgroundColor = isWin ? colors.gold : colors.surfaceVariant;
          return (
            <View key={index} style={[styles.disc, { backgroundColor }]}>
              <AppText
                variant="labelMedium"
                color={isWin ? 'onGold' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`players.profile.outcomeInitial.${outcome}`)}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  title: { flexGrow: 1 },
  discs: { flexDirection: 'row', gap: 6 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radius.pill,
  },
});
