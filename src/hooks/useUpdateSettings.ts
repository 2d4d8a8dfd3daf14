// Saves changes to the settings and applies them.
import { useCallback } from 'react';

import type { Settings } from '@/domain/settings';
import { publishSettings } from '@/stores/settingsStore';

import { useServices, useSession } from './appContexts';
import { reportSaveFailure } from './useSave';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { cache } = useServices();
  const { repositories } = useSession();
  return useCallback(
    (changes) => {
      repositories.settings
        .updateSettings(changes)
        .then((settings) => publishSettings(settings, cache), reportSaveFailure);
    },
    [repositories, cache],
  );
}
