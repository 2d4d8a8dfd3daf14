// The current settings. SQLite is their source of truth; the cache only themes the first frame.
import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueCache } from '@/services/services';
import { parseSettings } from '@/services/storage/settingsRepository';

const SETTINGS_CACHE_KEY = 'settings';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

/** Never rejects: a missing or unreadable cache leaves the defaults until the database opens. */
export async function loadCachedSettings(cache: KeyValueCache): Promise<void> {
  const settings = await cache
    .getItem(SETTINGS_CACHE_KEY)
    .then((json) => parseSettings(json ?? '{}'))
    .catch(() => DEFAULT_SETTINGS);
  useSettings.setState(settings);
}

/** Publishes `settings` as read from or committed to the database. */
export function publishSettings(settings: Settings, cache: KeyValueCache): void {
  useSettings.setState(settings);
  cache.setItem(SETTINGS_CACHE_KEY, JSON.stringify(settings)).catch(() => undefined);
}
