import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Gives numbers from 0 up to, but not including, 1. */
export type Random = () => number;

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike; a jump sets them apart.
  generator.jump();
  return () => uniformFloat64(generator);
}

export function shuffled<T>(values: readonly T[], random: Random): T[] {
  return values
    .map(value => ({ value, key: random() }))
    .sort((first, second) => first.key - second.key)
    .map(({ value }) => value);
}
