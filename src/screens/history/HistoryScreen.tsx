// The History tab: every match that is over, filtered by league.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListView } from '@/components/common/EmptyListView';
import { QueryView } from '@/components/common/QueryView';
import { TabScaffold } from '@/components/common/TabScaffold';
import { MatchList } from '@/components/match/MatchList';
import type { Match } from '@/domain/match';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChipGroup } from './ChipGroup';
import { DeleteMatchDialog } from './DeleteMatchDialog';
import { SwipeableMatchCard } from './SwipeableMatchCard';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaguesQuery = useRepositoryQuery(['leagueFilter'], ({ leagues }) => leagues.listLeagues());
  const [chosenLeagueId, setChosenLeagueId] = useState<string>();
  const [matchToDelete, setMatchToDelete] = useState<Match | null>(null);
  // Once the chosen league is deleted, the filter falls back to all matches.
  const leagueId = leaguesQuery.data?.find(({ id }) => id === chosenLeagueId)?.id;

  const emptyView = leagueId ? (
    <EmptyListView
      message={t('history.emptyLeague')}
      action={{ label: t('history.showAll'), onPress: () => setChosenLeagueId(undefined) }}
    />
  ) : (
    <EmptyListView
      message={t('history.empty')}
      action={{
        label: t('history.goToPlay'),
        icon: 'cards-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Play' }),
      }}
    />
  );

  return (
    <TabScaffold title={t('history.title')}>
      <QueryView query={leaguesQuery}>
        {(leagues) => (
          <>
            {leagues.length > 0 && (
              <ChipGroup
                label={t('history.leagueFilter')}
                options={[
                  { value: undefined, label: t('history.allLeagues') },
                  ...leagues.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={leagueId}
                onChange={setChosenLeagueId}
              />
            )}
            <MatchList
              filter={{ leagueId }}
              emptyView={emptyView}
              renderMatch={(match) => (
                <SwipeableMatchCard match={match} onDelete={setMatchToDelete} />
              )}
            />
          </>
        )}
      </QueryView>
      {matchToDelete && (
        <DeleteMatchDialog
          match={matchToDelete}
          onDeleted={() => setMatchToDelete(null)}
          onDismiss={() => setMatchToDelete(null)}
        />
      )}
    </TabScaffold>
  );
}
