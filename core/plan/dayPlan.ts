import type { Category } from 'core/bank/types';
import type { Day } from 'core/calendar/day';
import type { Rating } from 'core/schedule/reviewState';
import type { Tallies } from './tallies';

/** The warning that the deadline cannot be met under the cap. */
export interface Shortfall {
  /** The X of "about X days", counting today. 366 stands for "more than 365". */
  neededDays: number;
  /** What Extend sets: X, or the longest plan if X is longer. */
  extendTo: number;
}

export type RatingCounts = Record<Rating, number>;

export const NO_RATINGS: RatingCounts = { knew: 0, unsure: 0, forgot: 0 };

export const ratingTotal = ({ knew, unsure, forgot }: RatingCounts): number =>
  knew + unsure + forgot;

/** One study day. Its lists hold only what is still to do, so a finished day is small. */
export interface DayPlan {
  date: Day;
  reviewIds: readonly string[];
  newIds: readonly string[];
  /** Cards forgotten today that have yet to come back. */
  returnIds: readonly string[];
  /** Due reviews that did not fit under the cap. */
  reviewsWaiting: number;
  shortfall: Shortfall | null;
  /** The planned cards that are rated, and the sum of their estimates. */
  plannedDone: { reviewCount: number; newCount: number; estimateSec: number };
  doneSec: number;
  /** The part of `doneSec` that went on new items. */
  doneNewSec: number;
  ratings: RatingCounts;
  introduced: Partial<Record<Category, number>>;
  /** How each contrast fared in the day's first look at each card. */
  contrasts: Tallies;
  /** The zone in which the day was first opened, by which a date lost over the date line is known. */
  utcOffsetMin: number;
  /** How many unopened dates just before this one leave the streak unbroken. */
  excusedBefore: number;
}

export const blankDay = (date: Day): DayPlan => ({
  date,
  reviewIds: [],
  newIds: [],
  returnIds: [],
  reviewsWaiting: 0,
  shortfall: null,
  plannedDone: { reviewCount: 0, newCount: 0, estimateSec: 0 },
  doneSec: 0,
  doneNewSec: 0,
  ratings: NO_RATINGS,
  introduced: {},
  contrasts: {},
  utcOffsetMin: 0,
  excusedBefore: 0,
});

/** The share of the cap that is gone. Working fast wins no room in the plan. */
export const usedSec = (day: DayPlan): number =>
  Math.max(day.doneSec, day.plannedDone.estimateSec);

export const introducedIn = (
  day: DayPlan,
  categories: readonly Category[],
): number =>
  categories.reduce(
    (count, category) => count + (day.introduced[category] ?? 0),
    0,
  );

export const withIntroduced = (day: DayPlan, category: Category): DayPlan => ({
  ...day,
  introduced: {
    ...day.introduced,
    [category]: introducedIn(day, [category]) + 1,
  },
});

export function withoutItem(day: DayPlan, itemId: string): DayPlan {
  const others = (ids: readonly string[]): readonly string[] =>
    ids.includes(itemId) ? ids.filter(id => id !== itemId) : ids;
  return {
    ...day,
    reviewIds: others(day.reviewIds),
    newIds: others(day.newIds),
    returnIds: others(day.returnIds),
  };
}
