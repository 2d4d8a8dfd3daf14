// The search field and the players that match it.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, PlayerAvatar } from '@/components/common/Badges';
import { EmptyListView } from '@/components/common/EmptyListView';
import { CardSeparator, ListBody } from '@/components/common/ListBody';
import { NavigationCard } from '@/components/common/NavigationCard';
import { SearchField } from '@/components/common/SearchField';
import { SectionHeading } from '@/components/common/SectionHeading';
import type { Roster } from '@/domain/matchSetup';
import type { Player } from '@/domain/player';
import { filterByName } from '@/domain/text';
import { spacing } from '@/theme';

interface PlayerListProps {
  roster: Roster;
  onAddPlayer: (initialName: string) => void;
}

export function PlayerList({ roster, onAddPlayer }: PlayerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const matchingPlayers = filterByName(roster.players, searchText);
  const archivedPlayers = matchingPlayers.filter(({ archived }) => archived);
  const activePlayers = matchingPlayers.filter(({ archived }) => !archived);

  function renderPlayer(player: Player): ReactElement {
    const leagueNames = roster.leagues
      .filter(({ playerIds }) => playerIds.includes(player.id))
      .map(({ name }) => name);
    return (
      <View style={styles.row}>
        {player === archivedPlayers[0] && <SectionHeading>{t('players.archived')}</SectionHeading>}
        <NavigationCard
          leading={
            player.archived ? (
              <IconBadge icon="archive-outline" />
            ) : (
              <PlayerAvatar name={player.name} />
            )
          }
          title={player.name}
          subtitle={leagueNames.join(' · ')}
          onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('players.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {matchingPlayers.length === 0 ? (
        <EmptyListView
          illustration={<IconBadge icon="account-search-outline" size={72} />}
          message={t('players.noResults')}
          action={{
            label: t('players.addAsNew'),
            icon: 'plus',
            onPress: () => onAddPlayer(searchText),
          }}
        />
      ) : (
        <ListBody
          data={[...activePlayers, ...archivedPlayers]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderPlayer(item)}
          ItemSeparatorComponent={CardSeparator}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { gap: spacing.sm },
});
