/** The seconds that a card took, and its estimate. A forgotten card's return has none, as no plan allows for it. */
export type PaceSample = readonly [spentSec: number, estimateSec: number];

const SAMPLES_KEPT = 200;
const SAMPLES_NEEDED = 50;
const PACE = { least: 1, most: 2 };

export const withSample = (
  samples: readonly PaceSample[],
  sample: PaceSample,
): PaceSample[] => samples.slice(1 - SAMPLES_KEPT).concat([sample]);

/** The real seconds that one planned second takes this learner. */
export function paceOf(samples: readonly PaceSample[]): number {
  if (samples.length < SAMPLES_NEEDED) return 1;
  const spentSec = samples.reduce((sum, sample) => sum + sample[0], 0);
  const estimateSec = samples.reduce((sum, sample) => sum + sample[1], 0);
  return Math.min(
    PACE.most,
    Math.max(PACE.least, spentSec / Math.max(1, estimateSec)),
  );
}
