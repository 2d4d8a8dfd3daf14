// Web Mercator arithmetic: the tile that holds a point, and the tiles that fill a map around it.
import type { Coordinates } from './match';

export type GeoPoint = Pick<Coordinates, 'lat' | 'lon'>;

export const TILE_ZOOM = 15;
/** The side of a tile on screen, in dp. */
export const TILE_SIZE = 256;

const TILES_PER_AXIS = 2 ** TILE_ZOOM;
/** The projection's square ends just beyond this latitude. */
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position in tile units from the north-west corner of the world. */
export interface TilePosition {
  x: number;
  y: number;
}

export interface MapTile {
  id: string;
  center: GeoPoint;
  /** The offset of the tile's top left corner from the centre of the map, in dp. */
  left: number;
  top: number;
}

function projectPoint({ lat, lon }: GeoPoint): TilePosition {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE)) * RADIANS_PER_DEGREE;
  return {
    x: ((lon + 180) / 360) * TILES_PER_AXIS,
    y: ((1 - Math.asinh(Math.tan(latitude)) / Math.PI) / 2) * TILES_PER_AXIS,
  };
}

/** Columns repeat across the antimeridian. */
function wrapColumn(x: number): number {
  return (x + TILES_PER_AXIS) % TILES_PER_AXIS;
}

function getTileCenter({ x, y }: TilePosition): GeoPoint {
  const latitude = Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + 0.5)) / TILES_PER_AXIS)));
  return {
    lat: latitude / RADIANS_PER_DEGREE,
    lon: ((wrapColumn(x) + 0.5) / TILES_PER_AXIS) * 360 - 180,
  };
}

/** The indexes of the tiles on one axis that overlap `length` dp centred on `position`. */
function listTileIndexes(position: number, length: number): number[] {
  const halfLength = length / TILE_SIZE / 2;
  const firstIndex = Math.floor(position - halfLength);
  const tileCount = Math.ceil(position + halfLength) - firstIndex;
  return Array.from({ length: tileCount }, (_, offset) => firstIndex + offset);
}

/** The column and row of the tile that contains `point`. */
export function getTileIndex(point: GeoPoint): TilePosition {
  const { x, y } = projectPoint(point);
  return { x: wrapColumn(Math.floor(x)), y: Math.floor(y) };
}

/** The tiles that are visible in a map of `width` by `height` dp with `point` at its centre. */
export function listMapTiles(point: GeoPoint, width: number, height: number): MapTile[] {
  const position = projectPoint(point);
  const rows = listTileIndexes(position.y, height).filter((y) => y >= 0 && y < TILES_PER_AXIS);
  return rows.flatMap((y) =>
    listTileIndexes(position.x, width).map((x) => ({
      id: `${x}/${y}`,
      center: getTileCenter({ x, y }),
      left: (x - position.x) * TILE_SIZE,
      top: (y - position.y) * TILE_SIZE,
    })),
  );
}
