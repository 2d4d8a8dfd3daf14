import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { expoLinks } from './links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('opens the platform’s maps over https, with the coordinates in decimal notation', async () => {
  await expoLinks.openInMaps(41.5, -9e-7);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=41.500000%2C-0.000001&q=41.500000%2C-0.000001',
      android: 'https://www.google.com/maps/search/?api=1&query=41.500000%2C-0.000001',
    }),
  );
});
