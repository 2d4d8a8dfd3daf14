// The top of a team's panel: its name, its players and the mano marker, which a tap passes on.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { TeamLabel } from '@/components/match/TeamLabel';
import { getSeatPlayerIndex, getSeatTeam } from '@/domain/hand';
import type { MatchPlayer, Team } from '@/domain/match';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT } from '../keyMetrics';
import { useDispatch } from '../useDispatch';

const NAME_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BOARD_FONT_SCALE_LIMIT };

interface PanelHeadingProps {
  team: Team;
  name: string;
  /** Reserves two smaller lines for the name. It is the same on both panels, so they line up. */
  wrapsName: boolean;
  players: MatchPlayer[];
  manoSeat: number | null;
}

export const PanelHeading = memo(function PanelHeading({
  team,
  name,
  wrapsName,
  players,
  manoSeat,
}: PanelHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();
  const isMano = manoSeat !== null && getSeatTeam(manoSeat) === team;
  const manoPlayer = isMano ? players[getSeatPlayerIndex(manoSeat)] : undefined;
  const otherPlayers = players.filter((player) => player !== manoPlayer);

  const content = (
    <>
      <TeamLabel
        team={team}
        text={name}
        variant={wrapsName ? 'titleSmall' : 'titleMedium'}
        numberOfLines={wrapsName ? 2 : 1}
        style={wrapsName && styles.twoLines}
      />
      <View style={styles.players}>
        {isMano && (
          <View style={[styles.marker, { backgroundColor: colors.primaryContainer }]}>
            <AppIcon name="hand-back-right" size={14} color="onPrimaryContainer" />
            <AppText
              variant="labelMedium"
              color="onPrimaryContainer"
              style={styles.name}
              {...NAME_PROPS}
            >
              {manoPlayer?.name ?? t('play.mano.name')}
            </AppText>
          </View>
        )}
        {otherPlayers.map((player, index) => (
          <AppText
            key={player.id}
            variant="bodySmall"
            color="onSurfaceVariant"
            style={styles.name}
            {...NAME_PROPS}
          >
            {index > 0 || isMano ? `· ${player.name}` : player.name}
          </AppText>
        ))}
      </View>
    </>
  );

  if (!isMano) return <View style={styles.heading}>{content}</View>;
  return (
    <TouchTarget
      label={t('play.mano.pass', { name: manoPlayer?.name ?? name })}
      onPress={() => dispatch({ type: 'passMano' })}
      style={styles.heading}
    >
      {content}
    </TouchTarget>
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  twoLines: { minHeight: 40 },
  players: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    maxWidth: '100%',
  },
  marker: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
