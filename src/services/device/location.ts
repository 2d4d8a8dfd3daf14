// The phone's position, read once per match.
import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/match';

import { withTimeout } from '../withTimeout';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getCurrentFix(): Promise<Coordinates>;
}

export const LOCATION_TIMEOUT_MS = 10_000;

/** Asks for permission only if it was never decided. Denial, failure and timeout give null. */
export async function captureLocation(location: LocationService): Promise<Coordinates | null> {
  try {
    let status = await location.getPermissionStatus();
    if (status === 'undetermined') status = await location.requestPermission();
    if (status !== 'granted') return null;
    return await withTimeout(location.getCurrentFix(), LOCATION_TIMEOUT_MS);
  } catch {
    return null;
  }
}

export const expoLocation: LocationService = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getCurrentFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
