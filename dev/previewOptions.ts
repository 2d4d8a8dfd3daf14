// Opt-in sample data, theme and faults for the dev entry point.
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import type { SqlConnection } from '@/services/storage/database';
import { migrateDatabase } from '@/services/storage/migrate';
import { SCHEMA_VERSION } from '@/services/storage/schema';

import { insertSeason } from './sampleData/insertSeason';
import { SAMPLE_SEASONS, type SampleName } from './sampleData/sampleSeasons';

/** In a browser these are query parameters: `?sample=club&theme=oled`. */
export interface PreviewOptions {
  /** Loaded only into a database that has no players or matches. */
  sample?: SampleName;
  /** Saved only if no setting has been saved yet. */
  theme?: Settings['theme'];
  locationPermission?: 'denied';
  startupFault?: 'unreadable' | 'newer';
}

declare global {
  /** Set from the browser console or a Playwright flow to fail or stall database calls. */
  var databaseFault: 'read' | 'write' | 'stall' | undefined;
}

function createFaultyConnection(connection: SqlConnection, isNewer: boolean): SqlConnection {
  return {
    closeAsync: () => connection.closeAsync(),
    execAsync: (sql) => connection.execAsync(sql),
    async runAsync(sql, params) {
      if (globalThis.databaseFault === 'write') throw new Error('databaseFault is "write"');
      return connection.runAsync(sql, params);
    },
    async getAllAsync(sql, params) {
      if (globalThis.databaseFault === 'read') throw new Error('databaseFault is "read"');
      while (globalThis.databaseFault === 'stall') await new Promise((r) => setTimeout(r, 50));
      const reportsNewerVersion = isNewer && sql === 'PRAGMA user_version';
      const query = reportsNewerVersion ? `SELECT ${SCHEMA_VERSION + 1} AS user_version` : sql;
      return connection.getAllAsync(query, params);
    },
  };
}

async function seedDatabase(
  connection: SqlConnection,
  { sample, theme }: PreviewOptions,
): Promise<void> {
  await migrateDatabase(connection);
  const rows = await connection.getAllAsync(
    'SELECT id FROM players UNION ALL SELECT id FROM matches LIMIT 1',
    [],
  );
  if (sample && rows.length === 0) {
    await insertSeason(connection, SAMPLE_SEASONS[sample], new Date());
  }
  if (theme) {
    await connection.runAsync('INSERT OR IGNORE INTO settings VALUES (1, ?)', [
      JSON.stringify({ theme }),
    ]);
  }
}

export function applyPreviewOptions(services: Services, options: PreviewOptions): Services {
  return {
    ...services,
    location: options.locationPermission
      ? { ...services.location, getPermissionStatus: async () => 'denied' }
      : services.location,
    async openConnection() {
      if (options.startupFault === 'unreadable') throw new Error('startupFault is "unreadable"');
      const connection = await services.openConnection();
      if (options.sample || options.theme) await seedDatabase(connection, options);
      return createFaultyConnection(connection, options.startupFault === 'newer');
    },
  };
}
