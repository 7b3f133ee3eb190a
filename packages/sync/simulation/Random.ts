/** A seeded generator (mulberry32), so that a failing run can be repeated exactly. */
export class Random {
  constructor(private state: number) {}

  /** From 0, inclusive, to 1, exclusive. */
  nextFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFraction() < probability;
  }

  pickItem<Item>(items: Iterable<Item>): Item | undefined {
    const list = [...items];
    return list[this.nextInteger(0, list.length - 1)];
  }

  /** Returns at least one item, unless `items` is empty. */
  pickSubset<Item>(items: readonly Item[]): Item[] {
    const requiredItem = this.pickItem(items);
    return items.filter(item => item === requiredItem || this.nextBoolean());
  }
}
