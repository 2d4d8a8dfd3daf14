// Edits and saves the two team names of a match.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TEAMS, type Match, type TeamNames } from '@/domain/match';
import { validateTeamNames } from '@/domain/matchSetup';
import { useSave } from '@/hooks/useSave';

import { TeamNameField } from './TeamNameField';

interface RenameTeamsDialogProps {
  match: Match;
  onDismiss: () => void;
}

export function RenameTeamsDialog({ match, onDismiss }: RenameTeamsDialogProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [teamNames, setTeamNames] = useState<TeamNames>(match);

  async function saveTeamNames(): Promise<void> {
    if (await save(({ matches }) => matches.renameTeams(match.id, teamNames))) onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('match.renameTeams')}
      confirmLabel={t('common.save')}
      isConfirmDisabled={Object.values(validateTeamNames(teamNames)).some(Boolean)}
      onConfirm={saveTeamNames}
      onDismiss={onDismiss}
    >
      {TEAMS.map((team) => (
        <TeamNameField
          key={team}
          team={team}
          teamNames={teamNames}
          onChange={(changes) => setTeamNames({ ...teamNames, ...changes })}
        />
      ))}
    </ConfirmDialog>
  );
}
