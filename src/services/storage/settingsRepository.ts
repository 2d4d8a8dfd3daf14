// The single settings row.
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import type { SqlConnection } from './database';
import type { StorageContext } from './storageContext';

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  /** Returns the settings as saved. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

/** A setting that `json` lacks takes its default, so adding one needs no migration. */
export function parseSettings(json: string): Settings {
  return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...JSON.parse(json) });
}

async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const [row] = await connection.getAllAsync<{ json: string }>('SELECT json FROM settings', []);
  return row ? parseSettings(row.json) : DEFAULT_SETTINGS;
}

export function createSettingsRepository({ database }: StorageContext): SettingsRepository {
  return {
    getSettings: () => database.read(selectSettings),
    updateSettings: (changes) =>
      database.write(async (connection) => {
        const settings = settingsSchema.parse({
          ...(await selectSettings(connection)),
          ...changes,
        });
        await connection.runAsync('INSERT OR REPLACE INTO settings (id, json) VALUES (1, ?)', [
          JSON.stringify(settings),
        ]);
        return settings;
      }),
  };
}
