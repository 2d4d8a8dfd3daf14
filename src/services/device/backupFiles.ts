// The file picker, the share sheet and the temporary files between them and SQLite.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection } from '../storage/database';

/** `picked` is a copy of the user's file; `staged` holds its rows under the app's own schema. */
export const TEMPORARY_FILES = ['exported', 'picked', 'staged'] as const;
export type TemporaryFile = (typeof TEMPORARY_FILES)[number];

export interface FileHead {
  sizeBytes: number;
  firstBytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
  /** Copies the file to `picked`, and returns the copy's size and up to `byteCount` bytes of it. */
  copyToTemporaryFile(byteCount: number): Promise<FileHead>;
  release(): void;
}

export interface BackupFileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Shares `exported` under `fileName`. Also resolves when the user cancels. */
  shareExport(fileName: string): Promise<void>;
  /** The path by which SQL's ATTACH and VACUUM INTO reach the file. */
  getPath(file: TemporaryFile): string;
  openConnection(file: TemporaryFile): Promise<SqlConnection>;
  /** Does nothing if the file does not exist. */
  deleteFile(file: TemporaryFile): Promise<void>;
}

const FILE_NAME = 'backup.db';

/** A directory for each file, so that deleting it also removes journals and a renamed export. */
function getDirectory(file: TemporaryFile): Directory {
  return new Directory(Paths.cache, 'backup', file);
}

function createDirectory(file: TemporaryFile): Directory {
  const directory = getDirectory(file);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function readFileHead(file: File, byteCount: number): FileHead {
  const sizeBytes = file.size;
  if (sizeBytes === 0) return { sizeBytes, firstBytes: new Uint8Array() };
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { sizeBytes, firstBytes: handle.readBytes(Math.min(byteCount, sizeBytes)) };
  } finally {
    handle.close();
  }
}

export const expoBackupFiles: BackupFileService = {
  async pickFile() {
    // The picker's own copy would come before the size check, and on Android's main thread.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const source = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? null,
      async copyToTemporaryFile(byteCount) {
        const copy = new File(createDirectory('picked'), FILE_NAME);
        await source.copy(copy);
        // On Android, copying from a provider that streams its files can silently write nothing.
        if (copy.size < (asset.size ?? 0)) {
          throw new Error(`copy.size must be ${asset.size}, received ${copy.size}`);
        }
        return readFileHead(copy, byteCount);
      },
      release() {
        // iOS hands over a copy in the app's tmp directory. Android hands over the user's own file.
        if (Platform.OS === 'ios' && source.exists) source.delete();
      },
    };
  },

  async shareExport(fileName) {
    const file = new File(getDirectory('exported'), FILE_NAME);
    file.rename(fileName);
    await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
  },

  getPath: (file) =>
    decodeURIComponent(new File(createDirectory(file), FILE_NAME).uri.replace('file://', '')),

  openConnection: (file) =>
    openDatabaseAsync(FILE_NAME, { useNewConnection: true }, createDirectory(file).uri),

  async deleteFile(file) {
    const directory = getDirectory(file);
    if (directory.exists) directory.delete();
  },
};
