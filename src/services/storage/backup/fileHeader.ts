// Checks a file's size and SQLite header (https://sqlite.org/fileformat2.html) before opening it.
import { BackupFileError, MAX_BACKUP_BYTES } from '@/domain/backup';
import type { FileHead } from '@/services/device/backupFiles';

import { APPLICATION_ID, SCHEMA_VERSION } from '../schema';

export const HEADER_SIZE = 100;

const SIGNATURE = 'SQLite format 3\0';
const OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

export function validateFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  const message = `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`;
  throw new BackupFileError('tooLarge', message);
}

/** Returns the file's schema version. */
export function validateFileHeader({ sizeBytes, firstBytes }: FileHead): number {
  validateFileSize(sizeBytes);
  if (sizeBytes === 0) throw new BackupFileError('empty', 'sizeBytes is 0');
  if (!SIGNATURE.startsWith(String.fromCharCode(...firstBytes.subarray(0, SIGNATURE.length)))) {
    throw new BackupFileError('notBackup', 'firstBytes lacks the SQLite signature');
  }
  if (sizeBytes < HEADER_SIZE) {
    throw new BackupFileError('truncated', `sizeBytes ${sizeBytes} is less than the header`);
  }

  const header = new DataView(firstBytes.buffer, firstBytes.byteOffset, HEADER_SIZE);
  const applicationId = header.getUint32(OFFSETS.applicationId);
  const version = header.getInt32(OFFSETS.userVersion);
  if (applicationId !== APPLICATION_ID || version < 1) {
    const message = `received application_id ${applicationId} and user_version ${version}`;
    throw new BackupFileError('notBackup', message);
  }
  if (version > SCHEMA_VERSION) {
    const message = `user_version must be at most ${SCHEMA_VERSION}, received ${version}`;
    throw new BackupFileError('newer', message);
  }
  const expectedSize = header.getUint16(OFFSETS.pageSize) * header.getUint32(OFFSETS.pageCount);
  if (sizeBytes < expectedSize) {
    const message = `sizeBytes must be ${expectedSize}, received ${sizeBytes}`;
    throw new BackupFileError('truncated', message);
  }
  return version;
}
