// The services of the browser preview. SQLite, speech and storage are the real ones.
import { phoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/services';
import { showToast } from '@/stores/toastStore';

import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserAppWindow } from './standIns/browserAppWindow';
import { browserBackupFiles } from './standIns/browserBackupFiles';
import { drawnMapView } from './standIns/drawnMapView';

/** Plaza del Castillo, Pamplona. A desktop browser's fix needs an online lookup. */
const SAMPLE_FIX = { lat: 42.8169, lon: -1.6432, accuracyM: 20 };

export function createBrowserServices(): Services {
  return {
    ...phoneServices,
    appWindow: browserAppWindow,
    backupFiles: browserBackupFiles,
    DatePicker: BrowserDatePicker,
    haptics: { playImpact: () => undefined },
    links: {
      ...phoneServices.links,
      openAppSettings: async () => showToast('A phone opens its own settings here'),
    },
    location: {
      getPermissionStatus: async () => 'granted',
      requestPermission: async () => 'granted',
      getCurrentFix: async () => SAMPLE_FIX,
    },
    mapView: drawnMapView,
    sharing: {
      async shareText(message) {
        await navigator.clipboard.writeText(message);
        showToast('Copied to the clipboard');
      },
    },
  };
}
