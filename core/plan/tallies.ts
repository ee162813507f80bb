import type { Contrast } from 'core/pinyin/contrasts';

/** Counts may be fractions: a miss is shared among the contrasts that could have caused it. */
export interface Tally {
  seen: number;
  missed: number;
}

export type Tallies = Partial<Record<Contrast, Tally>>;

export function addTallies(first: Tallies, second: Tallies): Tallies {
  const sum = { ...first };
  for (const [contrast, { seen, missed }] of Object.entries(second) as [
    Contrast,
    Tally,
  ][]) {
    const before = first[contrast];
    sum[contrast] = {
      seen: hundredths((before?.seen ?? 0) + seen),
      missed: hundredths((before?.missed ?? 0) + missed),
    };
  }
  return sum;
}

const hundredths = (value: number): number => Math.round(value * 100) / 100;
