// A league's standings by player and by pair, and its fixtures.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { IconAction } from '@/components/common/IconAction';
import { QueryView } from '@/components/common/QueryView';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Fixture } from '@/domain/fixture';
import type { LeagueSummary } from '@/domain/league';
import type { Standing, StandingsKind } from '@/domain/standings';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { useShareText } from '@/hooks/useShareText';
import type { ScreenProps } from '@/navigation/routes';
import type { Repositories } from '@/services/storage/repositories';
import { spacing } from '@/theme';

import { FixtureList } from './fixtures/FixtureList';
import { LeagueFooter } from './LeagueFooter';
import { LeagueMenu } from './LeagueMenu';
import { formatLeagueSize, formatStandingsText } from './leagueText';
import { StandingsTable } from './standings/StandingsTable';

const LEAGUE_VIEWS = ['players', 'pairs', 'fixtures'] as const;

interface LeagueDetail extends Record<StandingsKind, Standing[]> {
  league: LeagueSummary;
  fixtures: Fixture[];
}

async function loadLeagueDetail(
  { fixtures, leagues, standings }: Repositories,
  leagueId: string,
): Promise<LeagueDetail | null> {
  const league = await leagues.findLeagueSummary(leagueId);
  return (
    league && {
      league,
      players: await standings.listStandings(leagueId, 'players'),
      pairs: await standings.listStandings(leagueId, 'pairs'),
      fixtures: await fixtures.listFixtures(leagueId),
    }
  );
}

export function LeagueDetailScreen({ route }: ScreenProps<'LeagueDetail'>): ReactElement {
  const { leagueId } = route.params;
  const { t } = useTranslation();
  const shareText = useShareText();
  const [view, setView] = useState<(typeof LEAGUE_VIEWS)[number]>('players');
  const query = useRepositoryQuery(['league', leagueId], (repositories) =>
    loadLeagueDetail(repositories, leagueId),
  );

  function renderActions(detail: LeagueDetail): ReactElement {
    return (
      <>
        {view !== 'fixtures' && detail[view].length > 0 && (
          <IconAction
            icon="share-variant-outline"
            label={t('leagues.standings.share')}
            onPress={() => shareText(formatStandingsText(t, detail.league, detail[view], view))}
          />
        )}
        <LeagueMenu league={detail.league} hasFixtures={detail.fixtures.length > 0} />
      </>
    );
  }

  function renderBody(detail: LeagueDetail): ReactElement {
    const { league } = detail;
    return (
      <>
        <View style={styles.header}>
          <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            {formatLeagueSize(t, league)}
          </AppText>
          <SegmentedControl
            label={t('leagues.view')}
            options={LEAGUE_VIEWS.map((value) => ({ value, label: t(`leagues.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
        {view === 'fixtures' ? (
          <FixtureList league={league} fixtures={detail.fixtures} />
        ) : (
          <>
            <StandingsTable key={view} leagueId={leagueId} kind={view} standings={detail[view]} />
            <LeagueFooter league={league} />
          </>
        )}
      </>
    );
  }

  return (
    <DetailScaffold
      title={query.data?.league.name ?? t('leagues.title')}
      actions={query.data && renderActions(query.data)}
    >
      <QueryView query={query}>{(detail) => detail && renderBody(detail)}</QueryView>
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
