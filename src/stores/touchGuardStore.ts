// Swallows the second tap of a double tap when the first has put a new control under the finger.
import { create } from 'zustand';

const TOUCH_GUARD_MS = 300;

export const useTouchGuardStore = create<{ isActive: boolean }>(() => ({ isActive: false }));

let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Call it when a screen, sheet or dialog appears or goes, or its controls change places. */
export function guardTouches(): void {
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => useTouchGuardStore.setState({ isActive: false }), TOUCH_GUARD_MS);
  useTouchGuardStore.setState({ isActive: true });
}
