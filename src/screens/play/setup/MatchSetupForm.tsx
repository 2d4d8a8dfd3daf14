// The form of Match Setup: teams, players, rules and Start.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ScreenFooter } from '@/components/common/DetailScaffold';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { PillButton } from '@/components/common/PillButton';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { PlayerPickerSheet } from '@/components/match/PlayerPickerSheet';
import { TeamLineup } from '@/components/match/TeamLineup';
import { TeamNameField } from '@/components/match/TeamNameField';
import { TEAMS, type Match, type Team } from '@/domain/match';
import {
  hasSetupErrors,
  resolveFixtureId,
  validateMatchSetup,
  type MatchSetup,
  type Roster,
} from '@/domain/matchSetup';
import { useSession } from '@/hooks/appContexts';

import { useStartMatch } from '../useStartMatch';
import { MatchConflictDialog } from './MatchConflictDialog';
import { MatchRulesCard } from './MatchRulesCard';

interface MatchSetupFormProps {
  initialSetup: MatchSetup;
  roster: Roster;
  onOpenMatch: () => void;
}

export function MatchSetupForm({
  initialSetup,
  roster,
  onOpenMatch,
}: MatchSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const { liveMatchStore } = useSession();
  const startMatch = useStartMatch();
  const [setup, setSetup] = useState(initialSetup);
  const [hasEditedTeams, setHasEditedTeams] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const [pickerTeam, setPickerTeam] = useState<Team | null>(null);
  const [conflictingMatch, setConflictingMatch] = useState<Match | null>(null);
  const errors = validateMatchSetup(setup, roster);
  const league = roster.leagues.find(({ id }) => id === setup.leagueId);

  function changeSetup(changes: Partial<MatchSetup>): void {
    setSetup((current) => ({ ...current, ...changes }));
  }

  function changeTeams(changes: Partial<MatchSetup>): void {
    setHasEditedTeams(true);
    changeSetup(changes);
  }

  async function submitSetup(replacedMatchId?: string): Promise<void> {
    Keyboard.dismiss();
    setConflictingMatch(null);
    setIsStarting(true);
    const fixtureId = resolveFixtureId(setup, initialSetup);
    const outcome = await startMatch({ ...setup, fixtureId }, replacedMatchId);
    if (outcome === 'started') onOpenMatch();
    else setIsStarting(false);
  }

  function handleStart(): void {
    const match = liveMatchStore.getState().matchState?.match;
    if (match?.status === 'in_progress') setConflictingMatch(match);
    else void submitSetup();
  }

  return (
    <>
      <ScrollBody>
        {TEAMS.map((team) => (
          <SurfaceCard key={team}>
            <TeamNameField team={team} teamNames={setup} onChange={changeTeams} />
            <TeamLineup
              team={team}
              lineups={setup}
              error={errors.lineups[team]}
              onChange={changeTeams}
              onAdd={() => setPickerTeam(team)}
            />
          </SurfaceCard>
        ))}
        <MatchRulesCard setup={setup} leagues={roster.leagues} onChange={changeSetup} />
      </ScrollBody>
      <ScreenFooter>
        <PillButton
          label={t('play.setup.start')}
          disabled={hasSetupErrors(errors)}
          isLocked={isStarting}
          onPress={handleStart}
        />
      </ScreenFooter>
      <PlayerPickerSheet
        team={pickerTeam}
        onTeamChange={setPickerTeam}
        lineups={setup}
        onChange={changeTeams}
        players={roster.players}
        memberIds={league?.playerIds ?? null}
      />
      {conflictingMatch && (
        <MatchConflictDialog
          match={conflictingMatch}
          onAbandon={() => submitSetup(conflictingMatch.id)}
          onResume={() => {
            setConflictingMatch(null);
            onOpenMatch();
          }}
          onDismiss={() => setConflictingMatch(null)}
        />
      )}
      <DiscardGuard hasChanges={hasEditedTeams} />
    </>
  );
}
