// The course of one game at a time, with its closing score and its winner.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { Action } from '@/domain/action';
import { getTeamSummary, type Match } from '@/domain/match';
import { listGameProgress } from '@/domain/matchStatistics';
import { formatScore } from '@/i18n/formatters';
import { spacing } from '@/theme';

import { ChipGroup } from './ChipGroup';
import { StepChart } from './StepChart';

interface GameChartCardProps {
  match: Match;
  actions: Action[];
}

export function GameChartCard({ match, actions }: GameChartCardProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const games = listGameProgress(actions, match.pointsPerGame);
  const selectedGame = games[selectedIndex];
  if (!selectedGame) return null;

  const { result, finalScore, scores } = selectedGame;
  const outcome = result
    ? t(result.isOrdago ? 'history.chart.ordagoBy' : 'history.chart.wonBy', {
        team: getTeamSummary(match, result.winner).name,
      })
    : t('history.chart.unfinished');
  const title = t('match.game', { game: selectedGame.game });
  const score = `${match.teamAName} ${finalScore.A}, ${match.teamBName} ${finalScore.B}`;

  return (
    <SurfaceCard style={styles.card}>
      <ChipGroup
        label={t('history.chart.games')}
        options={games.map(({ game }, index) => ({
          value: index,
          label: t('match.game', { game }),
          shortLabel: String(game),
        }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <View
        accessible
        role="img"
        aria-label={`${title}: ${score}. ${outcome}`}
        style={styles.chart}
      >
        <View style={styles.caption}>
          {result && <TeamSuitIcon team={result.winner} />}
          <AppText variant="labelMedium" style={styles.outcome}>
            {outcome}
          </AppText>
          <AppText variant="displaySmall" maxFontSizeMultiplier={1.5}>
            {formatScore(finalScore.A, finalScore.B)}
          </AppText>
        </View>
        <StepChart scores={scores} maxStones={match.pointsPerGame} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  chart: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  outcome: { flex: 1 },
});
