import { deductionFor, sectionScore } from 'core/exam/marking';
import { SECTIONS } from 'core/exam/sections';
import type { Mistake } from 'core/exam/types';
import type { Contrast } from 'core/pinyin/contrasts';
import type { Reading } from './follow';
import { marksLost, type Ladder } from './numbers';

// prettier-ignore
const LADDERS = {
  systematicFlaws: [[1, 0.5], [4, 1]],
  badPauses: [[1, 0.5], [4, 1], [7, 2]],
  goingBack: [[1, 0.5], [4, 1], [7, 2]],
} satisfies Record<string, Ladder>;

const BAD_PAUSE_MS = 1000;
const OVERTIME_MARKS = 1;
/** A recording can fall this far short of the time that its section ran. */
const CLOCK_SLACK_SECONDS = 2;
const NOT_INITIALS_OR_FINALS: readonly Contrast[] = [
  'tone1/4',
  'tone2/3',
  'sandhi',
  'neutral',
  'erhua',
];

/** Long silences inside a clause. Pausing the exam, which starts a new file, is not one. */
function countBadPauses({ attempts }: Reading): number {
  return attempts.filter(({ place, span }, index) => {
    const previous = attempts[index - 1];
    return (
      !place.startsItem &&
      previous?.place.index === place.index - 1 &&
      previous.span.file === span.file &&
      span.startMs - previous.span.endMs > BAD_PAUSE_MS
    );
  }).length;
}

/** What the passage loses beyond its wrong and skipped syllables. */
function passageDeduction(
  reading: Reading,
  weakContrasts: readonly Contrast[],
): number {
  const { script, attempts, addedSyllables, timesBack, seconds } = reading;
  const flaws = weakContrasts.filter(
    contrast => !NOT_INITIALS_OR_FINALS.includes(contrast),
  );
  const ranOutOfTime =
    seconds > SECTIONS[3].limitSec - CLOCK_SLACK_SECONDS &&
    attempts.at(-1)?.place !== script.at(-1);
  return (
    addedSyllables * deductionFor([{ section: 3, kind: 'wrong' }]) +
    marksLost(LADDERS.systematicFlaws, flaws.length) +
    marksLost(LADDERS.badPauses, countBadPauses(reading)) +
    marksLost(LADDERS.goingBack, timesBack) +
    (ranOutOfTime ? OVERTIME_MARKS : 0)
  );
}

export function readingScore(
  reading: Reading,
  mistakes: readonly Mistake[],
  weakContrasts: readonly Contrast[],
): number {
  const { section, attempts } = reading;
  if (attempts.length === 0) return 0;
  const own = mistakes.filter(mistake => mistake.section === section);
  const beyondSyllables =
    section === 3 ? passageDeduction(reading, weakContrasts) : 0;
  return sectionScore(section, deductionFor(own) + beyondSyllables);
}
