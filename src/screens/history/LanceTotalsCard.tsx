// The stones that each team won at each lance, as bars that grow outwards from the lance's name.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { Action } from '@/domain/action';
import type { Match, Team } from '@/domain/match';
import { listLanceTotals } from '@/domain/matchStatistics';
import { radius, spacing, tabularFigures, useAppTheme } from '@/theme';

/** Text widths at normal size. They are fixed, so that the bars of all rows share one scale. */
const LANCE_NAME_WIDTH = 52;
const STONE_COUNT_WIDTH = 30;
const MAX_FONT_SCALE = 1.6;

interface TeamBarProps {
  team: Team;
  stones: number;
  maxStones: number;
  fontScale: number;
}

function TeamBar({ team, stones, maxStones, fontScale }: TeamBarProps): ReactElement {
  const { colors } = useAppTheme();
  const isTeamA = team === 'A';
  return (
    <View style={[styles.half, { flexDirection: isTeamA ? 'row' : 'row-reverse' }]}>
      <AppText
        variant="titleSmall"
        align={isTeamA ? undefined : 'right'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[tabularFigures, { width: STONE_COUNT_WIDTH * fontScale }]}
      >
        {stones}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(stones / maxStones) * 100}%`,
              alignSelf: isTeamA ? 'flex-end' : 'flex-start',
              backgroundColor: colors[`team${team}`],
            },
          ]}
        />
      </View>
    </View>
  );
}

interface LanceTotalsCardProps {
  match: Match;
  actions: Action[];
}

export function LanceTotalsCard({ match, actions }: LanceTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const totals = listLanceTotals(actions);
  const maxStones = Math.max(...totals.flatMap(({ A, B }) => [A, B]));
  if (maxStones === 0) return null;

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.row}>
        <TeamSuitIcon team="A" />
        <AppText variant="labelMedium" role="heading" align="center" style={styles.title}>
          {t('history.chart.lances')}
        </AppText>
        <TeamSuitIcon team="B" />
      </View>
      {totals.map(({ lance, A, B }) => {
        const lanceName = t(`match.lance.${lance}`);
        return (
          <View
            key={lance}
            accessible
            role="group"
            aria-label={`${lanceName}: ${match.teamAName} ${A}, ${match.teamBName} ${B}`}
            style={styles.row}
          >
            <TeamBar team="A" stones={A} maxStones={maxStones} fontScale={fontScale} />
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ width: LANCE_NAME_WIDTH * fontScale }}
            >
              {lanceName}
            </AppText>
            <TeamBar team="B" stones={B} maxStones={maxStones} fontScale={fontScale} />
          </View>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  half: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { flex: 1, borderRadius: radius.pill },
  bar: { height: 10, borderRadius: radius.pill },
});
