// Match Setup: loads the default rules, and the players and leagues that the form chooses from.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { QueryView } from '@/components/common/QueryView';
import { loadDefaultRules } from '@/hooks/loadDefaultRules';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { loadRoster } from '@/hooks/useRoster';
import type { ScreenProps } from '@/navigation/routes';

import { MatchSetupForm } from './setup/MatchSetupForm';

export function MatchSetupScreen({ route, navigation }: ScreenProps<'MatchSetup'>): ReactElement {
  const { t } = useTranslation();
  const givenSetup = route.params?.initialSetup;
  const leagueId = givenSetup?.leagueId ?? null;
  const query = useRepositoryQuery(['matchSetup', leagueId], async (repositories) => ({
    roster: await loadRoster(repositories),
    defaultRules: await loadDefaultRules(repositories, leagueId),
  }));

  return (
    <DetailScaffold title={t('play.newMatch')}>
      <QueryView query={query}>
        {({ roster, defaultRules }) => (
          <MatchSetupForm
            initialSetup={{
              teamAName: t('match.team.A'),
              teamBName: t('match.team.B'),
              teamAPlayers: [],
              teamBPlayers: [],
              leagueId,
              fixtureId: null,
              rematchOf: null,
              ...defaultRules,
              ...givenSetup,
            }}
            roster={roster}
            onOpenMatch={() => navigation.replace('LiveMatch')}
          />
        )}
      </QueryView>
    </DetailScaffold>
  );
}
