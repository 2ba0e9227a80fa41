import seedrandom from 'seedrandom';

/** A seeded source of random choices, so that generated data is reproducible. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: string | number) {
    this.getFraction = seedrandom(String(seed));
  }

  /** Returns an integer from `min` to `max`, both included. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** Picks each item in proportion to its integer weight. */
  pickWeightedItem<Item>(
    items: readonly Item[],
    getWeight: (item: Item) => number,
  ): Item {
    return this.pickItem(
      items.flatMap(item => Array<Item>(getWeight(item)).fill(item)),
    );
  }

  /** Picks early items more often than late ones, as customers do on a menu. */
  pickSkewedItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getFraction() ** 2 * items.length)];
  }
}
