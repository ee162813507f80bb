export const sumOf = <Value>(
  values: readonly Value[],
  amountOf: (value: Value) => number,
): number => values.reduce((sum, value) => sum + amountOf(value), 0);

export const meanOf = <Value>(
  values: readonly Value[],
  amountOf: (value: Value) => number,
): number => sumOf(values, amountOf) / values.length;
