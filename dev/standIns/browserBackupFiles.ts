// A file input for the picker and a download for the share sheet. The temporary files are
// expo-sqlite databases, since a browser has no other file that SQL can reach by a path.
import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { BackupFileService, TemporaryFile } from '@/services/device/backupFiles';

const getPath = (file: TemporaryFile): string => `backup-${file}.db`;

function openConnection(file: TemporaryFile): Promise<SQLiteDatabase> {
  return openDatabaseAsync(getPath(file), { useNewConnection: true });
}

function openFileInput(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function writePickedDatabase(file: File): Promise<void> {
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
  const destDatabase = await openConnection('picked');
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
}

export const browserBackupFiles: BackupFileService = {
  getPath,
  openConnection,
  deleteFile: (file) => deleteDatabaseAsync(getPath(file)),

  async pickFile() {
    const file = await openFileInput();
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      async copyToTemporaryFile(byteCount) {
        // A file that is no database leaves the copy empty, and the app then names the problem.
        await writePickedDatabase(file).catch(() => undefined);
        const firstBytes = new Uint8Array(await file.slice(0, byteCount).arrayBuffer());
        return { sizeBytes: file.size, firstBytes };
      },
      release: () => undefined,
    };
  },

  async shareExport(fileName) {
    const database = await openConnection('exported');
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
