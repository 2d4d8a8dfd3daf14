// The result on the End screen: the winner, the vacas, each game's score, duration and location.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TeamLabel } from '@/components/match/TeamLabel';
import { getGameResults, type GameResult } from '@/domain/gameLog';
import { getTeamSummary, type Team } from '@/domain/match';
import type { MatchState } from '@/domain/scoring';
import { useFormatters } from '@/hooks/useFormatters';
import { useWindowShape } from '@/hooks/useWindowShape';
import { formatScore } from '@/i18n/formatters';
import { radius, spacing, useAppTheme } from '@/theme';

import { WinnerCrest } from './WinnerCrest';

interface MatchResultProps {
  matchState: MatchState;
  winner: Team;
}

export function MatchResult({ matchState, winner }: MatchResultProps): ReactElement {
  const { match, actions } = matchState;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration, formatLocation } = useFormatters();
  const isShort = useWindowShape() !== 'tall';
  const { name, players } = getTeamSummary(match, winner);
  const [first, second] = players.map((player) => player.name);

  function renderGame({ game, winner: team, isOrdago, ...stones }: GameResult): ReactElement {
    const score = formatScore(stones.stonesA, stones.stonesB);
    const result = isOrdago ? `${score} ${t('match.ordago')}` : score;
    return (
      <View
        key={game}
        accessible
        role="group"
        aria-label={t('play.end.gameResult', { game, result, team: match[`team${team}Name`] })}
        style={[styles.game, { backgroundColor: colors[`team${team}Container`] }]}
      >
        <TeamLabel team={team} text={result} variant="labelMedium" />
      </View>
    );
  }

  const renderFact = (icon: IconName, text: string): ReactElement => (
    <View style={styles.fact}>
      <AppIcon name={icon} size={18} color="onSurfaceVariant" />
      <AppText color="onSurfaceVariant" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );

  return (
    <View style={styles.result}>
      <WinnerCrest size={isShort ? 80 : 132} />
      <View>
        <AppText
          variant={isShort ? 'headlineMedium' : 'headlineLarge'}
          role="heading"
          align="center"
        >
          {t('play.end.title', { team: name })}
        </AppText>
        {first ? (
          <AppText color="onSurfaceVariant" align="center">
            {second ? t('common.namePair', { first, second }) : first}
          </AppText>
        ) : null}
        <AppText variant="displayLarge" color="outline" align="center" maxFontSizeMultiplier={1.2}>
          <AppText variant="displayLarge" color="teamA">
            {match.vacasA}
          </AppText>
          {'\u2009–\u2009'}
          <AppText variant="displayLarge" color="teamB">
            {match.vacasB}
          </AppText>
        </AppText>
      </View>
      <View style={styles.wrappingRow}>
        {getGameResults(actions, match.pointsPerGame).map(renderGame)}
      </View>
      <View style={styles.wrappingRow}>
        {renderFact('timer-outline', formatDuration(match.activeMs))}
        {renderFact('map-marker-outline', formatLocation(match.location))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  game: { paddingHorizontal: spacing.sm, paddingVertical: 7, borderRadius: radius.chip },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
  factText: { flexShrink: 1 },
});
