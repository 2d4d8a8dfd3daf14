// The name and members of a league. Nothing is written until it is saved.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ScreenFooter } from '@/components/common/DetailScaffold';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { NameField } from '@/components/common/NameField';
import { PillButton } from '@/components/common/PillButton';
import { countOpenFixtures, type Fixture } from '@/domain/fixture';
import type { PlayerChoice, Roster } from '@/domain/matchSetup';
import { MAX_LEAGUE_NAME_LENGTH } from '@/domain/names';
import { findUniqueNameError } from '@/domain/uniqueName';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/stores/toastStore';

import { MemberChecklist } from './MemberChecklist';

interface LeagueFormProps {
  /** Undefined for a new league. */
  leagueId?: string;
  initialRoster: Roster;
  fixtures: Fixture[];
  onSaved: (leagueId: string) => void;
}

export function LeagueForm(props: LeagueFormProps): ReactElement {
  const { leagueId, fixtures, onSaved } = props;
  const { t } = useTranslation();
  const submit = useSubmit();
  // Read once, so that the league just saved does not show as a duplicate of itself.
  const [{ players, leagues }] = useState(props.initialRoster);
  const league = leagues.find(({ id }) => id === leagueId);
  const initialIds = league?.playerIds ?? [];
  const [name, setName] = useState(league?.name ?? '');
  const [members, setMembers] = useState<PlayerChoice[]>(() =>
    players.filter(({ id }) => initialIds.includes(id)),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [heldFixtureCount, setHeldFixtureCount] = useState(0);

  const otherLeagues = leagues.filter(({ id }) => id !== leagueId);
  const nameError = findUniqueNameError(name, MAX_LEAGUE_NAME_LENGTH, otherLeagues);
  const removedIds = initialIds.filter((playerId) => !members.some(({ id }) => id === playerId));
  const hasChanges =
    name !== (league?.name ?? '') || removedIds.length > 0 || members.length !== initialIds.length;

  async function saveLeague(): Promise<void> {
    setHeldFixtureCount(0);
    let savedId = leagueId;
    const isSaved = await submit(async (repositories) => {
      if (leagueId) await repositories.leagues.updateLeague(leagueId, { name, members });
      else savedId = await repositories.leagues.createLeague({ name, members });
    });
    if (isSaved && savedId) onSaved(savedId);
  }

  function requestSave(): void {
    setIsSubmitted(true);
    const openFixtureCount = countOpenFixtures(fixtures, removedIds);
    // The field's own error may have scrolled out of sight.
    if (nameError) showToast(t('leagues.form.checkName'), 'error');
    else if (openFixtureCount > 0) setHeldFixtureCount(openFixtureCount);
    else void saveLeague();
  }

  return (
    <>
      <MemberChecklist
        players={players}
        members={members}
        onChange={setMembers}
        header={
          <NameField
            autoFocus={!league}
            label={t('leagues.form.name')}
            value={name}
            onChangeText={setName}
            error={nameError === 'required' && !isSubmitted ? null : nameError}
            maxNameLength={MAX_LEAGUE_NAME_LENGTH}
            duplicateMessage={t('leagues.form.duplicate')}
          />
        }
      />
      <ScreenFooter>
        <PillButton
          label={league ? t('common.save') : t('leagues.form.create')}
          onPress={requestSave}
        />
      </ScreenFooter>
      <DiscardGuard hasChanges={hasChanges} />
      {heldFixtureCount > 0 && (
        <ConfirmDialog
          isDestructive
          title={t('leagues.form.removeTitle')}
          message={t('leagues.form.removeMessage', { count: heldFixtureCount })}
          confirmLabel={t('leagues.form.remove')}
          onConfirm={saveLeague}
          onDismiss={() => setHeldFixtureCount(0)}
        />
      )}
    </>
  );
}
