// Runs a write and tells the user if it fails.
import { t } from 'i18next';
import { useCallback } from 'react';

import type { Repositories } from '@/services/storage/repositories';
import { showToast } from '@/stores/toastStore';

import { useSession } from './appContexts';

export function reportSaveFailure(): null {
  showToast(t('common.saveFailed'), 'error');
  return null;
}

/** Resolves to whether the write was committed. It never rejects. */
export type Save = (write: (repositories: Repositories) => Promise<unknown>) => Promise<boolean>;

export function useSave(): Save {
  const { repositories, liveMatchStore } = useSession();
  return useCallback(
    async (write) => {
      try {
        await write(repositories);
      } catch {
        reportSaveFailure();
        return false;
      }
      // The write may have renamed a player, a team or the league of the match on the table.
      await liveMatchStore
        .getState()
        .reload()
        .catch(() => showToast(t('common.loadFailed'), 'error'));
      return true;
    },
    [repositories, liveMatchStore],
  );
}
