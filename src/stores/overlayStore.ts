// Counts the open sheets and dialogs, so that screen readers skip the screen behind them.
import { create } from 'zustand';

export const useOverlayStore = create<{ openCount: number }>(() => ({ openCount: 0 }));

/** Returns the function that unregisters the overlay. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useOverlayStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
