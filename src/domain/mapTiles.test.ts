import fc from 'fast-check';

import { getTileIndex, listMapTiles, TILE_SIZE } from './mapTiles';

const LAST_TILE_INDEX = 2 ** 15 - 1;

const createPointArbitrary = (maxLatitude) =>
  fc.record({
    lat: fc.double({ min: -maxLatitude, max: maxLatitude, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });

test('Puerta del Sol is in tile 16046/12355', () => {
  expect(getTileIndex({ lat: 40.4168, lon: -3.7038 })).toEqual({ x: 16046, y: 12355 });
});

test('the poles are clamped to the first and last rows', () => {
  expect(getTileIndex({ lat: 90, lon: 0 }).y).toBe(0);
  expect(getTileIndex({ lat: -90, lon: 0 }).y).toBe(LAST_TILE_INDEX);
});

test('a map on the antimeridian takes tiles from both of its sides', () => {
  const tiles = listMapTiles({ lat: -16.8, lon: 180 }, 300, 1);

  expect(tiles.map(({ center }) => getTileIndex(center).x)).toEqual([LAST_TILE_INDEX, 0]);
});

test('a point on a tile corner is surrounded by its four tiles', () => {
  const tiles = listMapTiles({ lat: 0, lon: 0 }, 300, 200);

  expect(tiles.map(({ left, top }) => [left, top])).toEqual([
    [-TILE_SIZE, -TILE_SIZE],
    [0, -TILE_SIZE],
    [-TILE_SIZE, 0],
    [0, 0],
  ]);
});

test('the centre of the map is at the offset of the point within its tile', () => {
  const [tile] = listMapTiles({ lat: 40.4168, lon: -3.7038 }, 1, 1);

  // 40.4168, −3.7038 projects to 16046.872, 12355.605 at zoom 15.
  expect(-tile.left / TILE_SIZE).toBeCloseTo(0.872, 2);
  expect(-tile.top / TILE_SIZE).toBeCloseTo(0.605, 2);
});

test('the tiles cover the whole map, and none lies outside it', () => {
  fc.assert(
    fc.property(createPointArbitrary(85), (point) => {
      const tiles = listMapTiles(point, 326, 200);
      for (const [edge, halfLength] of [
        ['left', 163],
        ['top', 100],
      ]) {
        const offsets = tiles.map((tile) => tile[edge]);
        expect(Math.min(...offsets)).toBeLessThanOrEqual(-halfLength);
        expect(Math.min(...offsets) + TILE_SIZE).toBeGreaterThan(-halfLength);
        expect(Math.max(...offsets)).toBeLessThan(halfLength);
        expect(Math.max(...offsets) + TILE_SIZE).toBeGreaterThanOrEqual(halfLength);
      }
    }),
  );
});

test('any point gets distinct tiles that exist, its own among them', () => {
  fc.assert(
    fc.property(createPointArbitrary(90), (point) => {
      const indexes = listMapTiles(point, 326, 200).map(({ center }) => getTileIndex(center));

      expect(indexes).toContainEqual(getTileIndex(point));
      expect(new Set(indexes.map(({ x, y }) => `${x}/${y}`)).size).toBe(indexes.length);
      for (const index of indexes.flatMap(({ x, y }) => [x, y])) {
        expect(index).toBeGreaterThanOrEqual(0);
        expect(index).toBeLessThanOrEqual(LAST_TILE_INDEX);
      }
    }),
  );
});
