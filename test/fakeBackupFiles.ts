// A fake picker and share sheet, with the temporary files in sql.js's in-memory file system.
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { BackupFileService, PickedFile, TemporaryFile } from '@/services/device/backupFiles';

import { sqlJsPromise, wrapDatabase } from './sqlJsConnection';

export interface FakeBackupFiles extends BackupFileService {
  sharedFiles: { name: string; bytes: Uint8Array }[];
  /** Sets the file that the user picks. Until it is called, the user cancels the picker. */
  setPickedFile(bytes: Uint8Array, overrides?: Partial<PickedFile>): PickedFile;
  listTemporaryFiles(): TemporaryFile[];
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const databases = new Map<TemporaryFile, SqlJsDatabase>();
  const sharedFiles: FakeBackupFiles['sharedFiles'] = [];
  let pickedFile: PickedFile | null = null;
  let sqlJs: SqlJsStatic;
  const whenLoaded = sqlJsPromise.then((loaded) => (sqlJs = loaded));

  function getDatabase(file: TemporaryFile, bytes?: Uint8Array): SqlJsDatabase {
    const database = databases.get(file) ?? new sqlJs.Database(bytes);
    databases.set(file, database);
    return database;
  }

  return {
    sharedFiles,
    listTemporaryFiles: () => [...databases.keys()],
    setPickedFile(bytes, overrides) {
      pickedFile = {
        name: 'club.db',
        sizeBytes: bytes.length,
        copyToTemporaryFile: jest.fn(async (byteCount) => {
          getDatabase('picked', bytes.slice());
          return { sizeBytes: bytes.length, firstBytes: bytes.slice(0, byteCount) };
        }),
        release: jest.fn(),
        ...overrides,
      };
      return pickedFile;
    },
    pickFile: jest.fn(async () => pickedFile),
    async shareExport(name) {
      sharedFiles.push({ name, bytes: getDatabase('exported').export() });
    },
    getPath: (file) => String(getDatabase(file).exec('PRAGMA database_list')[0]?.values[0]?.[2]),
    openConnection: async (file) => wrapDatabase(getDatabase(file)),
    async deleteFile(file) {
      await whenLoaded;
      databases.get(file)?.close();
      databases.delete(file);
    },
  };
}
