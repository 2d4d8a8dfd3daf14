// Exports everything to one file, and imports such a file after a summary.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { useSession } from '@/hooks/appContexts';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

import { BackupActions } from './BackupActions';
import { BackupFailureView } from './BackupFailureView';
import { BackupProgressView } from './BackupProgressView';
import { ImportSummaryView } from './ImportSummaryView';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const { backupStore } = useSession();
  const { step, exportFile, pickFile, confirmImport, dismiss } = useStore(backupStore);

  useEffect(() => dismiss, [dismiss]);

  async function importAndNotify(): Promise<void> {
    await confirmImport();
    if (navigation.isFocused()) return;
    const { type } = backupStore.getState().step;
    if (type === 'imported') showToast(t('backup.summary.importedTitle'));
    if (type === 'failed') showToast(t('backup.failures.importFailed.title'), 'error');
  }

  function renderStep(): ReactElement {
    switch (step.type) {
      case 'idle':
      case 'picking':
        return <BackupActions onExport={exportFile} onImport={pickFile} />;
      case 'exporting':
      case 'checking':
      case 'importing':
        return <BackupProgressView task={step.type} progress={step.progress} onCancel={dismiss} />;
      case 'summary':
        return <ImportSummaryView {...step} onConfirm={importAndNotify} onDismiss={dismiss} />;
      case 'imported':
        return <ImportSummaryView summary={step.summary} onDismiss={dismiss} />;
      case 'failed':
        return (
          <BackupFailureView
            failure={step.failure}
            onRetry={step.failure === 'exportFailed' ? exportFile : pickFile}
            onDismiss={dismiss}
          />
        );
    }
  }

  return <DetailScaffold title={t('backup.title')}>{renderStep()}</DetailScaffold>;
}
