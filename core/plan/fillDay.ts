import type { Item } from 'core/bank/types';
import { studyDayEndMs } from 'core/calendar/studyDay';
import { CAP_SEC, newQuota, newSec, reviewSec } from './costs';
import { introducedIn, usedSec, type DayPlan } from './dayPlan';
import type { Context } from './learner';
import { nextNewItems } from './newOrder';
import { daysLeft, type Plan } from './plan';
import {
  byDueDate,
  underReview,
  unintroducedTotal,
  type Survey,
} from './survey';

/** The new items still owed on a day, before the cap trims them. */
export function quotaFor(survey: Survey, plan: Plan, day: DayPlan): number {
  return newQuota(
    unintroducedTotal(survey, plan),
    introducedIn(day, plan.categories),
    daysLeft(plan.endDate, day.date),
  );
}

/** Plans what is left of a day: due reviews first, then new items, skipping any that would pass the cap. */
export function fillDay(
  { learner, now }: Context,
  survey: Survey,
  plan: Plan,
  day: DayPlan,
): DayPlan {
  let roomSec = CAP_SEC - usedSec(day);
  const take = (
    items: readonly Item[],
    secondsOf: (item: Item) => number,
  ): string[] => {
    const ids: string[] = [];
    items.forEach(item => {
      const seconds = secondsOf(item);
      if (seconds > roomSec) return;
      roomSec -= seconds;
      ids.push(item.id);
    });
    return ids;
  };

  const endMs = studyDayEndMs(day.date, now.zone);
  const due = underReview(survey, plan.categories).filter(
    ({ state }) => state.dueAt < endMs,
  );
  const reviews = due
    .filter(({ state }) => state.seenOn !== day.date)
    .sort(byDueDate);
  const returns = due
    .filter(
      ({ state }) => state.seenOn === day.date && state.lastResult === 'forgot',
    )
    .sort(byDueDate);
  const reviewIds = take(
    reviews.map(({ item }) => item),
    reviewSec,
  );
  const reviewsWaiting = reviews.length - reviewIds.length;

  const quota = reviewsWaiting > 0 ? 0 : quotaFor(survey, plan, day);
  const newIds = take(
    nextNewItems(survey, plan, learner.contrasts, quota),
    newSec,
  );
  return {
    ...day,
    reviewIds,
    newIds,
    returnIds: returns.map(({ item }) => item.id),
    reviewsWaiting,
  };
}
