// Opens the database and builds everything that depends on it.
import { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';
import { createSpeechQueue, type SpeechQueue } from '@/services/speechQueue';
import {
  createBackupRepository,
  type BackupRepository,
} from '@/services/storage/backup/backupRepository';
import { createDatabase } from '@/services/storage/database';
import { migrateDatabase } from '@/services/storage/migrate';
import { createRepositories, type Repositories } from '@/services/storage/repositories';
import type { StorageContext } from '@/services/storage/storageContext';

import { createBackupStore, type Backup } from './backupStore';
import { createLiveMatchStore, type LiveMatch } from './liveMatchStore';
import { publishSettings } from './settingsStore';
import { showToast } from './toastStore';

export interface Session {
  repositories: Repositories;
  queryClient: QueryClient;
  liveMatchStore: StoreApi<LiveMatch>;
  speechQueue: SpeechQueue;
  backupRepository: BackupRepository;
  backupStore: StoreApi<Backup>;
}

function createQueryClient(): QueryClient {
  // Results go stale only when a write commits, and are dropped with the screen that asked.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Rejects, leaving the file as it was, if the database is unreadable or from a newer version. */
export async function openSession(services: Services): Promise<Session> {
  const connection = await services.openConnection();
  try {
    await migrateDatabase(connection);
    const queryClient = createQueryClient();
    const storageContext: StorageContext = {
      database: createDatabase(connection, () => void queryClient.invalidateQueries()),
      generateId: services.generateId,
      getTimestamp: () => services.clock.getDate().toISOString(),
    };
    const repositories = createRepositories(storageContext);
    const liveMatchStore = createLiveMatchStore(repositories.matches, services.clock);
    const loadStores = async (): Promise<void> => {
      await Promise.all([
        repositories.settings
          .getSettings()
          .then((settings) => publishSettings(settings, services.cache)),
        liveMatchStore.getState().reload(),
      ]);
    };
    await loadStores();
    const backupRepository = createBackupRepository(storageContext.database, services.backupFiles);
    return {
      repositories,
      queryClient,
      liveMatchStore,
      speechQueue: createSpeechQueue(services.speech),
      backupRepository,
      backupStore: createBackupStore(backupRepository, services, () =>
        loadStores().catch(() => showToast(t('common.loadFailed'), 'error')),
      ),
    };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
