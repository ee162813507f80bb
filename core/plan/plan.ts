import { CATEGORIES, type Category } from 'core/bank/types';
import { addDays, daysBetween, type Day } from 'core/calendar/day';
import type { Region } from './regions';

export const TARGET_DAYS = { least: 3, most: 180 } as const;

export const CARD_PLACES = [300, 1000, 'all'] as const;
export const PASSAGE_PLACES = [5, 15, 'all'] as const;

/** How many items of each large category the plan holds. Initials, finals and tones are planned whole. */
export interface Places {
  mono: (typeof CARD_PLACES)[number];
  multi: (typeof CARD_PLACES)[number];
  passage: (typeof PASSAGE_PLACES)[number];
}

/** What is studied. */
export interface Scope {
  categories: readonly Category[];
  places: Places;
  region: Region | null;
}

export interface Plan extends Scope {
  startDate: Day;
  endDate: Day;
}

/** What the plan form holds. */
export interface Choices extends Scope {
  /** Days to the deadline, counting today. */
  days: number;
}

export const DEFAULT_CHOICES: Choices = {
  categories: CATEGORIES,
  places: { mono: 300, multi: 300, passage: 5 },
  region: null,
  days: 30,
};

/** Counts today, and is 0 once the deadline has passed. */
export const daysRemaining = (endDate: Day, today: Day): number =>
  Math.max(0, daysBetween(today, endDate) + 1);

/** What the planner divides by: past the deadline it plans as if each day were the last. */
export const daysLeft = (endDate: Day, today: Day): number =>
  Math.max(1, daysRemaining(endDate, today));

/** The form's values for a saved plan. Near the deadline `days` is under the least that can be chosen. */
export function choicesOf(
  { categories, places, region, endDate }: Plan,
  today: Day,
): Choices {
  return { categories, places, region, days: daysLeft(endDate, today) };
}

/** Changed days count from today, and unchanged days leave the deadline where it is. */
export function planFrom(
  { categories, places, region, days }: Choices,
  current: Plan | null,
  today: Day,
): Plan {
  const scope: Scope = {
    categories: CATEGORIES.filter(category => categories.includes(category)),
    places,
    region,
  };
  if (current && days === daysLeft(current.endDate, today))
    return { ...current, ...scope };
  if (
    !Number.isInteger(days) ||
    days < TARGET_DAYS.least ||
    days > TARGET_DAYS.most
  ) {
    throw new RangeError(
      `A plan takes ${TARGET_DAYS.least} to ${TARGET_DAYS.most} whole days, not ${days}`,
    );
  }
  const startDate =
    current && current.startDate < today ? current.startDate : today;
  return { ...scope, startDate, endDate: addDays(today, days - 1) };
}
