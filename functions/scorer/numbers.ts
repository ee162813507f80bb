export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** 0 for no values. */
export const mean = (values: readonly number[]): number =>
  sum(values) / Math.max(1, values.length);

/** The first of the values that measure highest. */
export function best<T>(
  values: Iterable<T>,
  measure: (value: T) => number,
): T | undefined {
  let winner: T | undefined;
  let highest = -Infinity;
  for (const value of values) {
    const height = measure(value);
    if (height > highest) [winner, highest] = [value, height];
  }
  return winner;
}

/** A marking scale: rising amounts, each with the marks lost from that amount up. */
export type Ladder = readonly (readonly [from: number, marks: number])[];

export const marksLost = (ladder: Ladder, amount: number): number =>
  ladder.findLast(([from]) => amount >= from)?.[1] ?? 0;
