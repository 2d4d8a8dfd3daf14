// The steps of an export or an import. It outlives the screen, so leaving never interrupts a merge.
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import {
  BackupFileError,
  createBackupFileName,
  type BackupFileProblem,
  type ImportProgress,
  type ImportSummary,
} from '@/domain/backup';
import { TEMPORARY_FILES, type TemporaryFile } from '@/services/device/backupFiles';
import type { Services } from '@/services/services';
import type { BackupRepository } from '@/services/storage/backup/backupRepository';

export type BackupFailure = BackupFileProblem | 'readFailed' | 'importFailed' | 'exportFailed';

export type BackupStep =
  | { type: 'idle' | 'picking' }
  | { type: 'exporting' | 'checking' | 'importing'; progress: ImportProgress | null }
  | { type: 'summary'; fileName: string; summary: ImportSummary }
  | { type: 'imported'; summary: ImportSummary }
  | { type: 'failed'; failure: BackupFailure };

/** No method rejects: a failure becomes the `failed` step. */
export interface Backup {
  step: BackupStep;
  exportFile(): Promise<void>;
  /** Opens the picker and checks the chosen file, up to the `summary` step. */
  pickFile(): Promise<void>;
  confirmImport(): Promise<void>;
  /** Cancels whatever is under way, except a confirmed import. */
  dismiss(): void;
}

const IMPORT_FILES = ['picked', 'staged'] as const;

export function createBackupStore(
  repository: BackupRepository,
  { backupFiles, clock }: Pick<Services, 'backupFiles' | 'clock'>,
  onImported: () => Promise<void>,
): StoreApi<Backup> {
  // A cancelled operation finishes with the temporary files before the next one uses them.
  const mutex = new Mutex();
  let controller = new AbortController();

  /** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
  async function deleteFiles(files: readonly TemporaryFile[]): Promise<void> {
    await mutex.runExclusive(() => Promise.allSettled(files.map(backupFiles.deleteFile)));
  }

  // An export stays until now, because Android's share sheet returns before the file has been read.
  void deleteFiles(TEMPORARY_FILES);

  return createStore<Backup>((set, get) => {
    const canStart = (): boolean => ['idle', 'failed'].includes(get().step.type);

    /** Runs `task` from `firstStep`. Once dismissed, its `advance` throws and it shows nothing. */
    async function runOperation(
      firstStep: BackupStep,
      defaultFailure: BackupFailure,
      task: (advance: (step: BackupStep) => void) => Promise<void>,
    ): Promise<void> {
      controller = new AbortController();
      const { signal } = controller;
      set({ step: firstStep });
      try {
        await task((step) => {
          if (signal.aborted) throw new Error(`dismissed before the ${step.type} step`);
          set({ step });
        });
      } catch (error) {
        if (signal.aborted) return;
        const failure = error instanceof BackupFileError ? error.problem : defaultFailure;
        set({ step: { type: 'failed', failure } });
        await deleteFiles(failure === 'exportFailed' ? ['exported'] : IMPORT_FILES);
      }
    }

    return {
      step: { type: 'idle' },

      async exportFile() {
        if (!canStart()) return;
        await runOperation(
          { type: 'exporting', progress: null },
          'exportFailed',
          async (advance) => {
            await mutex.runExclusive(repository.writeExport);
            advance({ type: 'idle' });
            await backupFiles.shareExport(createBackupFileName(clock.getDate()));
          },
        );
      },

      async pickFile() {
        if (!canStart()) return;
        await runOperation({ type: 'picking' }, 'readFailed', async (advance) => {
          const file = await backupFiles.pickFile();
          if (!file) return advance({ type: 'idle' });
          try {
            advance({ type: 'checking', progress: null });
            const summary = await mutex.runExclusive(() =>
              repository.stageImport(file, (progress) => advance({ type: 'checking', progress })),
            );
            advance({ type: 'summary', fileName: file.name, summary });
          } finally {
            file.release();
          }
        });
      },

      async confirmImport() {
        if (get().step.type !== 'summary') return;
        await runOperation(
          { type: 'importing', progress: null },
          'importFailed',
          async (advance) => {
            const summary = await mutex.runExclusive(() =>
              repository.commitImport((progress) => advance({ type: 'importing', progress })),
            );
            await onImported();
            await deleteFiles(IMPORT_FILES);
            advance({ type: 'imported', summary });
          },
        );
      },

      dismiss() {
        const { type } = get().step;
        if (type === 'importing') return;
        controller.abort();
        set({ step: { type: 'idle' } });
        void deleteFiles(type === 'exporting' ? ['exported'] : IMPORT_FILES);
      },
    };
  });
}
