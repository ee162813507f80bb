export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** Reads between the entries of a list. Past either end, the end's value holds. */
export function interpolate(values: ArrayLike<number>, index: number): number {
  const within = clamp(index, 0, values.length - 1);
  const whole = Math.floor(within);
  const low = values[whole] ?? 0;
  return within === whole
    ? low
    : mix(low, values[whole + 1] ?? 0, within - whole);
}

export const median = (values: readonly number[]): number =>
  interpolate(new Float64Array(values).sort(), (values.length - 1) / 2);
