/** Seeded choices. FUZZ_SEED tries other ones. */
export class Dice {
  private state: number;

  constructor(stream = 0) {
    this.state = Number(process.env['FUZZ_SEED'] ?? 1) * 7919 + stream;
  }

  below(bound: number) {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return Math.floor((this.state / 2 ** 32) * bound);
  }

  chance(probability: number) {
    return this.below(1000) < probability * 1000;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)]!;
  }

  shuffled<T>(items: readonly T[]): T[] {
    const rest = [...items];
    return items.map(() => rest.splice(this.below(rest.length), 1)[0]!);
  }
}
