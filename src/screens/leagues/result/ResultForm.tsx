// The players, vacas and date of a result. A fixture's players cannot be changed.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFooter } from '@/components/common/DetailScaffold';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldError } from '@/components/common/FieldError';
import { FieldRow } from '@/components/common/FieldRow';
import { createNumberOptions } from '@/components/common/options';
import { PillButton } from '@/components/common/PillButton';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SelectField } from '@/components/common/SelectField';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { PlayerPickerSheet } from '@/components/match/PlayerPickerSheet';
import { TeamLabel } from '@/components/match/TeamLabel';
import { TeamLineup } from '@/components/match/TeamLineup';
import { joinPlayerNames } from '@/domain/lineup';
import { PLAYERS_PER_TEAM, TEAMS, VACAS_TO_WIN_OPTIONS, type Team } from '@/domain/match';
import type { Lineups } from '@/domain/matchSetup';
import {
  findScoreError,
  isValidResult,
  type RecordedResult,
  type ResultDraft,
} from '@/domain/recordedResult';
import { showToast } from '@/stores/toastStore';

import type { ResultFormData } from './loadResultForm';
import { ResultDateField } from './ResultDateField';
import { VacasField } from './VacasField';

interface ResultFormProps extends ResultFormData {
  onSave: (result: RecordedResult) => void;
}

export function ResultForm({ initialDraft, candidates, onSave }: ResultFormProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialDraft);
  const [hasChanges, setHasChanges] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [pickerTeam, setPickerTeam] = useState<Team | null>(null);
  const scoreError = findScoreError(draft);
  const vacas = t('match.vacas', { count: draft.vacasToWin });

  function changeDraft(changes: Partial<ResultDraft>): void {
    setHasChanges(true);
    setDraft((current) => ({ ...current, ...changes }));
  }

  function changeLineups(changes: Partial<Lineups>): void {
    // With `memberIds`, the picker offers no typed names, so every choice has an id.
    changeDraft(changes as Partial<ResultDraft>);
  }

  function requestSave(): void {
    setIsSubmitted(true);
    if (isValidResult(draft)) onSave(draft);
    // The field's own error may have scrolled out of sight.
    else showToast(t('leagues.result.checkFields'), 'error');
  }

  function renderTeam(team: Team): ReactElement {
    const players = draft[`team${team}Players`];
    const name = draft.fixtureId ? joinPlayerNames(players) : t(`match.team.${team}`);
    return (
      <SurfaceCard key={team}>
        <TeamLabel team={team} text={name} numberOfLines={3} />
        {!draft.fixtureId && (
          <TeamLineup
            team={team}
            lineups={draft}
            error={isSubmitted && players.length < PLAYERS_PER_TEAM ? 'incomplete' : null}
            onChange={changeLineups}
            onAdd={() => setPickerTeam(team)}
          />
        )}
        <VacasField
          teamName={name}
          vacasToWin={draft.vacasToWin}
          value={draft[`vacas${team}`]}
          onChange={(value) => changeDraft({ [`vacas${team}`]: value })}
        />
      </SurfaceCard>
    );
  }

  return (
    <>
      <ScrollBody>
        {TEAMS.map(renderTeam)}
        {scoreError && (isSubmitted || scoreError !== 'missing') && (
          <FieldError message={t(`leagues.result.scoreError.${scoreError}`, { vacas })} />
        )}
        <SurfaceCard>
          <FieldRow label={t('match.vacasToWin')}>
            <SelectField
              label={t('match.vacasToWin')}
              options={createNumberOptions(VACAS_TO_WIN_OPTIONS)}
              value={draft.vacasToWin}
              onChange={(vacasToWin) => changeDraft({ vacasToWin })}
            />
          </FieldRow>
          <ResultDateField
            timestamp={draft.startedAt}
            onChange={(startedAt) => changeDraft({ startedAt })}
          />
        </SurfaceCard>
      </ScrollBody>
      <ScreenFooter>
        <PillButton label={t('leagues.result.save')} onPress={requestSave} />
      </ScreenFooter>
      <PlayerPickerSheet
        team={pickerTeam}
        onTeamChange={setPickerTeam}
        lineups={draft}
        onChange={changeLineups}
        players={candidates}
        memberIds={candidates.map(({ id }) => id)}
      />
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}
