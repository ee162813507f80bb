import type { Syllable } from 'core/pinyin/syllable';
import { CATEGORIES, type Bank, type Item } from './types';

function indexBySyllable<Card extends Item>(
  cards: readonly Card[],
): Map<Syllable, Card[]> {
  const index = new Map<Syllable, Card[]>();
  cards.forEach(card => {
    card.syllables.forEach(syllable => {
      const holders = index.get(syllable);
      if (!holders) index.set(syllable, [card]);
      else if (holders[holders.length - 1] !== card) holders.push(card);
    });
  });
  return index;
}

/** The parts of a bank that follow from its items. */
export function withLookups(
  items: Bank['items'],
): Pick<Bank, 'items' | 'get' | 'bySyllable'> {
  const byId = new Map<string, Item>();
  const add = (item: Item): unknown => byId.set(item.id, item);
  CATEGORIES.forEach(category => items[category].forEach(add));
  return {
    items,
    get: id => byId.get(id),
    bySyllable: {
      mono: indexBySyllable(items.mono),
      multi: indexBySyllable(items.multi),
    },
  };
}
