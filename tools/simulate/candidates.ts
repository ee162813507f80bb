import { CATEGORIES, type Item } from 'core/bank/types';
import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';
import type { StudyBank } from 'core/plan/learner';
import { TYPICAL_CONTRASTS } from 'core/plan/regions';
import { shuffled, type Random } from 'core/random';

// The simulated people. They are the yardstick for the planner, so they are never adjusted to reach a figure.

/** Where errors lie: in contrasts as common as the regions make them, in any contrast alike, or nowhere special. */
export type ErrorPattern = 'regional' | 'anyContrast' | 'none';

export interface Population {
  pattern: ErrorPattern;
  /** The shares of their own errors that its members notice, dealt out in turn. */
  noticing: readonly number[];
  skipsDays: boolean;
}

export interface Candidate {
  weak: readonly Contrast[];
  /** The items that she says wrong until she learns them. */
  wrongIds: ReadonlySet<string>;
  noticing: number;
  /** Her time on a card over its estimate. */
  pace: number;
  /** Counted from 0. She never skips the first. */
  skippedDays: ReadonlySet<number>;
  /** Seeds her luck from card to card. */
  seed: number;
}

export const COURSE_DAYS = 30;
export const SLIP_RATE = 0.02;

type Range = readonly [least: number, most: number];

const WEAK_MISS_RATE: Range = [0.3, 0.9];
const UNPATTERNED_MISS_RATE: Range = [0.1, 0.3];
const PACE: Range = [0.8, 1.5];
const SKIP_CHANCE: Range = [0, 0.2];

export const between = ([least, most]: Range, random: Random): number =>
  least + (most - least) * random();

function drawWeakContrasts(pattern: ErrorPattern, random: Random): Contrast[] {
  if (pattern === 'none') return [];
  const pool =
    pattern === 'regional'
      ? Object.values(TYPICAL_CONTRASTS).flat()
      : CONTRASTS;
  return [...new Set(shuffled(pool, random))].slice(0, random() < 0.5 ? 2 : 3);
}

export function drawCandidates(
  bank: StudyBank,
  population: Population,
  count: number,
  random: Random,
): Candidate[] {
  const items = CATEGORIES.flatMap(
    (category): readonly Item[] => bank.items[category],
  );
  return Array.from({ length: count }, (_, index) => {
    const weak = drawWeakContrasts(population.pattern, random);
    const missRates = new Map(
      weak.map(contrast => [contrast, between(WEAK_MISS_RATE, random)]),
    );
    const baseRate =
      weak.length > 0 ? SLIP_RATE : between(UNPATTERNED_MISS_RATE, random);
    const missRateOf = (item: Item): number =>
      Math.max(
        baseRate,
        ...item.contrasts.map(contrast => missRates.get(contrast) ?? 0),
      );
    const skipChance = population.skipsDays ? between(SKIP_CHANCE, random) : 0;
    const laterDays = Array.from(
      { length: COURSE_DAYS - 1 },
      (_unused, day) => day + 1,
    );
    return {
      weak,
      wrongIds: new Set(
        items.filter(item => random() < missRateOf(item)).map(({ id }) => id),
      ),
      noticing: population.noticing[index % population.noticing.length] ?? 1,
      pace: between(PACE, random),
      skippedDays: new Set(laterDays.filter(() => random() < skipChance)),
      seed: Math.floor(random() * 2 ** 30),
    };
  });
}
