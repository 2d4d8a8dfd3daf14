// Offers to resume or abandon the match in progress before another starts.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import type { Match } from '@/domain/match';

interface MatchConflictDialogProps {
  match: Match;
  onResume: () => void;
  onAbandon: () => void;
  onDismiss: () => void;
}

export function MatchConflictDialog({
  match,
  onResume,
  onAbandon,
  onDismiss,
}: MatchConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('play.setup.conflictTitle')}
      onDismiss={onDismiss}
      actions={<PillButton isCompact mode="text" label={t('common.cancel')} onPress={onDismiss} />}
    >
      <AppText color="onSurfaceVariant">
        {t('play.setup.conflictMessage', { teamA: match.teamAName, teamB: match.teamBName })}
      </AppText>
      <PillButton icon="play" label={t('play.setup.resumeOther')} onPress={onResume} />
      <PillButton mode="danger" label={t('play.setup.abandonAndStart')} onPress={onAbandon} />
    </AppDialog>
  );
}
