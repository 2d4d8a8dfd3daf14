// Sends a command to the live match and, once it is saved, gives haptic and spoken feedback.
import { t } from 'i18next';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Command } from '@/domain/command';
import { getTeamSummary } from '@/domain/match';
import type { Transition } from '@/domain/scoring';
import { useServices, useSession } from '@/hooks/appContexts';
import { reportSaveFailure } from '@/hooks/useSave';
import { i18n } from '@/i18n';
import type { Announcement } from '@/services/speechQueue';
import { useSettings } from '@/stores/settingsStore';
import { hideToast, showToast } from '@/stores/toastStore';

export type Dispatch = (command: Command) => Promise<Transition | null>;

/** Null for an action that leaves the score alone, such as a held bet. */
function createAnnouncement({ state, action, gameWinner }: Transition): Announcement | null {
  const { match } = state;
  if (gameWinner) {
    const text = t('match.vacaFor', { team: getTeamSummary(match, gameWinner).name });
    return { text, language: 'es', isReplaceable: false };
  }
  if (action.team === null && action.kind !== 'undo') return null;
  const text = `${match.teamAName} ${match.stonesA}, ${match.teamBName} ${match.stonesB}`;
  return { text, language: i18n.language, isReplaceable: true };
}

export function useDispatch(): Dispatch {
  const { haptics } = useServices();
  const { liveMatchStore, speechQueue } = useSession();

  return useCallback(
    async (command) => {
      const transition = await liveMatchStore.getState().dispatch(command).catch(reportSaveFailure);
      if (!transition) return null;

      const settings = useSettings.getState();
      if (settings.haptics) haptics.playImpact(transition.gameWinner ? 'heavy' : 'light');
      if (command.type === 'undo') hideToast();
      const announcement = createAnnouncement(transition);
      if (!announcement) return transition;

      if (settings.voice) speechQueue.enqueue(announcement);
      // The toast announces itself. The End screen takes its place for the last vaca.
      if (transition.gameWinner && !transition.state.match.winner) {
        showToast(announcement.text, 'vaca');
      } else {
        AccessibilityInfo.announceForAccessibility(announcement.text);
      }
      return transition;
    },
    [haptics, liveMatchStore, speechQueue],
  );
}
