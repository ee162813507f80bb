import { CATEGORIES, type Category, type Item } from 'core/bank/types';
import type { StudyBank } from 'core/plan/learner';
import { byCategory } from 'core/plan/survey';

export type Counts = Partial<Record<Category, number>>;

/** An item with only the fields that the rules read. Its id is `category-order`. */
export function stubItem(
  category: Category,
  order: number,
  fields: object = {},
): Item {
  const id = `${category}-${order}`;
  return {
    id,
    category,
    order,
    text: id,
    syllables: [id],
    contrasts: [],
    charCount: 400,
    ...fields,
  } as unknown as Item;
}

export const stubItems = (
  category: Category,
  count: number,
  from = 1,
  fields: object = {},
): Item[] =>
  Array.from({ length: count }, (_, index) =>
    stubItem(category, from + index, fields),
  );

export const countedItems = (counts: Counts, fields: object = {}): Item[] =>
  CATEGORIES.flatMap(category =>
    stubItems(category, counts[category] ?? 0, 1, fields),
  );

export function bankOf(items: readonly Item[]): StudyBank {
  const byId = new Map(items.map(item => [item.id, item]));
  const listed = [...byId.values()].sort(
    (first, second) => first.order - second.order,
  );
  return {
    items: byCategory(category =>
      listed.filter(item => item.category === category),
    ) as unknown as StudyBank['items'],
    get: id => byId.get(id),
  };
}

export const countedBank = (counts: Counts): StudyBank =>
  bankOf(countedItems(counts));
