import { ratingTotal, type DayPlan } from './dayPlan';
import type { Learner, PaceSample } from './learner';

export interface Pace {
  /** The real seconds that one planned second takes this learner, with the repeats that her misses cause. */
  factor: number;
  /** False while too few cards have been rated to tell. */
  measured: boolean;
}

const SAMPLES_KEPT = 200;
const SAMPLES_NEEDED = 50;
const DAYS_COUNTED = 7;

/** Days are planned by their estimates, so speed beyond the least here gets no more done. */
const SPEED = { least: 0.9, most: 2 };

/** The work that a rating adds, in cards. Forgot's is fitted in simulation, and Unsure is taken as half of it. */
const EXTRA_CARDS = { forgot: 0.7, unsure: 0.35 };

export const withSample = (
  samples: readonly PaceSample[],
  sample: PaceSample,
): PaceSample[] => samples.slice(1 - SAMPLES_KEPT).concat([sample]);

function speedOf(samples: readonly PaceSample[]): number {
  const total = samples.reduce(
    (sum, sample) => sum + sample[0] / Math.max(1, sample[1]),
    0,
  );
  return Math.min(SPEED.most, Math.max(SPEED.least, total / samples.length));
}

/** The extra work for each card known, over the last days studied. It is taken to double the work at most. */
function missOverhead(days: Learner['days']): number {
  const studied: DayPlan[] = [];
  days.forEach(day => {
    if (ratingTotal(day.ratings) > 0) studied.push(day);
  });
  const recent = studied
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .slice(-DAYS_COUNTED);
  const known = recent.reduce((sum, { ratings }) => sum + ratings.knew, 0);
  const extra = recent.reduce(
    (sum, { ratings }) =>
      sum +
      ratings.forgot * EXTRA_CARDS.forgot +
      ratings.unsure * EXTRA_CARDS.unsure,
    0,
  );
  return Math.min(1, extra / Math.max(1, known));
}

export const paceOf = ({ pace, days }: Learner): Pace =>
  pace.length < SAMPLES_NEEDED
    ? { factor: 1, measured: false }
    : { factor: speedOf(pace) * (1 + missOverhead(days)), measured: true };
