// The notes of the match in progress.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/common/AppDialog';
import { PillButton } from '@/components/common/PillButton';
import { NotesField } from '@/components/match/NotesField';
import type { Match } from '@/domain/match';
import { useNotesDraft } from '@/hooks/useNotesDraft';

interface NotesDialogProps {
  match: Match;
  onDismiss: () => void;
}

export function NotesDialog({ match, onDismiss }: NotesDialogProps): ReactElement {
  const { t } = useTranslation();
  const draft = useNotesDraft(match);

  async function saveAndClose(): Promise<void> {
    if (await draft.flush()) onDismiss();
  }

  return (
    <AppDialog
      title={t('common.notes')}
      onDismiss={onDismiss}
      actions={<PillButton isCompact label={t('common.done')} onPress={saveAndClose} />}
    >
      <NotesField autoFocus draft={draft} />
    </AppDialog>
  );
}
