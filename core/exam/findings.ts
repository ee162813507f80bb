import type { Bank, Clip } from 'core/bank/types';
import { contrastBetween, type Contrast } from 'core/pinyin/contrasts';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { parseSyllable } from 'core/pinyin/syllable';
import { itemsForMistakes } from 'core/study/examMiss';
import { filesOf, type Report } from './life';
import { deductionFor } from './marking';
import type { Take } from './roomTypes';
import type { Mistake, PaperItem } from './types';

/** What went wrong: a known contrast, or else the part of the syllable. */
export type Cause =
  Contrast | 'initial' | 'final' | 'tone' | 'misread' | 'unclear' | 'skipped';

/** A mistake with all that is needed to show it, hear it and review it. */
export interface Finding extends Mistake {
  cause: Cause;
  /** The word or clause that it lies in. */
  context: string | null;
  /** The model's reading of the whole word, or else of the syllable. */
  clip: Clip;
  recording: { name: string; fromMs: number; toMs: number } | null;
  /** The card that reviews it, if the bank has one. */
  itemId: string | undefined;
}

interface Loss {
  cause: Cause;
  count: number;
  marks: number;
}

/** A syllable cut at its very edges is hard to recognise. */
const LISTENING_MARGIN_MS = 200;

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

function recordingOf(
  { section, span }: Mistake,
  takes: readonly Take[],
): Finding['recording'] {
  const name = span && filesOf(takes, section)[span.file];
  if (!name) return null;
  return {
    name,
    fromMs: Math.max(0, span.startMs - LISTENING_MARGIN_MS),
    toMs: span.endMs + LISTENING_MARGIN_MS,
  };
}

const itemBySyllable = (items: readonly PaperItem[]): PaperItem[] =>
  items.flatMap(item => item.spoken.map(() => item));

export function findingsOf(
  { paper, takes, result }: Report,
  bank: Bank,
): Finding[] {
  const contexts = {
    1: [],
    2: itemBySyllable(paper.words),
    3: itemBySyllable(paper.passage.clauses),
  };
  const placed = result.mistakes.map(mistake => {
    const context = contexts[mistake.section][mistake.index];
    return {
      mistake,
      context,
      word: mistake.section === 2 ? context : undefined,
    };
  });
  const cards = itemsForMistakes(
    bank,
    placed.map(({ mistake, word }) => ({ ...mistake, word: word?.text })),
  );
  return placed.map(({ mistake, context, word }, index) => ({
    ...mistake,
    cause: causeOf(mistake),
    context: context?.text.trim() ?? null,
    clip: bank.clipFor(word?.spoken ?? [mistake.expected]),
    recording: recordingOf(mistake, takes),
    itemId: cards[index]?.id,
  }));
}

/** The findings of one cause. With none chosen, all but the skipped ones: an unfinished section has hundreds, and they say nothing of her sounds. */
export const listedFindings = (
  findings: readonly Finding[],
  chosen: Cause | null,
): Finding[] =>
  findings.filter(({ cause }) =>
    chosen ? cause === chosen : cause !== 'skipped',
  );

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
