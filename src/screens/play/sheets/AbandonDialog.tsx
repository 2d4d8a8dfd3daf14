// Confirms abandoning the match in progress.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useLiveMatch } from '@/hooks/appContexts';
import { useSave } from '@/hooks/useSave';

interface AbandonDialogProps {
  matchId: string;
  onDismiss: () => void;
}

export function AbandonDialog({ matchId, onDismiss }: AbandonDialogProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const timer = useLiveMatch((liveMatch) => liveMatch.timer);

  function abandonMatch(): void {
    onDismiss();
    void save(async ({ matches }) => {
      await matches.saveActiveTime(matchId, timer.getActiveMs());
      await matches.abandonMatchInProgress();
    });
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('play.board.abandonTitle')}
      message={t('play.board.abandonMessage')}
      confirmLabel={t('play.board.abandon')}
      onConfirm={abandonMatch}
      onDismiss={onDismiss}
    />
  );
}
