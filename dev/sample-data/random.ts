import { randomInt, randomLcg } from 'd3-random';

export interface Random {
  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const source = randomLcg(seed);
  const nextInteger = (min: number, max: number): number =>
    randomInt.source(source)(min, max + 1)();
  return {
    nextInteger,
    nextBoolean: (probability) => source() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('pickItem requires a non-empty array');
      return item;
    },
  };
}
