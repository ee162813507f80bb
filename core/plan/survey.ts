import { CATEGORIES, type Category, type Item } from 'core/bank/types';
import type { ReviewState } from 'core/schedule/reviewState';
import { isLocked } from './access';
import type { Context } from './learner';
import type { Places, Scope } from './plan';

export interface Studied {
  item: Item;
  state: ReviewState;
}

/** The items of one category that are open to the learner. */
export interface Shelf {
  studied: Studied[];
  /** In listed order. */
  unseen: Item[];
}

export type Survey = Record<Category, Shelf>;

export const byCategory = <Value>(
  valueOf: (category: Category) => Value,
): Record<Category, Value> =>
  Object.fromEntries(
    CATEGORIES.map(category => [category, valueOf(category)]),
  ) as Record<Category, Value>;

/** Sorts the bank into studied and unseen, leaving out locked passages. Planning's one pass over the states. */
export function surveyBank({ learner, bank }: Context): Survey {
  const studied = byCategory((): Studied[] => []);
  const introduced = new Set<string>();
  learner.reviews.forEach(state => {
    const item = bank.get(state.itemId);
    if (!item) return;
    introduced.add(item.id);
    if (!isLocked(item, state, learner.member))
      studied[item.category].push({ item, state });
  });
  return byCategory(category => {
    const items: readonly Item[] = bank.items[category];
    const unseen = items.filter(
      item =>
        !introduced.has(item.id) && !isLocked(item, undefined, learner.member),
    );
    return { studied: studied[category], unseen };
  });
}

/** How many more of a category's items fit in its places. */
export function openPlaces(
  survey: Survey,
  category: Category,
  places: Places,
): number {
  const { studied, unseen } = survey[category];
  const limits: Partial<Record<Category, number | 'all'>> = places;
  const limit = limits[category] ?? 'all';
  return limit === 'all'
    ? unseen.length
    : Math.min(unseen.length, Math.max(0, limit - studied.length));
}

/** How many of a category's items the plan has still to introduce. */
export const unintroducedCount = (
  survey: Survey,
  category: Category,
  scope: Scope,
): number =>
  scope.categories.includes(category)
    ? openPlaces(survey, category, scope.places)
    : 0;

export const unintroducedTotal = (survey: Survey, scope: Scope): number =>
  CATEGORIES.reduce(
    (sum, category) => sum + unintroducedCount(survey, category, scope),
    0,
  );

/** The studied items that get reviews. The rest are paused. */
export const underReview = (
  survey: Survey,
  categories: readonly Category[],
): Studied[] =>
  CATEGORIES.flatMap(category => {
    const { studied } = survey[category];
    return categories.includes(category)
      ? studied
      : studied.filter(({ state }) => state.pinned);
  });

/** Oldest due first, then by category, then in listed order. */
export const byDueDate = (first: Studied, second: Studied): number =>
  first.state.dueAt - second.state.dueAt ||
  CATEGORIES.indexOf(first.item.category) -
    CATEGORIES.indexOf(second.item.category) ||
  first.item.order - second.item.order;
