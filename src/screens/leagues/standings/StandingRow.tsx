// One row of the standings. The leaders have a crown in place of their rank.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { TouchTarget } from '@/components/common/TouchTarget';
import { isLeader, type Standing, type StandingsKind } from '@/domain/standings';
import { formatSigned } from '@/i18n/formatters';
import { spacing, tabularFigures, useAppTheme } from '@/theme';

import { formatEntrant } from '../leagueText';
import { RANK_SIZE, StandingsColumns } from './StandingsColumns';

interface StandingRowProps {
  standing: Standing;
  kind: StandingsKind;
  isStacked: boolean;
  onPress?: () => void;
}

export function StandingRow({
  standing,
  kind,
  isStacked,
  onPress,
}: StandingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { played, won, lost, winPct, hasFormerMember } = standing;
  const figures = { played, won, lost, winPct, vacaDiff: formatSigned(standing.vacaDiff) };
  const label = `${formatEntrant(t, standing, kind)}: ${t('leagues.standings.rowLabel', figures)}`;
  const style = [styles.row, { borderColor: colors.outlineVariant }];

  const rank = isLeader(standing) ? (
    <IconBadge isGold icon="crown" size={RANK_SIZE} />
  ) : (
    <AppText variant="bodySmall" color="onSurfaceVariant" style={tabularFigures}>
      {played === 0 ? '–' : standing.rank}
    </AppText>
  );
  const columns = (
    <StandingsColumns
      isStacked={isStacked}
      rank={rank}
      getCellText={(name) => String(figures[name])}
    >
      {standing.players.map(({ id, name }) => (
        <AppText
          key={id}
          variant="titleSmall"
          color={hasFormerMember ? 'onSurfaceVariant' : 'onSurface'}
        >
          {name}
        </AppText>
      ))}
      {hasFormerMember && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t(`leagues.standings.former.${kind}`)}
        </AppText>
      )}
    </StandingsColumns>
  );

  return onPress ? (
    <TouchTarget label={label} onPress={onPress} style={style}>
      {columns}
    </TouchTarget>
  ) : (
    <View accessible aria-label={label} style={style}>
      {columns}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 52, paddingVertical: spacing.sm, borderTopWidth: 1 },
});
