import { FULL_TONES, INITIALS, NEUTRAL_TONE } from 'core/pinyin/sounds';
import type { SyllableParts } from 'core/pinyin/syllable';
import {
  CODAS,
  firstSound,
  LAST_SOUNDS,
  lastSound,
  MEDIALS,
  NUCLEI,
  rimeOf,
} from './rime';

/** A syllable among those said in the same breath. */
export interface Context {
  syllable: SyllableParts;
  before: SyllableParts | undefined;
  after: SyllableParts | undefined;
  index: number;
  count: number;
}

export const contextsOf = (syllables: readonly SyllableParts[]): Context[] =>
  syllables.map((syllable, index) => ({
    syllable,
    before: syllables[index - 1],
    after: syllables[index + 1],
    index,
    count: syllables.length,
  }));

const pairs = (
  firsts: readonly string[],
  seconds: readonly string[],
): string[] => firsts.flatMap(first => seconds.map(second => first + second));

const ONSETS = ['', ...INITIALS];
const TONES = [...FULL_TONES, NEUTRAL_TONE];
const OPENINGS = pairs(MEDIALS, NUCLEI);
const CLOSINGS = pairs(NUCLEI, CODAS);

const oneOf = <T>(choices: readonly T[], chosen: T | undefined): boolean[] =>
  choices.map(choice => choice === chosen);

/** The networks' view of a context. A change here needs the weights fitted again. */
export function contextFeatures(context: Context): number[] {
  const { syllable, before, after, count } = context;
  const rime = rimeOf(syllable);
  return [
    ...oneOf(ONSETS, syllable.initial),
    ...oneOf(NUCLEI, firstSound(rime)),
    ...oneOf(OPENINGS, rime.medial + rime.nucleus),
    ...oneOf(NUCLEI, rime.nucleus),
    ...oneOf(CLOSINGS, rime.nucleus + rime.coda),
    ...oneOf(LAST_SOUNDS, lastSound(rime)),
    ...oneOf(TONES, syllable.tone),
    ...oneOf(LAST_SOUNDS, before && lastSound(rimeOf(before))),
    ...oneOf(TONES, before?.tone),
    ...oneOf(ONSETS, after?.initial),
    ...oneOf(NUCLEI, after && firstSound(rimeOf(after))),
    ...oneOf(TONES, after?.tone),
    !before,
    !after,
    count === 1,
    count > 2,
  ].map(Number);
}
