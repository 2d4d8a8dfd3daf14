// The result of a match: its vacas, teams, players and conditions.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { TeamScoreChip } from '@/components/match/TeamScoreChip';
import { getTeamSummary, TEAMS, type Match, type Team } from '@/domain/match';
import { useFormatters } from '@/hooks/useFormatters';
import { formatScore } from '@/i18n/formatters';
import { spacing, useAppTheme } from '@/theme';

import { describeAbandonment, describeConditions, describeResult } from './matchText';

/** At normal text size. The two columns stack when larger text leaves no room for both. */
const MIN_COLUMN_WIDTH = 112;

interface TeamColumnProps {
  match: Match;
  team: Team;
}

function TeamColumn({ match, team }: TeamColumnProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, players } = getTeamSummary(match, team);
  const isWinner = match.winner === team;
  const title = isWinner ? t('history.summary.winner', { team: name }) : name;
  return (
    <View
      accessible
      role="group"
      aria-label={[title, ...players.map((player) => player.name)].join(', ')}
      style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <TeamScoreChip name={name} isWinner={isWinner} />
      {players.map((player) => (
        <AppText key={player.id} variant="bodySmall" color="onSurfaceVariant" align="center">
          {player.name}
        </AppText>
      ))}
    </View>
  );
}

interface ResultCardProps {
  match: Match;
}

export function ResultCard({ match }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatters = useFormatters();
  const headlines = [describeAbandonment(match, t), match.leagueName].filter(Boolean);
  return (
    <SurfaceCard style={styles.card}>
      <View accessible role="group" aria-label={describeResult(match)} style={styles.score}>
        <TeamSuitIcon team="A" size={28} />
        <AppText variant="displayMedium" maxFontSizeMultiplier={1.5}>
          {formatScore(match.vacasA, match.vacasB)}
        </AppText>
        <TeamSuitIcon team="B" size={28} />
      </View>
      <View style={styles.teams}>
        {TEAMS.map((team) => (
          <TeamColumn key={team} match={match} team={team} />
        ))}
      </View>
      <View style={[styles.conditions, { borderColor: colors.outlineVariant }]}>
        {headlines.map((headline) => (
          <AppText key={headline} variant="labelMedium" align="center">
            {headline}
          </AppText>
        ))}
        <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
          {describeConditions(match, t, formatters)}
        </AppText>
        {match.source === 'live' && (
          <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
            {t('history.detail.startedAt', { time: formatters.formatTime(match.startedAt) })}
          </AppText>
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  score: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  teams: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  conditions: { gap: 2, marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
});
