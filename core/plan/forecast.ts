import { CAP_SEC } from './costs';
import type { Shortfall } from './dayPlan';
import type { Pace } from './pace';
import { TARGET_DAYS } from './plan';
import { HORIZON_DAYS } from './reviewLoad';
import { runTrial, type Workload } from './trial';

/**
 * A suggested deadline must hold on less than the cap.
 * The slack pays for bad days, and for misses until those are measured.
 */
const SAFE_BUDGET_SEC = { assumed: 1500, measured: 1610 };

/** One forgotten passage costs minutes, so plans with passages have worse bad days and keep more slack. */
const PASSAGE_SLACK_SEC = { each: 6, most: 90 };

/** The longest run of targets that one wave of reviews is taken to spoil. */
const WAVE_DAYS = 12;

/** The planned seconds that this learner gets through in a full day. */
export const dailyBudgetSec = ({ factor }: Pace): number =>
  Math.floor(CAP_SEC / Math.max(1, factor));

function safeBudgetSec(
  { passagesPlanned }: Workload,
  { factor, measured }: Pace,
): number {
  const passageSlackSec = Math.min(
    PASSAGE_SLACK_SEC.most,
    PASSAGE_SLACK_SEC.each * passagesPlanned,
  );
  return Math.floor(
    (measured
      ? SAFE_BUDGET_SEC.measured - passageSlackSec
      : SAFE_BUDGET_SEC.assumed) / factor,
  );
}

/** A target past the present deadline whose trial succeeds with time to spare. */
function neededDays(workload: Workload, daysLeft: number, pace: Pace): number {
  const budgetSec = safeBudgetSec(workload, pace);
  const least = Math.max(TARGET_DAYS.least, daysLeft + 1);
  let low = least;
  let high = HORIZON_DAYS;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (runTrial(workload, middle, budgetSec)) high = middle;
    else low = middle + 1;
  }
  if (!pace.measured || high === HORIZON_DAYS) return high;

  // Bisection can pass over a target that ends just before a wave of reviews. Only a measured pace can aim that finely.
  let days = Math.max(least, high - WAVE_DAYS);
  while (days < high && !runTrial(workload, days, budgetSec)) days++;
  return days;
}

/** The warning, if the plan cannot introduce all its items by the deadline. */
export function shortfallOf(
  workload: Workload,
  daysLeft: number,
  pace: Pace,
): Shortfall | null {
  // Only a clock that was set far back puts the deadline out of sight.
  if (
    daysLeft >= HORIZON_DAYS ||
    runTrial(workload, daysLeft, dailyBudgetSec(pace))
  )
    return null;
  const needed = neededDays(workload, daysLeft, pace);
  return { neededDays: needed, extendTo: Math.min(needed, TARGET_DAYS.most) };
}
