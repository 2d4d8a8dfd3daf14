// Runs the match timer and keeps the screen awake while the Scoreboard is in the foreground.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useSession } from '@/hooks/appContexts';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { reportSaveFailure } from '@/hooks/useSave';

export function useForegroundTimer(): void {
  const { keepAwake } = useServices();
  const { liveMatchStore } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useIsAppActive() && isFocused;

  useEffect(() => {
    if (!isForeground) return;
    const { timer, pause } = liveMatchStore.getState();
    timer.start();
    keepAwake.setActive(true);
    return () => {
      keepAwake.setActive(false);
      pause().catch(reportSaveFailure);
    };
  }, [isForeground, keepAwake, liveMatchStore]);
}
