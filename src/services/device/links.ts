// Destinations outside the app.
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export interface LinkService {
  openInMaps(lat: number, lon: number): Promise<void>;
  openAppSettings(): Promise<void>;
}

export const expoLinks: LinkService = {
  async openInMaps(lat, lon) {
    // Without toFixed, a longitude next to the Greenwich meridian would be written as `1e-7`.
    const point = encodeURIComponent(`${lat.toFixed(6)},${lon.toFixed(6)}`);
    // expo-web-browser accepts only http(s) on iOS, so neither `maps:` nor `geo:` is used.
    await openBrowserAsync(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${point}&q=${point}`
        : `https://www.google.com/maps/search/?api=1&query=${point}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
};
