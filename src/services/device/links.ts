// Destinations outside the app.
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export interface LinkService {
  openInMaps(lat: number, lon: number): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const expoLinks: LinkService = {
  async openInMaps(lat, lon) {
    // expo-web-browser accepts only http(s) on iOS, so neither `maps:` nor `geo:` is used.
    await openBrowserAsync(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${lat},${lon}&q=${lat},${lon}`
        : `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
};
