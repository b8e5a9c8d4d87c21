import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Every choice of one history, so that its seed replays it. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.jump();
  }

  int(least: number, most: number) {
    return uniformInt(this.generator, least, most);
  }

  percent(chance: number) {
    return this.int(1, 100) <= chance;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items.length > 0 ? items[this.int(0, items.length - 1)] : undefined;
  }

  weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
    let roll = this.int(
      1,
      choices.reduce((sum, [weight]) => sum + weight, 0),
    );
    return choices.find(([weight]) => (roll -= weight) <= 0)![1];
  }

  bytes = (count: number) => Uint8Array.from({ length: count }, () => this.int(0, 255));
}
