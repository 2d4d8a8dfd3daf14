// Starts a match and attaches its location when the fix arrives.
import { hasSetupErrors, validateMatchSetup, type MatchSetup } from '@/domain/matchSetup';
import { useServices, useSession } from '@/hooks/appContexts';
import { loadRoster } from '@/hooks/useRoster';
import { reportSaveFailure, useSave } from '@/hooks/useSave';
import { captureLocation } from '@/services/device/location';
import { useSettings } from '@/stores/settingsStore';

/** `invalid`: the line-up no longer fits the players or the league. `failed` needs no message. */
export type StartOutcome = 'started' | 'invalid' | 'failed';

/** `replacedMatchId` names the match in progress that the user agreed to abandon. */
export type StartMatch = (setup: MatchSetup, replacedMatchId?: string) => Promise<StartOutcome>;

export function useStartMatch(): StartMatch {
  const { location } = useServices();
  const { repositories, liveMatchStore } = useSession();
  const save = useSave();

  async function attachLocation(matchId: string): Promise<void> {
    const coordinates = await captureLocation(location);
    if (coordinates) await save(({ matches }) => matches.saveLocation(matchId, coordinates));
  }

  return async (setup, replacedMatchId) => {
    try {
      const roster = await loadRoster(repositories);
      if (hasSetupErrors(validateMatchSetup(setup, roster))) return 'invalid';
      const matchState = await liveMatchStore.getState().start(setup, replacedMatchId);
      if (!matchState) return 'failed';
      if (useSettings.getState().locationEnabled) void attachLocation(matchState.match.id);
      return 'started';
    } catch {
      reportSaveFailure();
      return 'failed';
    }
  };
}
