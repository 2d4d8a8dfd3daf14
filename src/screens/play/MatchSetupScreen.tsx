// Match Setup: loads the players and leagues that the form chooses from.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { QueryView } from '@/components/common/QueryView';
import type { MatchSetup } from '@/domain/matchSetup';
import { useRoster } from '@/hooks/useRoster';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/stores/settingsStore';

import { MatchSetupForm } from './setup/MatchSetupForm';

export function MatchSetupScreen({ route, navigation }: ScreenProps<'MatchSetup'>): ReactElement {
  const { t } = useTranslation();
  const rosterQuery = useRoster();
  const { defaultPoints, defaultVacas } = useSettings();
  const initialSetup: MatchSetup = {
    teamAName: t('match.team.A'),
    teamBName: t('match.team.B'),
    teamAPlayers: [],
    teamBPlayers: [],
    pointsPerGame: defaultPoints,
    vacasToWin: defaultVacas,
    leagueId: null,
    fixtureId: null,
    rematchOf: null,
    ...route.params?.initialSetup,
  };

  return (
    <DetailScaffold title={t('play.newMatch')}>
      <QueryView query={rosterQuery}>
        {(roster) => (
          <MatchSetupForm
            initialSetup={initialSetup}
            roster={roster}
            onOpenMatch={() => navigation.replace('LiveMatch')}
          />
        )}
      </QueryView>
    </DetailScaffold>
  );
}
