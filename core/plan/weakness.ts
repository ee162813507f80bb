import type { Item } from 'core/bank/types';
import type { Contrast } from 'core/pinyin/contrasts';
import { TYPICAL_CONTRASTS, type Region } from './regions';
import { addTallies, type Tallies, type Tally } from './tallies';

/** The estimated chance of missing a contrast. An untested one stands at a quarter. */
export const weaknessOf = (tally: Tally | undefined): number =>
  ((tally?.missed ?? 0) + 1) / ((tally?.seen ?? 0) + 4);

const tallyEach = (
  contrasts: readonly Contrast[],
  tallyOf: (contrast: Contrast) => Tally,
): Tallies =>
  Object.fromEntries(contrasts.map(contrast => [contrast, tallyOf(contrast)]));

/** A home region counts as one miss of each of its typical contrasts, which a few ratings outweigh. */
export const withRegion = (tallies: Tallies, region: Region | null): Tallies =>
  region
    ? addTallies(
        tallies,
        tallyEach(TYPICAL_CONTRASTS[region], () => ({ seen: 1, missed: 1 })),
      )
    : tallies;

const EXAM_FINDING: Tally = { seen: 40, missed: 28 };

/** The scorer hears what a learner cannot, so its finding replaces a kinder tally of her own ratings. */
export const withExamFindings = (
  tallies: Tallies,
  weak: readonly Contrast[],
): Tallies => ({
  ...tallies,
  ...tallyEach(
    weak.filter(
      contrast => weaknessOf(tallies[contrast]) < weaknessOf(EXAM_FINDING),
    ),
    () => EXAM_FINDING,
  ),
});

/** What one look at an item says of its contrasts. Only characters and words give evidence. */
export function evidenceFrom(
  item: Item,
  missed: boolean,
  _known: Tallies,
): Tallies {
  if (item.category !== 'mono' && item.category !== 'multi') return {};
  return tallyEach(item.contrasts, () => ({ seen: 1, missed: missed ? 1 : 0 }));
}

/** Groups of equally weak items, the weakest group first and each in the order given. */
export function groupByWeakness(
  items: readonly Item[],
  tallies: Tallies,
): Item[][] {
  const groups = new Map<number, Item[]>();
  const highest = (score: number, contrast: Contrast): number =>
    Math.max(score, weaknessOf(tallies[contrast]));
  items.forEach(item => {
    const score = item.contrasts.reduce(highest, 0);
    const group = groups.get(score);
    if (group) group.push(item);
    else groups.set(score, [item]);
  });
  return Array.from(groups)
    .sort((first, second) => second[0] - first[0])
    .map(entry => entry[1]);
}
