// The Leagues tab: each league with its number of players and matches.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/common/Badges';
import { EmptyListView } from '@/components/common/EmptyListView';
import { HeaderAddButton } from '@/components/common/HeaderAddButton';
import { CardSeparator, ListBody } from '@/components/common/ListBody';
import { NavigationCard } from '@/components/common/NavigationCard';
import { QueryView } from '@/components/common/QueryView';
import { TabScaffold } from '@/components/common/TabScaffold';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { formatLeagueSize } from './leagueText';

export function LeaguesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRepositoryQuery(['leagues'], ({ leagues }) => leagues.listLeagueSummaries());
  const openLeagueForm = (): void => navigation.navigate('LeagueForm');

  return (
    <TabScaffold
      title={t('leagues.title')}
      actions={
        Boolean(query.data?.length) && (
          <HeaderAddButton label={t('leagues.newLeague')} onPress={openLeagueForm} />
        )
      }
    >
      <QueryView query={query}>
        {(leagues) =>
          leagues.length === 0 ? (
            <EmptyListView
              message={t('leagues.empty')}
              detail={t('leagues.emptyDetail')}
              action={{ label: t('leagues.newLeague'), icon: 'plus', onPress: openLeagueForm }}
            />
          ) : (
            <ListBody
              data={leagues}
              keyExtractor={({ id }) => id}
              ItemSeparatorComponent={CardSeparator}
              renderItem={({ item: league }) => (
                <NavigationCard
                  leading={<IconBadge isGold icon="trophy-outline" size={48} />}
                  title={league.name}
                  subtitle={formatLeagueSize(t, league)}
                  onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.id })}
                />
              )}
            />
          )
        }
      </QueryView>
    </TabScaffold>
  );
}
