import { isHanzi } from 'core/pinyin/align';
import { readTyped } from 'core/pinyin/typed';
import { completionsOf, matchesOf, type Tiers } from './pinyinSearch';
import type { Bank, Item, Sound } from './types';

export const MAX_RESULTS = 100;

/** Longer than any word or title: the rest of a pasted page is not read. */
const MAX_QUERY_LENGTH = 64;

const byOrder = (first: Item, second: Item): number =>
  first.order - second.order;

/** The commonest of perhaps thousands, without sorting them all. */
function commonest(items: readonly Item[]): Item[] {
  let best: Item[] = [];
  let cutOff = Infinity;
  items.forEach(item => {
    if (item.order >= cutOff) return;
    if (best.push(item) < 2 * MAX_RESULTS) return;
    best = best.sort(byOrder).slice(0, MAX_RESULTS);
    cutOff = best[MAX_RESULTS - 1]?.order ?? cutOff;
  });
  return best.sort(byOrder);
}

function byCharacters({ items }: Bank, characters: string): Item[][] {
  const tiers: Tiers = [[], [], []];
  const file = (item: Item): void => {
    const position = item.text.indexOf(characters);
    if (position > 0) tiers[2].push(item);
    else if (position === 0) tiers[item.text === characters ? 0 : 1].push(item);
  };
  if (characters.length === 1) items.mono.forEach(file);
  items.multi.forEach(file);
  return [
    ...tiers,
    items.passage.filter(({ title }) => title.includes(characters)),
  ];
}

const soundsNamed = ({ items }: Bank, letters: string): Sound[] =>
  [...items.initial, ...items.final].filter(
    ({ text }) => text.replace('ü', 'v') === letters,
  );

function byPinyin(bank: Bank, query: string): Item[][] {
  const typed = readTyped(query);
  if (typed.letters === '') return [];
  return [
    soundsNamed(bank, typed.letters),
    ...matchesOf(bank, typed),
    completionsOf(bank, typed),
  ];
}

/** Finds items by their characters, or by pinyin however it is typed. The closest come first, then the commonest. */
export function searchBank(bank: Bank, typed: string): Item[] {
  const query = typed.trimStart().slice(0, MAX_QUERY_LENGTH).normalize('NFKC');
  const characters = Array.from(query).filter(isHanzi).join('');
  const found = new Set<Item>();
  for (const tier of characters
    ? byCharacters(bank, characters)
    : byPinyin(bank, query)) {
    if (found.size >= MAX_RESULTS) break;
    commonest(tier).forEach(item => found.add(item));
  }
  return [...found].slice(0, MAX_RESULTS);
}
