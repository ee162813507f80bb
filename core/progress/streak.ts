import { addDays } from 'core/calendar/day';
import { ratingTotal, type DayPlan } from 'core/plan/dayPlan';
import { todayOf, type Context } from 'core/plan/learner';

const hadWork = (day: DayPlan): boolean =>
  day.reviewIds.length + day.newIds.length > 0;

/** Study days in a row with a rating. Today while unstudied, and days with nothing to study, neither add nor break. */
export function streak(context: Context): number {
  const today = todayOf(context);
  let count = 0;
  for (let date = today; ;) {
    const day = context.learner.days.get(date);
    if (day && ratingTotal(day.ratings) > 0) count++;
    else if (date !== today && (!day || hadWork(day))) return count;
    date = addDays(date, -1 - (day?.excusedBefore ?? 0));
  }
}
