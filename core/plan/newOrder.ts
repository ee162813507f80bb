import type { Category, Item } from 'core/bank/types';
import type { Scope } from './plan';
import { unintroducedCount, type Shelf, type Survey } from './survey';
import type { Tallies } from './tallies';
import { groupByWeakness, withRegion } from './weakness';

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

/** Among equally weak characters, every toned syllable comes once before any comes again. */
function charactersByWeakness(
  { studied, unseen }: Shelf,
  tallies: Tallies,
): Item[] {
  const covered = new Set(studied.map(({ item }) => item.syllables[0]));
  return groupByWeakness(unseen, tallies).flatMap(group => {
    const firsts: Item[] = [];
    const repeats: Item[] = [];
    group.forEach(item => {
      (covered.has(item.syllables[0]) ? repeats : firsts).push(item);
      covered.add(item.syllables[0]);
    });
    return firsts.concat(repeats);
  });
}

function ranked(category: Category, shelf: Shelf, tallies: Tallies): Item[] {
  if (category === 'mono') return charactersByWeakness(shelf, tallies);
  return category === 'multi'
    ? groupByWeakness(shelf.unseen, tallies).flat()
    : shelf.unseen;
}

/** The first items that the plan has still to introduce: a mix of its categories, weak sounds first. */
export function nextNewItems(
  survey: Survey,
  scope: Scope,
  known: Tallies,
  limit: number,
): Item[] {
  const tallies = withRegion(known, scope.region);
  const line = (category: Category): Line => {
    const length = unintroducedCount(survey, category, scope);
    const wanted = Math.min(length, limit);
    return {
      head:
        wanted > 0
          ? ranked(category, survey[category], tallies).slice(0, wanted)
          : [],
      length,
    };
  };
  const sounds = merge([line('initial'), line('final'), line('tone')], limit);
  const vocabulary = merge([line('mono'), line('multi')], limit);
  return merge([merge([sounds, vocabulary], limit), line('passage')], limit)
    .head;
}
