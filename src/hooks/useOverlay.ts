// What every sheet and dialog does while it is open.
import { useEffect, useEffectEvent } from 'react';

import { registerOverlay } from '@/stores/overlayStore';
import { guardTouches } from '@/stores/touchGuardStore';

import { useServices } from './appContexts';

/** While `isOpen`, hides the screen from screen readers and sends Android's back to `onDismiss`. */
export function useOverlay(isOpen: boolean, onDismiss: () => void): void {
  const { appWindow } = useServices();
  const dismissOverlay = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    guardTouches();
    const unregisterOverlay = registerOverlay();
    const releaseBackButton = appWindow.interceptBackButton(() => dismissOverlay());
    return () => {
      guardTouches();
      unregisterOverlay();
      releaseBackButton();
    };
  }, [isOpen, appWindow]);
}
