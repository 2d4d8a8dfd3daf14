// Pairs a league's members and generates its round robin.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { QueryView } from '@/components/common/QueryView';
import { listMembers } from '@/domain/league';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { loadRoster } from '@/hooks/useRoster';
import type { ScreenProps } from '@/navigation/routes';

import { FixtureSetupForm } from './fixtures/FixtureSetupForm';

export function FixtureSetupScreen({
  navigation,
  route,
}: ScreenProps<'FixtureSetup'>): ReactElement {
  const { leagueId } = route.params;
  const { t } = useTranslation();
  const query = useRepositoryQuery(['fixtureSetup', leagueId], async (repositories) => ({
    members: listMembers(await loadRoster(repositories), leagueId),
    fixtures: await repositories.fixtures.listFixtures(leagueId),
  }));

  return (
    <DetailScaffold title={t('leagues.pairing.title')}>
      <QueryView query={query}>
        {({ members, fixtures }) => (
          <FixtureSetupForm
            leagueId={leagueId}
            members={members}
            currentFixtures={fixtures}
            onSaved={() => navigation.popTo('LeagueDetail', { leagueId })}
          />
        )}
      </QueryView>
    </DetailScaffold>
  );
}
