import { withLookups } from 'core/bank/lookups';
import type { Bank, Item } from 'core/bank/types';

function repeated<Card extends Item>(
  cards: readonly Card[],
  times: number,
): Card[] {
  return Array.from({ length: times }, (_, copy) =>
    copy === 0
      ? cards
      : cards.map(card => ({
          ...card,
          id: `${card.id}#${copy}`,
          order: copy * cards.length + card.order,
        })),
  ).flat();
}

/** For benchmarks: the bank with its characters, words and passages copied under new ids. */
export function enlargeBank(bank: Bank, times = 10): Bank {
  const { items } = bank;
  return {
    ...bank,
    ...withLookups({
      ...items,
      mono: repeated(items.mono, times),
      multi: repeated(items.multi, times),
      passage: repeated(items.passage, times),
    }),
  };
}
