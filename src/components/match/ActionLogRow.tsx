// One row of the action log: a game's heading, or an action with its time, stones and score.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppIcon, type IconName } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { findGameWinner, type Action, type ActionKind } from '@/domain/action';
import type { LogRow } from '@/domain/gameLog';
import { getTeamSummary, type Match } from '@/domain/match';
import { formatScore, formatSigned, formatTimer } from '@/i18n/formatters';
import { spacing, tabularFigures, useAppTheme } from '@/theme';

import { describeAction } from './actionText';

const ICON_BY_KIND: Partial<Record<ActionKind, IconName>> = {
  bet: 'timer-sand',
  skip: 'skip-next-outline',
  mano: 'hand-back-right-outline',
  undo: 'undo',
};

interface ActionEntryProps {
  action: Action;
  match: Match;
}

function ActionEntry({ action, match }: ActionEntryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { team, undone } = action;
  const time = formatTimer(action.activeMs);
  const teamName = team && getTeamSummary(match, team).name;
  const description = describeAction(action, match, t);
  const stones = action.delta === 0 ? '' : formatSigned(action.delta);
  const score = formatScore(action.scoreAAfter, action.scoreBAfter);
  const winsGame = !undone && findGameWinner(action, match.pointsPerGame) !== null;
  const outcome = (undone && t('match.log.undone')) || (winsGame && t('match.log.vaca'));
  const icon = ICON_BY_KIND[action.kind];
  const mainColor = team && !undone ? 'onSurface' : 'onSurfaceVariant';
  const strike = undone && styles.undone;

  return (
    <View
      accessible
      role="group"
      aria-label={[time, teamName, description, stones, score, outcome].filter(Boolean).join(', ')}
      style={[styles.entry, { borderColor: colors.outlineVariant }]}
    >
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.time}>
        {time}
      </AppText>
      {team && <TeamSuitIcon team={team} />}
      {icon && <AppIcon name={icon} size={18} color="onSurfaceVariant" />}
      <View style={styles.texts}>
        {teamName ? (
          <AppText variant="labelMedium" color={mainColor} style={strike}>
            {teamName}
          </AppText>
        ) : null}
        {description ? (
          <AppText variant="bodySmall" color="onSurfaceVariant" style={strike}>
            {description}
          </AppText>
        ) : null}
      </View>
      {winsGame && <IconBadge isGold icon="crown" size={24} />}
      <AppText
        variant="labelLarge"
        color={team && !undone ? `team${team}` : mainColor}
        style={strike}
      >
        {stones}
      </AppText>
      <AppText variant="titleSmall" color={mainColor} align="right" style={[styles.score, strike]}>
        {score}
      </AppText>
    </View>
  );
}

interface ActionLogRowProps {
  row: LogRow;
  match: Match;
}

export const ActionLogRow = memo(function ActionLogRow({
  row,
  match,
}: ActionLogRowProps): ReactElement {
  const { t } = useTranslation();
  if (row.type === 'action') return <ActionEntry action={row.action} match={match} />;
  return (
    <AppText variant="labelMedium" color="primary" role="heading" style={styles.heading}>
      {t('match.game', { game: row.game })}
    </AppText>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  time: { minWidth: 40, ...tabularFigures },
  texts: { flex: 1 },
  score: { minWidth: 52, ...tabularFigures },
  undone: { textDecorationLine: 'line-through' },
});
