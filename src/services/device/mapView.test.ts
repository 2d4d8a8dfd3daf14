import { tileMapView } from './mapView';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { tileUrlTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png' } },
}));

test('fills the configured URL template with the tile of the point', () => {
  expect(tileMapView.getImageUrl(40.4168, -3.7038)).toBe(
    'https://tiles.invalid/15/16046/12355.png',
  );
});
