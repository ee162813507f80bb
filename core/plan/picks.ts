import type { Category, Item } from 'core/bank/types';
import type { Shelf } from './survey';
import type { Tallies } from './tallies';
import { groupByWeakness, weightOf, type WeaknessGroup } from './weakness';

/**
 * Deals places to the groups in proportion to their weight, as seats are dealt to parties. The weakest sound gets
 * most, but a second and a third get their turn, and so does an untested one while nothing is clearly weak.
 */
function deal(
  groups: readonly WeaknessGroup[],
  count: number,
  arrange: (items: Item[]) => Item[],
): Item[] {
  const hands = groups.map(({ weakness, items }) => ({
    items,
    weight: weightOf(weakness),
    taken: 0,
  }));
  const claim = ({ items, weight, taken }: (typeof hands)[number]): number =>
    taken < items.length ? weight / (taken + 0.5) : -1;
  const picks: Item[] = [];
  while (picks.length < count) {
    const hand = hands.reduce((best, other) =>
      claim(other) > claim(best) ? other : best,
    );
    if (hand.taken === 0) hand.items = arrange(hand.items);
    const item = hand.items[hand.taken++];
    if (!item) break;
    picks.push(item);
  }
  return picks;
}

/** Among equally weak characters, every toned syllable comes once before any comes again. */
function newSyllablesFirst(
  characters: readonly Item[],
  covered: Set<unknown>,
  count: number,
): Item[] {
  const firsts: Item[] = [];
  const repeats: Item[] = [];
  for (const character of characters) {
    if (firsts.length === count) break;
    (covered.has(character.syllables[0]) ? repeats : firsts).push(character);
    covered.add(character.syllables[0]);
  }
  return firsts.concat(repeats);
}

/** A category's next new items. Characters and words aim at weak sounds; the rest go in listed order. */
export function pickItems(
  category: Category,
  shelf: Shelf,
  tallies: Tallies,
  count: number,
): Item[] {
  const unseen = shelf.listUnseen();
  if (category !== 'mono' && category !== 'multi')
    return unseen.slice(0, count);
  const groups = groupByWeakness(unseen, tallies);
  if (category === 'multi') return deal(groups, count, words => words);
  const covered = new Set(shelf.studied.map(({ item }) => item.syllables[0]));
  return deal(groups, count, characters =>
    newSyllablesFirst(characters, covered, count),
  );
}
