import type { Category, Item } from 'core/bank/types';
import { CAP_SEC, NEW_CARD_SEC } from './costs';
import { pickItems } from './picks';
import type { Scope } from './plan';
import { unintroducedCount, type Survey } from './survey';
import type { Tallies } from './tallies';
import { withRegion } from './weakness';

/** The head of a list, and the length of the whole. A day needs only the head of a list of thousands. */
interface Line {
  head: Item[];
  length: number;
}

/** Spreads lists evenly through one another, by each item's position over its list's length. */
function merge(lines: readonly Line[], limit: number): Line {
  const head = lines
    .flatMap((line, rank) =>
      line.head.map((item, position) => ({
        item,
        rank,
        share: position / line.length,
      })),
    )
    .sort(
      (first, second) => first.share - second.share || first.rank - second.rank,
    )
    .slice(0, limit)
    .map(({ item }) => item);
  return { head, length: lines.reduce((sum, line) => sum + line.length, 0) };
}

/** The first items that the plan has still to introduce: the sounds, then vocabulary, with passages spread through both. */
export function nextNewItems(
  survey: Survey,
  scope: Scope,
  known: Tallies,
  wanted: number,
): Item[] {
  // However many are wanted, nothing further down the list than this can fit in a day.
  const limit = Math.min(
    wanted,
    CAP_SEC / NEW_CARD_SEC + survey.passage.unseenCount,
  );
  const tallies = withRegion(known, scope.region);
  const line = (category: Category): Line => {
    const length = unintroducedCount(survey, category, scope);
    const count = Math.min(length, limit);
    return {
      head:
        count > 0 ? pickItems(category, survey[category], tallies, count) : [],
      length,
    };
  };
  const sounds = merge([line('initial'), line('final'), line('tone')], limit);
  const vocabulary = merge([line('mono'), line('multi')], limit);
  const cards = {
    head: [...sounds.head, ...vocabulary.head],
    length: sounds.length + vocabulary.length,
  };
  return merge([cards, line('passage')], limit).head;
}
