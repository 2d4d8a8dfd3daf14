// A player's statistics and matches, overall or in one league.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DetailScaffold, ScreenFooter } from '@/components/common/DetailScaffold';
import { EmptyListView } from '@/components/common/EmptyListView';
import { OverflowMenu, type MenuItem } from '@/components/common/OverflowMenu';
import { PillButton } from '@/components/common/PillButton';
import { QueryView } from '@/components/common/QueryView';
import { MatchList } from '@/components/match/MatchList';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { loadRoster } from '@/hooks/useRoster';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { PlayerNameDialog } from './PlayerNameDialog';
import { ProfileSummary } from './ProfileSummary';
import { RemovePlayerDialog } from './RemovePlayerDialog';

export function PlayerProfileScreen({
  navigation,
  route,
}: ScreenProps<'PlayerProfile'>): ReactElement {
  const { playerId, leagueId } = route.params;
  const { t } = useTranslation();
  const save = useSave();
  const [openDialog, setOpenDialog] = useState<'rename' | 'remove' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const query = useRepositoryQuery(['profile', playerId, leagueId], async (repositories) => ({
    profile: await repositories.profiles.findProfile(playerId, leagueId),
    ...(await loadRoster(repositories)),
  }));
  const player = query.data?.profile?.player;
  const league = query.data?.leagues.find(({ id }) => id === leagueId);

  const menuItems: MenuItem[] = [
    { label: t('players.rename'), icon: 'pencil-outline', onPress: () => setOpenDialog('rename') },
  ];
  if (!player?.archived) {
    menuItems.push({
      label: t('players.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => setOpenDialog('remove'),
    });
  }

  const emptyView = league ? (
    <EmptyListView message={t('players.profile.emptyInLeague')} />
  ) : (
    <EmptyListView message={t('players.profile.empty')} detail={t('players.profile.emptyDetail')} />
  );

  return (
    <DetailScaffold
      title={player?.name ?? t('players.title')}
      actions={player && <OverflowMenu items={menuItems} />}
    >
      {league && (
        <View style={styles.subtitle}>
          <AppText color="onSurfaceVariant">{league.name}</AppText>
        </View>
      )}
      <QueryView query={query}>
        {({ profile }) =>
          profile && (
            <MatchList
              filter={{ playerId, leagueId }}
              header={<ProfileSummary profile={profile} />}
              emptyView={emptyView}
            />
          )
        }
      </QueryView>
      {player?.archived && (
        <ScreenFooter>
          <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
            {t('players.archivedNote')}
          </AppText>
          <PillButton
            icon="archive-arrow-up-outline"
            label={t('players.restore')}
            onPress={() => save(({ players }) => players.restorePlayer(playerId))}
          />
        </ScreenFooter>
      )}
      {query.data && player && openDialog === 'rename' && (
        <PlayerNameDialog
          players={query.data.players}
          playerId={playerId}
          initialName={player.name}
          onDismiss={closeDialog}
        />
      )}
      {player && openDialog === 'remove' && (
        <RemovePlayerDialog
          player={player}
          onDismiss={closeDialog}
          onRemoved={() => {
            closeDialog();
            navigation.goBack();
          }}
        />
      )}
    </DetailScaffold>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
