// The map picture of a match's location.
import Constants from 'expo-constants';

import { getTileIndex, TILE_ZOOM } from '@/domain/mapTiles';

export interface MapView {
  /** The URL of the map tile that contains the point. */
  getImageUrl(lat: number, lon: number): string;
}

export const tileMapView: MapView = {
  getImageUrl(lat, lon) {
    const { x, y } = getTileIndex({ lat, lon });
    const urlTemplate: string = Constants.expoConfig?.extra?.tileUrlTemplate;
    return urlTemplate.replace('{z}', `${TILE_ZOOM}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
  },
};
