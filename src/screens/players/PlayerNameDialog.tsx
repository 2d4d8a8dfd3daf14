// Adds a player or renames one. Adding an archived player's name offers to restore them.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { NameField } from '@/components/common/NameField';
import { MAX_PLAYER_NAME_LENGTH } from '@/domain/names';
import type { Player } from '@/domain/player';
import { findByName, findUniqueNameError } from '@/domain/uniqueName';
import { useSubmit } from '@/hooks/useSubmit';

interface PlayerNameDialogProps {
  players: Player[];
  /** The player to rename. Without it, the dialog adds one. */
  playerId?: string;
  initialName: string;
  onDismiss: () => void;
}

export function PlayerNameDialog(props: PlayerNameDialogProps): ReactElement {
  const { playerId, initialName, onDismiss } = props;
  const { t } = useTranslation();
  const submit = useSubmit();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Read once, so that the player just saved does not show as a duplicate of itself.
  const [otherPlayers] = useState(() => props.players.filter(({ id }) => id !== playerId));

  const error = findUniqueNameError(name, MAX_PLAYER_NAME_LENGTH, otherPlayers);
  const offersRestore = !playerId && findByName(otherPlayers, name)?.archived === true;
  const saveLabel = playerId ? t('common.save') : t('players.add');

  async function saveName(): Promise<void> {
    setIsSubmitted(true);
    if (error && !offersRestore) return;
    const isSaved = await submit(({ players }) =>
      playerId ? players.renamePlayer(playerId, name) : players.addPlayer(name),
    );
    if (isSaved) onDismiss();
  }

  return (
    <ConfirmDialog
      title={playerId ? t('players.rename') : t('players.addPlayer')}
      confirmLabel={offersRestore ? t('players.restore') : saveLabel}
      onConfirm={saveName}
      onDismiss={onDismiss}
    >
      <NameField
        autoFocus
        label={t('players.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        error={error === 'required' && !isSubmitted ? null : error}
        maxNameLength={MAX_PLAYER_NAME_LENGTH}
        duplicateMessage={offersRestore ? t('players.archivedDuplicate') : t('players.duplicate')}
      />
    </ConfirmDialog>
  );
}
