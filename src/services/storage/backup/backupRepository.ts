// Exports the database to a file, and checks, previews and merges a file.
import {
  BackupFileError,
  type ImportProgress,
  type ImportSummary,
  type RecordCounts,
} from '@/domain/backup';
import type { BackupFileService, PickedFile } from '@/services/device/backupFiles';

import type { Database, SqlConnection } from '../database';
import { HEADER_SIZE, validateFileHeader, validateFileSize } from './fileHeader';
import { mergeLogs, mergeRecords } from './mergeRecords';
import { stageFile } from './stageFile';
import { countRows } from './tableCopy';
import { validateRecords } from './validateRecords';

type ProgressListener = (progress: ImportProgress) => void;

/** The methods share the temporary files, so their calls must not overlap. */
export interface BackupRepository {
  countRecords(): Promise<RecordCounts>;
  /** Writes the `exported` file. */
  writeExport(): Promise<void>;
  /**
   * Validates the whole of `file`, keeps it as the `staged` file and returns what merging it adds.
   * Rejects with a `BackupFileError` if the file is at fault. Throw from `onProgress` to stop.
   */
  stageImport(file: PickedFile, onProgress: ProgressListener): Promise<ImportSummary>;
  /** Merges the `staged` file in one transaction. */
  commitImport(onProgress: ProgressListener): Promise<ImportSummary>;
}

/** expo-sqlite exposes no result codes. These are SQLite's messages for a failure of the phone. */
const DEVICE_ERROR_PATTERN =
  /disk is full|disk I\/O error|out of memory|unable to open database file/;

function classifyStagingError(error: unknown): unknown {
  if (error instanceof BackupFileError || DEVICE_ERROR_PATTERN.test(String(error))) return error;
  return new BackupFileError('damaged', String(error));
}

export function createBackupRepository(
  database: Database,
  files: BackupFileService,
): BackupRepository {
  /** The user's file is opened on a connection of its own, never on the app's. */
  async function stagePickedFile(file: PickedFile, onProgress: ProgressListener): Promise<void> {
    validateFileSize(file.sizeBytes ?? 0);
    await files.deleteFile('picked');
    await files.deleteFile('staged');
    const schemaVersion = validateFileHeader(await file.copyToTemporaryFile(HEADER_SIZE));
    const connection = await files.openConnection('staged');
    try {
      await stageFile(connection, files.getPath('picked'), schemaVersion);
      await validateRecords(connection, onProgress);
    } catch (error) {
      throw classifyStagingError(error);
    } finally {
      await connection.closeAsync();
    }
  }

  /** Attached after BEGIN IMMEDIATE, the staged file takes no part in the commit. */
  async function mergeStagedRecords(connection: SqlConnection): Promise<ImportSummary> {
    await connection.runAsync('ATTACH ? AS backup', [files.getPath('staged')]);
    return mergeRecords(connection);
  }

  /** Never rejects: DETACH fails if ATTACH did, and must not turn a commit into a failure. */
  function detachStagedFile(): Promise<void> {
    return database
      .read((connection) => connection.execAsync('DETACH backup'))
      .catch(() => undefined);
  }

  /** The summary is the outcome of the merge itself, rolled back. */
  async function previewMerge(connection: SqlConnection): Promise<ImportSummary> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      return await mergeStagedRecords(connection);
    } finally {
      await connection.execAsync('ROLLBACK');
    }
  }

  return {
    countRecords: () =>
      database.read(async (connection) => ({
        matchCount: await countRows(connection, 'matches'),
        playerCount: await countRows(connection, 'players'),
        leagueCount: await countRows(connection, 'leagues'),
      })),

    async writeExport() {
      await files.deleteFile('exported');
      // Unlike a copy of the file, VACUUM INTO leaves out the free pages, which hold deleted data.
      await database.read((connection) =>
        connection.runAsync('VACUUM INTO ?', [files.getPath('exported')]),
      );
    },

    async stageImport(file, onProgress) {
      await stagePickedFile(file, onProgress);
      await files.deleteFile('picked');
      return database.read(previewMerge).finally(detachStagedFile);
    },

    commitImport: (onProgress) =>
      database
        .write(async (connection) => {
          const summary = await mergeStagedRecords(connection);
          await mergeLogs(connection, onProgress);
          return summary;
        })
        .finally(detachStagedFile),
  };
}
