// A team's two player slots: a chip for each chosen player, and a button for each free slot.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { PlayerAvatar } from '@/components/common/Badges';
import { FieldError } from '@/components/common/FieldError';
import { TouchTarget } from '@/components/common/TouchTarget';
import { PLAYERS_PER_TEAM, type Team } from '@/domain/match';
import type { LineupError, Lineups } from '@/domain/matchSetup';
import { radius, spacing, useAppTheme } from '@/theme';

interface TeamLineupProps {
  team: Team;
  lineups: Lineups;
  error: LineupError | null;
  onChange: (changes: Partial<Lineups>) => void;
  onAdd: () => void;
}

export function TeamLineup({
  team,
  lineups,
  error,
  onChange,
  onAdd,
}: TeamLineupProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const players = lineups[`team${team}Players`];

  return (
    <View style={styles.lineup}>
      <View style={styles.slots}>
        {players.map((player) => (
          <TouchTarget
            key={player.name}
            label={t('play.lineup.removePlayer', { name: player.name })}
            onPress={() =>
              onChange({ [`team${team}Players`]: players.filter((other) => other !== player) })
            }
            style={[styles.slot, styles.chip, { backgroundColor: colors.surfaceVariant }]}
          >
            <PlayerAvatar name={player.name} size={34} />
            <AppText variant="titleSmall" style={styles.name}>
              {player.name}
            </AppText>
            <AppIcon name="close" size={20} />
          </TouchTarget>
        ))}
        {players.length < PLAYERS_PER_TEAM && (
          <TouchTarget
            label={t('play.lineup.addPlayerTo', { team: t(`match.team.${team}`) })}
            onPress={onAdd}
            style={[styles.slot, styles.freeSlot, { borderColor: colors.outline }]}
          >
            <AppIcon name="account-plus-outline" size={20} color="onSurfaceVariant" />
            <AppText variant="titleSmall" color="onSurfaceVariant">
              {t('play.lineup.addPlayer')}
            </AppText>
          </TouchTarget>
        )}
      </View>
      <FieldError message={error && t(`play.lineup.error.${error}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  lineup: { gap: spacing.xs },
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A long name takes a whole row rather than being cut off.
  slot: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
  },
  chip: { paddingLeft: 7, paddingRight: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
  freeSlot: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
