import type { Item } from 'core/bank/types';
import type { Contrast } from 'core/pinyin/contrasts';
import { TYPICAL_CONTRASTS, type Region } from './regions';
import { addTallies, type Tallies, type Tally } from './tallies';

/** The estimated chance of missing a contrast. An untested one stands at a quarter. */
const weaknessOf = (tally: Tally | undefined): number =>
  ((tally?.missed ?? 0) + 1) / ((tally?.seen ?? 0) + 4);

function tallyEach(
  contrasts: readonly Contrast[],
  tallyOf: (contrast: Contrast) => Tally,
): Tallies {
  const tallies: Tallies = {};
  for (const contrast of contrasts) tallies[contrast] = tallyOf(contrast);
  return tallies;
}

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

/** A contrast's claim on blame and on new items. Being steep, it keeps a weak one's innocent neighbours clear. */
export const weightOf = (weakness: number): number => weakness ** 3;

/**
 * What one look at an item says of its contrasts. A success counts for each of them. A miss is shared out among
 * them by how weak each is known to be. A passage carries nearly every contrast, so it says nothing.
 */
export function evidenceFrom(
  { category, contrasts }: Item,
  missed: boolean,
  known: Tallies,
): Tallies {
  if (category === 'passage') return {};
  if (!missed) return tallyEach(contrasts, () => ({ seen: 1, missed: 0 }));
  const blame = (contrast: Contrast): number =>
    weightOf(weaknessOf(known[contrast]));
  const total = contrasts.reduce((sum, contrast) => sum + blame(contrast), 0);
  return tallyEach(contrasts, contrast => {
    const share = blame(contrast) / total;
    return { seen: share, missed: share };
  });
}

export interface WeaknessGroup {
  /** That of each item's weakest contrast, or 0 for items with none. */
  weakness: number;
  items: Item[];
}

/** Groups of equally weak items, the weakest group first and each in the order given. */
export function groupByWeakness(
  items: readonly Item[],
  tallies: Tallies,
): WeaknessGroup[] {
  const byWeakness = new Map<number, WeaknessGroup>();
  // The bank's items share a few hundred lists of contrasts, so each list is scored once.
  const byContrasts = new Map<readonly Contrast[], WeaknessGroup>();
  const groupFor = (contrasts: readonly Contrast[]): WeaknessGroup => {
    const weakness = contrasts.reduce(
      (highest, contrast) => Math.max(highest, weaknessOf(tallies[contrast])),
      0,
    );
    const group = byWeakness.get(weakness) ?? { weakness, items: [] };
    byWeakness.set(weakness, group);
    byContrasts.set(contrasts, group);
    return group;
  };
  items.forEach(item =>
    (byContrasts.get(item.contrasts) ?? groupFor(item.contrasts)).items.push(
      item,
    ),
  );
  return Array.from(byWeakness.values()).sort(
    (first, second) => second.weakness - first.weakness,
  );
}
