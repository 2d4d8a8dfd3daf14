// What an import adds, its limits, and why a file may be refused.
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A match has about 150 actions. Checking a log takes time quadratic in its length. */
export const MAX_ACTIONS_PER_MATCH = 10_000;

export type BackupFileProblem =
  'empty' | 'tooLarge' | 'notBackup' | 'newer' | 'truncated' | 'damaged';

export class BackupFileError extends Error {
  constructor(
    readonly problem: BackupFileProblem,
    message: string,
  ) {
    super(message);
    this.name = 'BackupFileError';
  }
}

export interface RecordCounts {
  matchCount: number;
  playerCount: number;
  leagueCount: number;
}

/** The counts are of records added, unless their name says otherwise. */
export interface ImportSummary extends RecordCounts {
  membershipCount: number;
  fixtureCount: number;
  restoresSettings: boolean;
  /** Null if the file has no match in progress that is new to the phone. */
  matchInProgress: 'resumed' | 'leftOut' | null;
  existingMatchCount: number;
  /** Leagues that keep the phone's fixtures instead of the file's. */
  keptScheduleCount: number;
  /** Added matches whose fixture the phone lacks or has already played. */
  unlinkedMatchCount: number;
  numberedNames: string[];
}

export function hasAdditions(summary: ImportSummary): boolean {
  const { matchCount, playerCount, leagueCount, membershipCount, fixtureCount } = summary;
  const recordCount = matchCount + playerCount + leagueCount + membershipCount + fixtureCount;
  return recordCount > 0 || summary.restoresSettings;
}

/** How many of the file's matches have been checked or added. */
export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

/** "duples-2027-01-10.db", by the phone's calendar. */
export function createBackupFileName(date: Date): string {
  const localDay = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return `duples-${localDay.toISOString().slice(0, 10)}.db`;
}
