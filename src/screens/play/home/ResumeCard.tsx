// The match in progress: teams, score, vacas and the button that resumes it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { TeamLabel } from '@/components/match/TeamLabel';
import { getTeamSummary, TEAMS, type Match } from '@/domain/match';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useAppTheme } from '@/theme';

import { describeTeamScore } from '../playText';
import { VacaDots } from '../VacaDots';

interface ResumeCardProps {
  match: Match;
  onResume: () => void;
}

export function ResumeCard({ match, onResume }: ResumeCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration } = useFormatters();
  return (
    <SurfaceCard>
      <View style={styles.header}>
        <View style={[styles.status, { backgroundColor: colors.primaryContainer }]}>
          <AppText variant="labelMedium" color="onPrimaryContainer">
            {t('play.inProgress')}
          </AppText>
        </View>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('match.game', { game: match.currentGame })} · {formatDuration(match.activeMs)}
        </AppText>
      </View>
      <View style={styles.teams}>
        {TEAMS.map((team) => {
          const summary = getTeamSummary(match, team);
          return (
            <View
              key={team}
              accessible
              role="group"
              aria-label={describeTeamScore(summary, t)}
              style={styles.team}
            >
              <TeamLabel team={team} text={summary.name} numberOfLines={2} />
              <AppText variant="displayLarge" maxFontSizeMultiplier={1.2}>
                {summary.stones}
              </AppText>
              <VacaDots vacas={summary.vacas} vacasToWin={match.vacasToWin} />
            </View>
          );
        })}
      </View>
      <PillButton icon="play" label={t('play.resume')} onPress={onResume} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  status: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: radius.chip },
  teams: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  team: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
