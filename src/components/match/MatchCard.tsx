// A match in a list: its date in bold, league and duration, and a chip for each team.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PressableCard } from '@/components/common/SurfaceCard';
import { getTeamSummary, TEAMS, type Match } from '@/domain/match';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { TeamScoreChip } from './TeamScoreChip';

interface MatchCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  match: Match;
  /** Ignores presses, without dimming the card. */
  isLocked?: boolean;
}

export const MatchCard = memo(function MatchCard({
  match,
  ...targetProps
}: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime, formatDuration } = useFormatters();

  const isRecorded = match.source === 'recorded';
  const day = formatRelativeDay(match.startedAt);
  const date = isRecorded ? day : `${day}, ${formatTime(match.startedAt)}`;
  const details = [
    match.leagueName,
    isRecorded ? t('match.recorded') : formatDuration(match.activeMs),
  ]
    .filter(Boolean)
    .join(' · ');
  const score = `${match.teamAName} ${match.vacasA}, ${match.teamBName} ${match.vacasB}`;
  const outcome = match.winner
    ? t('match.wonBy', { team: getTeamSummary(match, match.winner).name })
    : t('match.abandoned');

  return (
    <PressableCard
      label={`${score}, ${outcome}. ${date}. ${details}`}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={styles.card}
      {...targetProps}
    >
      <View style={styles.row}>
        <AppText variant="titleSmall" style={styles.date}>
          {date}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.details}>
          {details}
        </AppText>
      </View>
      <View style={[styles.row, styles.chips]}>
        {TEAMS.map((team) => {
          const { name, vacas } = getTeamSummary(match, team);
          return (
            <TeamScoreChip key={team} name={name} score={vacas} isWinner={match.winner === team} />
          );
        })}
        {!match.winner && (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.outcome}>
            {outcome}
          </AppText>
        )}
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  chips: { rowGap: spacing.sm },
  date: { flexGrow: 1 },
  details: { flexShrink: 1 },
  outcome: { marginLeft: 'auto' },
});
