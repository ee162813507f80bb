import { addDays, daysFrom, type Day } from 'core/calendar/day';
import { blankDay, ratingTotal } from 'core/plan/dayPlan';
import { todayOf, type Context } from 'core/plan/learner';

export interface DayActivity {
  date: Day;
  doneSec: number;
  ratingCount: number;
}

export function activityOn({ learner }: Context, date: Day): DayActivity {
  const { doneSec, ratings } = learner.days.get(date) ?? blankDay(date);
  return { date, doneSec, ratingCount: ratingTotal(ratings) };
}

/** Oldest first, ending today. */
export const recentActivity = (context: Context, days: number): DayActivity[] =>
  daysFrom(addDays(todayOf(context), 1 - days), days).map(date =>
    activityOn(context, date),
  );
