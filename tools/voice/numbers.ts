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

/** Fills each gap with a straight line between its neighbours. */
export function bridgeGaps(values: readonly (number | undefined)[]): number[] {
  return values.map((value, index) => {
    if (value !== undefined) return value;
    let [left, right] = [index, index];
    while (left >= 0 && values[left] === undefined) left--;
    while (right < values.length && values[right] === undefined) right++;
    const from = values[left] ?? values[right] ?? 0;
    return mix(from, values[right] ?? from, (index - left) / (right - left));
  });
}
