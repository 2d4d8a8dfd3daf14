// Creates a league, or edits its name and members.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { QueryView } from '@/components/common/QueryView';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { loadRoster } from '@/hooks/useRoster';
import type { ScreenProps } from '@/navigation/routes';

import { LeagueForm } from './form/LeagueForm';

export function LeagueFormScreen({ navigation, route }: ScreenProps<'LeagueForm'>): ReactElement {
  const leagueId = route.params?.leagueId;
  const { t } = useTranslation();
  const query = useRepositoryQuery(['leagueForm', leagueId], async (repositories) => ({
    roster: await loadRoster(repositories),
    fixtures: leagueId ? await repositories.fixtures.listFixtures(leagueId) : [],
  }));

  return (
    <DetailScaffold title={leagueId ? t('leagues.form.editTitle') : t('leagues.newLeague')}>
      <QueryView query={query}>
        {({ roster, fixtures }) => (
          <LeagueForm
            leagueId={leagueId}
            initialRoster={roster}
            fixtures={fixtures}
            // Without League Detail in the stack, as for a new league, `popTo` replaces the form.
            onSaved={(savedId) => navigation.popTo('LeagueDetail', { leagueId: savedId })}
          />
        )}
      </QueryView>
    </DetailScaffold>
  );
}
