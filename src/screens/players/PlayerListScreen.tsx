// The Players tab: a searchable list of players, with the archived ones last.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListView } from '@/components/common/EmptyListView';
import { HeaderAddButton } from '@/components/common/HeaderAddButton';
import { QueryView } from '@/components/common/QueryView';
import { TabScaffold } from '@/components/common/TabScaffold';
import { useRoster } from '@/hooks/useRoster';

import { PlayerList } from './PlayerList';
import { PlayerNameDialog } from './PlayerNameDialog';

export function PlayerListScreen(): ReactElement {
  const { t } = useTranslation();
  const rosterQuery = useRoster();
  // The name that the Add dialog starts with, or null while it is closed.
  const [initialName, setInitialName] = useState<string | null>(null);
  const openAddDialog = (): void => setInitialName('');

  return (
    <TabScaffold
      title={t('players.title')}
      actions={
        Boolean(rosterQuery.data?.players.length) && (
          <HeaderAddButton
            label={t('players.add')}
            accessibilityLabel={t('players.addPlayer')}
            onPress={openAddDialog}
          />
        )
      }
    >
      <QueryView query={rosterQuery}>
        {(roster) => (
          <>
            {roster.players.length === 0 ? (
              <EmptyListView
                message={t('players.empty')}
                action={{ label: t('players.addPlayer'), icon: 'plus', onPress: openAddDialog }}
              />
            ) : (
              <PlayerList roster={roster} onAddPlayer={setInitialName} />
            )}
            {initialName !== null && (
              <PlayerNameDialog
                players={roster.players}
                initialName={initialName}
                onDismiss={() => setInitialName(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </TabScaffold>
  );
}
