import { addDays, daysFrom, type Day } from 'core/calendar/day';
import { studyDayEndMs } from 'core/calendar/studyDay';
import { todayOf, type Context } from 'core/plan/learner';
import { surveyBank, underReview } from 'core/plan/survey';

export interface DueDay {
  date: Day;
  count: number;
}

/** The reviews already scheduled for each day from tomorrow. Those due but not in today's plan go to tomorrow. */
export function upcomingReviews(context: Context, days: number): DueDay[] {
  const { learner, now } = context;
  const today = todayOf(context);
  const plannedToday = new Set(learner.days.get(today)?.reviewIds);
  const ahead = daysFrom(addDays(today, 1), days).map(date => ({
    date,
    count: 0,
    endMs: studyDayEndMs(date, now.zone),
  }));
  underReview(surveyBank(context), learner.plan?.categories ?? []).forEach(
    ({ state }) => {
      const day = ahead.find(({ endMs }) => state.dueAt < endMs);
      if (day && !plannedToday.has(state.itemId)) day.count++;
    },
  );
  return ahead.map(({ date, count }) => ({ date, count }));
}
