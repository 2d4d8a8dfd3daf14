// Whether the app is in the foreground.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` in the app switcher, where the app can be killed with no further event. */
function getIsAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
