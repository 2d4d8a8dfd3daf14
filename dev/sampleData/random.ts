// Seeded random choices, so that sample data is the same on every run.
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickItems<Item>(items: readonly Item[], count: number): Item[];
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const getInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    getInteger,
    pickItem<Item>(items: readonly Item[]): Item {
      return items[getInteger(0, items.length - 1)] as Item;
    },
    pickItems(items, count) {
      const remaining = [...items];
      return Array.from({ length: count }).flatMap(() =>
        remaining.splice(getInteger(0, remaining.length - 1), 1),
      );
    },
  };
}
