// Confirms and carries out the deletion of a match.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { Match } from '@/domain/match';
import { useSave } from '@/hooks/useSave';
import { showToast } from '@/stores/toastStore';

import { describeResult } from './matchText';

interface DeleteMatchDialogProps {
  match: Match;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteMatchDialog({
  match,
  onDeleted,
  onDismiss,
}: DeleteMatchDialogProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteMatch(): Promise<void> {
    setIsDeleting(true);
    const isDeleted = await save(({ matches }) => matches.deleteMatch(match.id));
    setIsDeleting(false);
    if (!isDeleted) return;
    showToast(t('history.deletion.done'));
    onDeleted();
  }

  const consequences = [t('history.deletion.message')];
  if (match.leagueName && match.winner) {
    consequences.push(t('history.deletion.leagueMessage', { league: match.leagueName }));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('history.deletion.title')}
      message={`${describeResult(match)}\n\n${consequences.join(' ')}`}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={isDeleting}
      onConfirm={deleteMatch}
      onDismiss={onDismiss}
    />
  );
}
