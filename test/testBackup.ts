// A phone for backup tests, and backup files made from the version 1 fixture.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ImportSummary } from '@/domain/backup';
import {
  createBackupRepository,
  type BackupRepository,
} from '@/services/storage/backup/backupRepository';

import { createFakeBackupFiles, type FakeBackupFiles } from './fakeBackupFiles';
import { createTestConnection } from './sqlJsConnection';
import { createTestStorage, type TestStorage } from './testStorage';

export interface TestPhone extends TestStorage {
  files: FakeBackupFiles;
  backup: BackupRepository;
  exportBytes(): Promise<Uint8Array>;
  previewImport(bytes: Uint8Array): Promise<ImportSummary>;
  /** Also asserts that the import adds what its preview said. */
  importBytes(bytes: Uint8Array): Promise<ImportSummary>;
}

/**
 * A database as version 1 wrote it, with every kind of record: 5 matches, 7 players (Paco is
 * archived), and a league of 6 members with 3 fixtures and 3 byes. Never regenerate it.
 */
export function readVersion1File(): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', 'version1.db')));
}

/** The version 1 file after `sql`, which runs with no constraint enforced that can be turned off. */
export async function editVersion1File(sql: string): Promise<Uint8Array> {
  const { sqlite } = await createTestConnection(readVersion1File());
  sqlite.exec(`PRAGMA ignore_check_constraints = ON; ${sql}`);
  return sqlite.export();
}

export async function createTestPhone(fileBytes?: Uint8Array): Promise<TestPhone> {
  const storage = await createTestStorage(fileBytes);
  const files = createFakeBackupFiles();
  const backup = createBackupRepository(storage.context.database, files);
  const previewImport = (bytes: Uint8Array): Promise<ImportSummary> =>
    backup.stageImport(files.setPickedFile(bytes), () => undefined);
  return {
    ...storage,
    files,
    backup,
    previewImport,
    async exportBytes() {
      await backup.writeExport();
      await files.shareExport('export.db');
      return files.sharedFiles.pop()?.bytes ?? new Uint8Array();
    },
    async importBytes(bytes) {
      const preview = await previewImport(bytes);
      const summary = await backup.commitImport(() => undefined);
      expect(summary).toEqual(preview);
      return summary;
    },
  };
}
