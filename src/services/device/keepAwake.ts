// Keeps the screen on.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwakeService {
  setActive(isActive: boolean): void;
}

const KEEP_AWAKE_TAG = 'scoreboard';

export const expoKeepAwake: KeepAwakeService = {
  setActive(isActive) {
    const request = isActive ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects while the app has no activity, when there is no screen to keep on.
    request(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
