import { spellingOf, type Syllable } from 'core/pinyin/syllable';
import { typedEnd, type TypedPinyin } from 'core/pinyin/typed';
import type { Bank, Item } from './types';

/** Items that are what was typed, that start with it, and that hold it further in. */
export type Tiers = [exact: Item[], leading: Item[], inner: Item[]];

const NO_MATCH = -1;

/** `typedEnd`, remembered: thousands of words share a few hundred syllables. */
function endFinder(
  typed: TypedPinyin,
): (start: number, syllable?: Syllable) => number {
  const known: Map<Syllable, number>[] = [];
  return (start, syllable) => {
    if (syllable === undefined || syllable[0] !== typed.letters[start])
      return NO_MATCH;
    const ends = (known[start] ??= new Map<Syllable, number>());
    let end = ends.get(syllable);
    if (end === undefined) {
      end = typedEnd(typed, start, syllable) ?? NO_MATCH;
      ends.set(syllable, end);
    }
    return end;
  };
}

/** Finds an item's tier. Dictionary tones and spoken ones both match. */
function tierFinder(typed: TypedPinyin): (item: Item) => 0 | 1 | 2 | undefined {
  const endOf = endFinder(typed);
  const { length } = typed.letters;
  return ({ syllables, spoken }) => {
    for (let first = 0; first < syllables.length; first++) {
      let position = 0;
      let next = first;
      for (; position !== NO_MATCH && position < length; next++) {
        const end = endOf(position, syllables[next]);
        position =
          end === NO_MATCH && spoken !== syllables
            ? endOf(position, spoken[next])
            : end;
      }
      if (position === NO_MATCH) continue;
      if (first > 0) return 2;
      return position === length && next === syllables.length ? 0 : 1;
    }
    return undefined;
  };
}

/** Characters and words that match from a syllable typed in full. */
export function matchesOf({ bySyllable }: Bank, typed: TypedPinyin): Tiers {
  const { letters } = typed;
  const tierOf = tierFinder(typed);
  const tiers: Tiers = [[], [], []];
  const file = (item: Item): void => {
    const tier = tierOf(item);
    if (tier !== undefined) tiers[tier].push(item);
  };
  const visit = (holders: readonly Item[], syllable: Syllable): void => {
    if (syllable[0] === letters[0] && letters.startsWith(spellingOf(syllable)))
      holders.forEach(file);
  };
  bySyllable.mono.forEach(visit);
  bySyllable.multi.forEach(visit);
  return tiers;
}

/** Characters and words whose first syllable is still being typed. */
export function completionsOf(
  { bySyllable }: Bank,
  typed: TypedPinyin,
): Item[] {
  const { letters } = typed;
  const found: Item[] = [];
  const visit = (holders: readonly Item[], syllable: Syllable): void => {
    if (
      syllable[0] !== letters[0] ||
      (typedEnd(typed, 0, syllable) ?? 0) <= letters.length
    )
      return;
    holders.forEach(item => item.syllables[0] === syllable && found.push(item));
  };
  bySyllable.mono.forEach(visit);
  bySyllable.multi.forEach(visit);
  return found;
}
