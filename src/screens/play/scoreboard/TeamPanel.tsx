// A team's playing card on the Scoreboard: stones, the last change, amarracos and vacas.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { getLanceName } from '@/components/match/actionText';
import { findLastStoneChange } from '@/domain/gameLog';
import { isAdentro } from '@/domain/lancePayment';
import { getTeamSummary, type Team } from '@/domain/match';
import type { MatchState } from '@/domain/scoring';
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

interface TeamPanelProps {
  team: Team;
  matchState: MatchState;
}

export function TeamPanel({ team, matchState }: TeamPanelProps): ReactElement {
  const { match, actions, hand } = matchState;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const summary = getTeamSummary(match, team);
  const lastChange = findLastStoneChange(actions, match.currentGame);
  const hasAdentro = isAdentro(summary.stones, match.pointsPerGame);
  const innerWidth = Math.max(0, size.width - 2 * PANEL_PADDING);
  const longestNameLength = Math.max(match.teamAName.length, match.teamBName.length);
  const isWide = size.width > size.height && size.width > 220;

  const vacaDots = <VacaDots vacas={summary.vacas} vacasToWin={match.vacasToWin} />;
  return (
    <SurfaceCard onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.panel}>
      <PanelFrame team={team} />
      <PanelHeading
        team={team}
        name={summary.name}
        wrapsName={!isWide && longestNameLength * fontScale > ONE_LINE_NAME_LENGTH}
        players={summary.players}
        manoSeat={hand.manoSeat}
      />
      <View
        accessible
        role="group"
        aria-label={describeTeamScore(summary, t)}
        accessibilityHint={hasAdentro ? t('play.board.adentro') : undefined}
        style={styles.score}
      >
        <View style={styles.stones}>
          <StoneCount stones={summary.stones} maxWidth={innerWidth} />
          <View style={styles.status}>
            {isWide && vacaDots}
            {lastChange?.team === team && (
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
          stones={summary.stones}
          pointsPerGame={match.pointsPerGame}
          rowCount={!isWide && size.height >= TWO_ROW_MIN_HEIGHT ? 2 : 1}
          maxWidth={isWide ? innerWidth * 0.6 : innerWidth - spacing.md}
        />
        {!isWide && <View style={styles.vacas}>{vacaDots}</View>}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 0, padding: PANEL_PADDING, paddingBottom: spacing.lg },
  score: { flex: 1, alignItems: 'center', gap: spacing.xs },
  stones: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22, maxWidth: '100%' },
  lastChange: { flexShrink: 1 },
  adentro: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radius.pill },
  vacas: { marginTop: spacing.xs, marginBottom: 2 },
});
