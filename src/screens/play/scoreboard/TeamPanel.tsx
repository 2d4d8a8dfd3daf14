// A team's playing card on the Scoreboard: stones, the last change, amarracos and vacas.
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { getLanceName } from '@/components/match/actionText';
import type { Action } from '@/domain/action';
import { isAdentro } from '@/domain/lancePayment';
import type { MatchRules, Team, TeamSummary } from '@/domain/match';
import { formatSigned } from '@/i18n/formatters';
import { radius, spacing, useAppTheme } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT } from '../keyMetrics';
import { describeTeamScore } from '../playText';
import { VacaDots } from '../VacaDots';
import { Amarracos } from './Amarracos';
import { PanelFrame } from './PanelFrame';
import { PanelHeading } from './PanelHeading';
import { StoneCount } from './StoneCount';

const PANEL_PADDING = 12;
/** A lower panel gives its height to the numeral, and has one row of amarracos. */
const TWO_ROW_MIN_HEIGHT = 290;
const ONE_LINE_NAME_LENGTH = 12;

/** Plain values, so that a tap for one team does not render the other's panel. */
interface TeamPanelProps extends TeamSummary, MatchRules {
  team: Team;
  manoSeat: number | null;
  /** The latest change of this game, if it was to this team's stones. */
  lastChange: Action | null;
  longestNameLength: number;
}

export const TeamPanel = memo(function TeamPanel(props: TeamPanelProps): ReactElement {
  const { team, stones, pointsPerGame, lastChange, longestNameLength } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const hasAdentro = isAdentro(stones, pointsPerGame);
  const innerWidth = Math.max(0, size.width - 2 * PANEL_PADDING);
  const isWide = size.width > size.height && size.width > 220;

  const vacaDots = <VacaDots vacas={props.vacas} vacasToWin={props.vacasToWin} />;
  return (
    <SurfaceCard onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.panel}>
      <PanelFrame team={team} />
      <PanelHeading
        team={team}
        name={props.name}
        wrapsName={!isWide && longestNameLength * fontScale > ONE_LINE_NAME_LENGTH}
        players={props.players}
        manoSeat={props.manoSeat}
      />
      <View
        accessible
        role="group"
        aria-label={describeTeamScore(props, t)}
        accessibilityHint={hasAdentro ? t('play.board.adentro') : undefined}
        style={styles.score}
      >
        <View style={styles.stones}>
          <StoneCount stones={stones} maxWidth={innerWidth} />
          <View style={styles.status}>
            {isWide && vacaDots}
            {lastChange && (
              <AppText
                variant="labelMedium"
                color={`team${team}`}
                numberOfLines={1}
                maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
                style={styles.lastChange}
              >
                {`${formatSigned(lastChange.delta)} ${getLanceName(lastChange, t)}`.trim()}
              </AppText>
            )}
            {hasAdentro && (
              <View style={[styles.adentro, { backgroundColor: colors[`team${team}`] }]}>
                <AppText
                  variant="labelSmall"
                  color={`onTeam${team}`}
                  maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
                >
                  {t('play.board.adentro')}
                </AppText>
              </View>
            )}
          </View>
        </View>
        <Amarracos
          team={team}
          stones={stones}
          pointsPerGame={pointsPerGame}
          rowCount={!isWide && size.height >= TWO_ROW_MIN_HEIGHT ? 2 : 1}
          maxWidth={isWide ? innerWidth * 0.6 : innerWidth - spacing.md}
        />
        {!isWide && <View style={styles.vacas}>{vacaDots}</View>}
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 0, padding: PANEL_PADDING, paddingBottom: spacing.lg },
  score: { flex: 1, alignItems: 'center', gap: spacing.xs },
  stones: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22, maxWidth: '100%' },
  lastChange: { flexShrink: 1 },
  adentro: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
  vacas: { marginTop: spacing.xs, marginBottom: 2 },
});
