import { CAP_SEC } from './costs';
import type { Shortfall } from './dayPlan';
import { TARGET_DAYS } from './plan';
import { HORIZON_DAYS } from './reviewLoad';
import { runTrial, type Workload } from './trial';

/** A suggested deadline must hold on 25 minutes a day. The other five pay for misses. */
const SAFE_BUDGET_SEC = 1500;

/** The planned seconds that this learner gets through in a full day. */
export const dailyBudgetSec = (pace: number): number =>
  Math.floor(CAP_SEC / pace);

/** The least target past the present deadline whose trial succeeds with time to spare. */
function neededDays(
  workload: Workload,
  daysLeft: number,
  pace: number,
): number {
  let low = Math.max(TARGET_DAYS.least, daysLeft + 1);
  let high = HORIZON_DAYS;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (runTrial(workload, middle, Math.floor(SAFE_BUDGET_SEC / pace)))
      high = middle;
    else low = middle + 1;
  }
  return high;
}

/** The warning, if the plan cannot introduce all its items by the deadline. */
export function shortfallOf(
  workload: Workload,
  daysLeft: number,
  pace: number,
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
