/** A small seeded generator (mulberry32), so that a seed replays exactly. */
export class Random {
  constructor(private state: number) {}

  fraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance = (probability: number) => this.fraction() < probability;

  between = (least: number, most: number) => least + Math.floor(this.fraction() * (most - least + 1));

  pick = <T>(items: Iterable<T>): T | undefined => {
    const all = [...items];
    return all[this.between(0, all.length - 1)];
  };

  weighted<T>(choices: [weight: number, choice: T][]): T {
    let left = this.fraction() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)![1];
  }
}
