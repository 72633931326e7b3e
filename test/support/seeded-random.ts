import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  /** Both bounds are included. */
  const pickInteger = (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    pickBoolean: (truePercent = 50) => pickInteger(1, 100) <= truePercent,
  };
}
