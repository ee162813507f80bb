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
  unseenCount: number;
  /** In listed order. It takes a pass over the category, which most callers do without. */
  listUnseen: () => Item[];
}

export type Survey = Record<Category, Shelf>;

export const byCategory = <Value>(
  valueOf: (category: Category) => Value,
): Record<Category, Value> =>
  Object.fromEntries(
    CATEGORIES.map(category => [category, valueOf(category)]),
  ) as Record<Category, Value>;

function shelfOf(open: readonly Item[], studied: Studied[]): Shelf {
  return {
    studied,
    unseenCount: open.length - studied.length,
    listUnseen: () => {
      const introduced = new Set(studied.map(({ item }) => item.id));
      return open.filter(item => !introduced.has(item.id));
    },
  };
}

/** Sorts the bank into studied and unseen, leaving out locked passages. Planning's one pass over the states. */
export function surveyBank({ learner, bank }: Context): Survey {
  const { reviews, member } = learner;
  const studied = byCategory((): Studied[] => []);
  reviews.forEach(state => {
    const item = bank.get(state.itemId);
    if (item && !isLocked(item, state, member))
      studied[item.category].push({ item, state });
  });
  const open = {
    ...bank.items,
    passage: bank.items.passage.filter(
      item => !isLocked(item, reviews.get(item.id), member),
    ),
  };
  return byCategory(category => shelfOf(open[category], studied[category]));
}

/** How many more of a category's items fit in its places. */
function openPlaces(
  survey: Survey,
  category: Category,
  places: Places,
): number {
  const { studied, unseenCount } = survey[category];
  const limits: Partial<Record<Category, number | 'all'>> = places;
  const limit = limits[category] ?? 'all';
  return limit === 'all'
    ? unseenCount
    : Math.min(unseenCount, Math.max(0, limit - studied.length));
}

/** How many of a category's items a plan that includes it holds, studied or not. */
export const plannedCount = (
  survey: Survey,
  category: Category,
  places: Places,
): number =>
  survey[category].studied.length + openPlaces(survey, category, places);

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
  CATEGORIES.reduce<Studied[]>((all, category) => {
    const { studied } = survey[category];
    return all.concat(
      categories.includes(category)
        ? studied
        : studied.filter(({ state }) => state.pinned),
    );
  }, []);

/** Oldest due first, then by category, then in listed order. */
export const byDueDate = (first: Studied, second: Studied): number =>
  first.state.dueAt - second.state.dueAt ||
  CATEGORIES.indexOf(first.item.category) -
    CATEGORIES.indexOf(second.item.category) ||
  first.item.order - second.item.order;
