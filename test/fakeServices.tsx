// Fakes of the phone's services. Calls are recorded by Jest mock functions.
import { randomUUID } from 'node:crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { nativeAppWindow } from '@/services/device/appWindow';
import type { DatePickerProps } from '@/services/device/datePicker';
import type { LocationService, PermissionStatus } from '@/services/device/location';
import type { MapView } from '@/services/device/mapView';
import type { KeyValueCache, Services } from '@/services/services';
import type { SqlConnection } from '@/services/storage/database';

import { createFakeBackupFiles } from './fakeBackupFiles';

export const FAKE_FIX = { lat: 42.8125, lon: -1.6458, accuracyM: 12 };

/** The permission starts undetermined; `behaviour` is the user's answer and what follows it. */
export function createFakeLocationService(behaviour: 'fix' | 'deny' | 'pending'): LocationService {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermissionStatus: async () => status,
    requestPermission: jest.fn(async () => (status = behaviour === 'deny' ? 'denied' : 'granted')),
    getCurrentFix: jest.fn(() =>
      behaviour === 'fix' ? Promise.resolve(FAKE_FIX) : new Promise<never>(() => undefined),
    ),
  };
}

export function createFakeMapView(): MapView {
  return { getImageUrl: jest.fn((lat, lon) => `fake-tile:${lat},${lon}`) };
}

export function createFakeCache(): KeyValueCache {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** Pick with `fireEvent(screen.getByTestId('date-picker'), 'pick', date)`. */
function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}

export function createFakeServices(connection: SqlConnection): Services {
  return {
    openConnection: async () => connection,
    generateId: randomUUID,
    getLocaleTags: () => ['en-GB'],
    appVersion: '1.2.3',
    appWindow: { ...nativeAppWindow, hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
    backupFiles: createFakeBackupFiles(),
    cache: createFakeCache(),
    clock: { getDate: () => new Date(), getMonotonicMs: () => performance.now() },
    DatePicker: FakeDatePicker,
    haptics: { playImpact: jest.fn() },
    keepAwake: { setActive: jest.fn() },
    links: { openInMaps: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
    location: createFakeLocationService('fix'),
    mapView: createFakeMapView(),
    sharing: { shareText: jest.fn(async () => {}) },
    speech: { speak: jest.fn(async () => {}) },
  };
}
