import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both ends are included. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  /** Like `pickInteger`, but half of the results are an end or its neighbour. */
  pickIntegerNearBounds(min: number, max: number): number {
    return this.pickBoolean(0.5) ? this.pickItem([min, min, min + 1, max]) : this.pickInteger(min, max);
  }

  pickBoolean(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  pickItem<const Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }

  /** Returns at least one item, in the original order. */
  pickSubset<Item>(items: readonly Item[], probability: number): Item[] {
    const requiredItem = this.pickItem(items);
    return items.filter((item) => item === requiredItem || this.pickBoolean(probability));
  }

  /** With `probability`, returns 1 to `maxCount` results of `createItem`, and otherwise none. */
  createItems<Item>(probability: number, maxCount: number, createItem: (index: number) => Item): Item[] {
    const length = this.pickBoolean(probability) ? this.pickInteger(1, maxCount) : 0;
    return Array.from({ length }, (_, index) => createItem(index));
  }
}
