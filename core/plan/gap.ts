import { addDays, daysBetween, type Day } from 'core/calendar/day';
import { studyDayEndMs } from 'core/calendar/studyDay';
import type { Context } from './learner';
import { underReview, unintroducedTotal, type Survey } from './survey';

/** No journey moves the clock this far ahead without crossing the date line or half the world. */
const DATE_LINE_JUMP_MIN = 12 * 60;

/** How many of the unopened dates before this one leave the streak unbroken: all of them, or none. */
export function excusedDaysBefore(
  { learner, now }: Context,
  survey: Survey,
  date: Day,
): number {
  const { plan, latestDay } = learner;
  const latest = latestDay === null ? undefined : learner.days.get(latestDay);
  const gap = latest ? daysBetween(latest.date, date) - 1 : 0;
  if (!plan || !latest || gap <= 0) return 0;
  if (gap === 1 && now.zone(now.ms) - latest.utcOffsetMin >= DATE_LINE_JUMP_MIN)
    return gap;

  const gapEndMs = studyDayEndMs(addDays(date, -1), now.zone);
  const hadWork =
    unintroducedTotal(survey, plan) > 0 ||
    underReview(survey, plan.categories).some(
      ({ state }) => state.dueAt < gapEndMs,
    );
  return hadWork ? 0 : gap;
}
