// Rows of a name between two keys, which pay it to team A or to team B.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TeamLabel } from '@/components/match/TeamLabel';
import { TEAMS, type Match, type Team } from '@/domain/match';
import { useWindowShape } from '@/hooks/useWindowShape';
import { spacing } from '@/theme';

import { BOARD_FONT_SCALE_LIMIT, KEY_GAP } from '../keyMetrics';
import { StoneKey } from '../StoneKey';

export interface PaymentRow {
  title: string;
  detail?: string;
  /** Ends the keys' labels: "Add 5 to Team A, <tag>". */
  tag: string;
  stones: number;
  disabled?: boolean;
  onPay: (team: Team) => void;
}

interface PaymentTableProps {
  match: Match;
  rows: PaymentRow[];
  payableTeams?: readonly Team[];
}

const MAX_ROWS_IN_LANDSCAPE = 3;

export function PaymentTable({
  match,
  rows,
  payableTeams = TEAMS,
}: PaymentTableProps): ReactElement {
  const { t } = useTranslation();
  const hasTwoColumns = useWindowShape() === 'landscape' && rows.length > MAX_ROWS_IN_LANDSCAPE;

  function renderKey(row: PaymentRow, team: Team): ReactElement {
    if (!payableTeams.includes(team)) return <View style={styles.key} />;
    const label = t('play.board.add', { stones: row.stones, team: match[`team${team}Name`] });
    return (
      <StoneKey
        team={team}
        stones={row.stones}
        label={`${label}, ${row.tag}`}
        hint={[row.title, row.detail].filter(Boolean).join(', ')}
        disabled={row.disabled}
        onPress={() => row.onPay(team)}
        style={[styles.key, rows.length === 1 && styles.onlyKey]}
      />
    );
  }

  return (
    <View style={styles.table}>
      <View style={styles.teams}>
        {TEAMS.map((team) => (
          <View key={team} style={[styles.team, team === 'B' && styles.reversed]}>
            <TeamLabel
              team={team}
              variant="titleSmall"
              numberOfLines={2}
              text={match[`team${team}Name`]}
              style={[styles.teamName, team === 'B' && styles.reversed]}
            />
            <AppText
              variant="displaySmall"
              color={`team${team}`}
              maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
            >
              {match[`stones${team}`]}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.rows}>
        {rows.map((row) => (
          <View key={row.title} style={[styles.row, hasTwoColumns && styles.halfRow]}>
            {renderKey(row, 'A')}
            <View style={styles.texts}>
              <AppText
                variant="titleSmall"
                align="center"
                maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
              >
                {row.title}
              </AppText>
              {row.detail ? (
                <AppText
                  variant="bodySmall"
                  color="onSurfaceVariant"
                  align="center"
                  maxFontSizeMultiplier={BOARD_FONT_SCALE_LIMIT}
                >
                  {row.detail}
                </AppText>
              ) : null}
            </View>
            {renderKey(row, 'B')}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  teams: { flexDirection: 'row', gap: spacing.lg },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  teamName: { flexShrink: 1 },
  reversed: { flexDirection: 'row-reverse' },
  rows: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: KEY_GAP,
  },
  row: { flexDirection: 'row', width: '100%' },
  halfRow: { width: '47%' },
  key: { width: '24%' },
  onlyKey: { width: '33%', minHeight: 84 },
  texts: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
