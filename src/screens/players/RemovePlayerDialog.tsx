// Says whether a player will be deleted or archived, and what happens to their open fixtures.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { countOpenFixtures } from '@/domain/fixture';
import type { Player } from '@/domain/player';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { useSubmit } from '@/hooks/useSubmit';
import type { Repositories } from '@/services/storage/repositories';

interface Removal {
  kind: 'archive' | 'delete';
  openFixtureCount: number;
}

async function loadRemoval(
  { fixtures, leagues, players }: Repositories,
  playerId: string,
): Promise<Removal> {
  let openFixtureCount = 0;
  for (const { id, playerIds } of await leagues.listLeagues()) {
    if (!playerIds.includes(playerId)) continue;
    openFixtureCount += countOpenFixtures(await fixtures.listFixtures(id), [playerId]);
  }
  return { kind: (await players.hasMatches(playerId)) ? 'archive' : 'delete', openFixtureCount };
}

interface RemovePlayerDialogProps {
  player: Player;
  onRemoved: () => void;
  onDismiss: () => void;
}

export function RemovePlayerDialog({
  player,
  onRemoved,
  onDismiss,
}: RemovePlayerDialogProps): ReactNode {
  const { t } = useTranslation();
  const submit = useSubmit();
  const query = useRepositoryQuery(['playerRemoval', player.id], (repositories) =>
    loadRemoval(repositories, player.id),
  );

  async function removePlayer(): Promise<void> {
    if (await submit(({ players }) => players.removePlayer(player.id))) onRemoved();
  }

  if (query.isError) {
    return (
      <ConfirmDialog
        title={t('common.loadFailed')}
        message={t('common.loadFailedHint')}
        confirmLabel={t('common.retry')}
        onConfirm={() => query.refetch()}
        onDismiss={onDismiss}
      />
    );
  }
  if (!query.data) return null;

  const { kind, openFixtureCount: count } = query.data;
  const fixtureNote = count > 0 ? ` ${t(`players.removal.${kind}Fixtures`, { count })}` : '';
  return (
    <ConfirmDialog
      isDestructive={kind === 'delete'}
      title={t(`players.removal.${kind}Title`, { name: player.name })}
      message={t(`players.removal.${kind}Message`) + fixtureNote}
      confirmLabel={kind === 'delete' ? t('common.delete') : t('players.removal.archive')}
      onConfirm={removePlayer}
      onDismiss={onDismiss}
    />
  );
}
