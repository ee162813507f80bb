/** A normal distribution for each column of some rows. */
export class Gaussian {
  private readonly means: Float32Array;
  private readonly inverseDeviations: Float32Array;
  private readonly logScale: number;

  constructor(rows: readonly Float32Array[], addedVariance = 0) {
    const average = (
      of: (value: number, column: number) => number,
    ): Float32Array => {
      const totals = new Float64Array(rows[0]?.length ?? 0);
      for (const row of rows)
        for (let column = 0; column < totals.length; column++)
          totals[column] = (totals[column] ?? 0) + of(row[column] ?? 0, column);
      return Float32Array.from(totals, total => total / rows.length);
    };
    this.means = average(value => value);
    this.inverseDeviations = average(
      (value, column) => (value - (this.means[column] ?? 0)) ** 2,
    ).map(variance => 1 / Math.sqrt(variance + addedVariance));
    this.logScale = this.inverseDeviations.reduce(
      (total, scale) => total + Math.log(scale),
      0,
    );
  }

  standardScores(row: Float32Array): Float32Array {
    return row.map((_, column) => this.standardScore(row, column));
  }

  logLikelihood(row: Float32Array): number {
    let squares = 0;
    for (let column = 0; column < row.length; column++) {
      const score = this.standardScore(row, column);
      squares += score * score;
    }
    return this.logScale - squares / 2;
  }

  private standardScore(row: Float32Array, column: number): number {
    return (
      ((row[column] ?? 0) - (this.means[column] ?? 0)) *
      (this.inverseDeviations[column] ?? 0)
    );
  }
}
