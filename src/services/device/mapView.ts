// The map picture of a match's location.
import Constants from 'expo-constants';

export interface MapView {
  /** The URL of the map tile that contains the point. */
  getImageUrl(lat: number, lon: number): string;
}

const TILE_ZOOM = 15;

export const tileMapView: MapView = {
  getImageUrl(lat, lon) {
    const tileCount = 2 ** TILE_ZOOM;
    const x = Math.floor(((lon + 180) / 360) * tileCount);
    const y = Math.floor(
      ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * tileCount,
    );
    const urlTemplate: string = Constants.expoConfig?.extra?.tileUrlTemplate;
    return urlTemplate.replace('{z}', `${TILE_ZOOM}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
  },
};
