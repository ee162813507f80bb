import { sectionScore } from 'core/exam/marking';
import { SECTIONS } from 'core/exam/sections';
import { marksLost, type Ladder } from './numbers';
import type { Speech } from './speech';

// prettier-ignore
const LADDERS = {
  secondsMissing: [[16, 1], [31, 2], [46, 3], [61, 4], [91, 5], [121, 6]],
  hesitations: [[4, 0.5], [8, 1], [14, 2], [20, 3]],
  secondsPerSyllable: [[0.43, 0.5], [0.5, 1], [0.6, 2], [0.75, 3]],
  errors: [[1, 1], [3, 2], [5, 3], [8, 4], [10, 5], [13, 6], [16, 9], [21, 10], [26, 11], [31, 12], [46, 13], [61, 14]],
  errorsWithAccent: [[0, 5], [8, 6], [10, 7], [13, 8]],
} satisfies Record<string, Ladder>;

const TOO_SHORT_SECONDS = 30;
/** Errors are counted as for a talk of this length, so that saying more never costs more. */
const TALK_SYLLABLES = 500;
/** The share of a standard reading that the scorer itself calls wrong. */
const FALSE_ERROR_RATE = 0.01;
const CLEAR_ACCENT_CONTRASTS = 2;

/** How the candidate pronounced sections 1 to 3. */
export interface Pronunciation {
  /** The share of the syllables she read that were wrong. */
  errorRate: number;
  weakContrasts: number;
}

function pronunciationDeduction({
  errorRate,
  weakContrasts,
}: Pronunciation): number {
  const errors = Math.round(
    Math.max(0, errorRate - FALSE_ERROR_RATE) * TALK_SYLLABLES,
  );
  return Math.max(
    marksLost(LADDERS.errors, errors),
    weakContrasts >= CLEAR_ACCENT_CONTRASTS
      ? marksLost(LADDERS.errorsWithAccent, errors)
      : 0,
  );
}

/** Section 4, from what can be measured. Vocabulary, grammar and the topic cost nothing. */
export function talkScore(
  { seconds, syllables, hesitations }: Speech,
  pronunciation: Pronunciation,
): number {
  if (seconds <= TOO_SHORT_SECONDS) return 0;
  const fluency = Math.max(
    marksLost(LADDERS.hesitations, hesitations),
    marksLost(LADDERS.secondsPerSyllable, seconds / syllables),
  );
  const time = marksLost(
    LADDERS.secondsMissing,
    SECTIONS[4].limitSec - seconds,
  );
  return sectionScore(
    4,
    time + fluency + pronunciationDeduction(pronunciation),
  );
}
