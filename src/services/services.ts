// Everything that the app needs from the phone. Each entry point hands in its own set.
import type { ComponentType } from 'react';

import type { AppWindowService } from './device/appWindow';
import type { BackupFileService } from './device/backupFiles';
import type { DatePickerProps } from './device/datePicker';
import type { HapticsService } from './device/haptics';
import type { KeepAwakeService } from './device/keepAwake';
import type { LinkService } from './device/links';
import type { LocationService } from './device/location';
import type { MapView } from './device/mapView';
import type { SharingService } from './device/sharing';
import type { SpeechService } from './device/speech';
import type { SqlConnection } from './storage/database';

export interface Clock {
  getDate(): Date;
  /** For durations: it does not move when the user sets the clock. */
  getMonotonicMs(): number;
}

export interface KeyValueCache {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Services {
  openConnection(): Promise<SqlConnection>;
  generateId(): string;
  /** The phone's BCP 47 language tags, in order of preference. */
  getLocaleTags(): string[];
  appVersion: string;
  appWindow: AppWindowService;
  backupFiles: BackupFileService;
  cache: KeyValueCache;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  links: LinkService;
  location: LocationService;
  mapView: MapView;
  sharing: SharingService;
  speech: SpeechService;
}
