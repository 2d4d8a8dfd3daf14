// What every repository is built from.
import type { Database } from './database';

export interface StorageContext {
  database: Database;
  generateId: () => string;
  /** The current time as an ISO 8601 string in UTC. */
  getTimestamp: () => string;
}
