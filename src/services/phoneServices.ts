// The real services.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { nativeAppWindow } from './device/appWindow';
import { expoBackupFiles } from './device/backupFiles';
import { NativeDatePicker } from './device/datePicker';
import { expoHaptics } from './device/haptics';
import { expoKeepAwake } from './device/keepAwake';
import { expoLinks } from './device/links';
import { expoLocation } from './device/location';
import { tileMapView } from './device/mapView';
import { nativeSharing } from './device/sharing';
import { expoSpeech } from './device/speech';
import type { Services } from './services';
import { openExpoConnection } from './storage/expoConnection';

export const phoneServices: Services = {
  openConnection: openExpoConnection,
  generateId: randomUUID,
  getLocaleTags: () => getLocales().map(({ languageTag }) => languageTag),
  appVersion: Constants.expoConfig?.version ?? '',
  appWindow: nativeAppWindow,
  backupFiles: expoBackupFiles,
  cache: AsyncStorage,
  clock: { getDate: () => new Date(), getMonotonicMs: () => performance.now() },
  DatePicker: NativeDatePicker,
  haptics: expoHaptics,
  keepAwake: expoKeepAwake,
  links: expoLinks,
  location: expoLocation,
  mapView: tileMapView,
  sharing: nativeSharing,
  speech: expoSpeech,
};
