import { contrastBetween, type Contrast } from 'core/pinyin/contrasts';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { parseSyllable } from 'core/pinyin/syllable';
import { deductionFor } from './marking';
import type { Mistake, Paper, PaperItem } from './types';

export type ReadSection = Mistake['section'];

/** What went wrong: a known contrast, or else the part of the syllable. */
export type Cause =
  Contrast | 'initial' | 'final' | 'tone' | 'misread' | 'unclear' | 'skipped';

/** A mistake in its place on the paper. */
export interface Finding extends Mistake {
  cause: Cause;
  /** The character, word or clause that it lies in. */
  item: PaperItem;
  /** Which of the item's syllables it is. */
  offset: number;
}

export interface Loss {
  cause: Cause;
  count: number;
  marks: number;
}

export const itemsOf = (paper: Paper, section: ReadSection): PaperItem[] =>
  ({ 1: paper.characters, 2: paper.words, 3: paper.passage.clauses })[section];

export function causeOf({
  expected,
  heard,
}: Pick<Mistake, 'expected' | 'heard'>): Cause {
  if (heard === null) return 'skipped';
  const contrast = contrastBetween(expected, heard);
  if (contrast) return contrast;

  const wanted = parseSyllable(expected);
  const said = parseSyllable(heard);
  const [part, ...others] = (
    ['initial', 'final', 'tone', 'erhua'] as const
  ).filter(name => wanted[name] !== said[name]);
  if (others.length > 0) return 'misread';
  return part === 'tone' && wanted.tone === NEUTRAL_TONE
    ? 'neutral'
    : (part ?? 'unclear');
}

export function findingsOf(
  paper: Paper,
  mistakes: readonly Mistake[],
): Finding[] {
  const placesIn = (section: ReadSection): Pick<Finding, 'item' | 'offset'>[] =>
    itemsOf(paper, section).flatMap(item =>
      item.spoken.map((_, offset) => ({ item, offset })),
    );
  const places = { 1: placesIn(1), 2: placesIn(2), 3: placesIn(3) };
  return mistakes.flatMap(mistake => {
    const place = places[mistake.section][mistake.index];
    return place ? { ...mistake, ...place, cause: causeOf(mistake) } : [];
  });
}

/** The marks that each cause cost, the dearest first. */
export const lossesOf = (findings: readonly Finding[]): Loss[] =>
  [...new Set(findings.map(({ cause }) => cause))]
    .map(cause => {
      const alike = findings.filter(finding => finding.cause === cause);
      return { cause, count: alike.length, marks: deductionFor(alike) };
    })
    .sort(
      (first, second) =>
        second.marks - first.marks || second.count - first.count,
    );
