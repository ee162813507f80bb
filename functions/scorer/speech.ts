import type { Hearing } from './listen';
import { STEPS_PER_SECOND, type Span } from './model';
import { best, sum } from './numbers';
import { BASES } from './rivals';

/** Among this many syllables in a row, speech has at least this many different ones. */
const VARIETY = { run: 16, different: 8 };
/** Longer silences are not speaking time. */
const LONG_PAUSE_SECONDS = 3;
const HESITATION_SECONDS = 1.5;

export interface Speech {
  syllables: number;
  /** Speaking time, with its ordinary pauses. */
  seconds: number;
  hesitations: number;
}

/** Leaves out humming, tones and chanting, which repeat the same few syllables. */
async function variedSyllables({ syllables, judge }: Hearing): Promise<Span[]> {
  const heard = (await judge(syllables)).map(({ likelihood }) =>
    best(BASES, likelihood),
  );
  return syllables.filter((_, index) => {
    const start = Math.max(
      0,
      Math.min(index - VARIETY.run / 2, heard.length - VARIETY.run),
    );
    return (
      new Set(heard.slice(start, start + VARIETY.run)).size >= VARIETY.different
    );
  });
}

/** How much was said, whatever its words. */
export async function measureSpeech(hearing: Hearing): Promise<Speech> {
  const spoken = await variedSyllables(hearing);
  const lengths = spoken.map(
    ({ start, end }) => (end - start) / STEPS_PER_SECOND,
  );
  const pauses = spoken.map(
    ({ start }, index) =>
      (start - (spoken[index - 1]?.end ?? start)) / STEPS_PER_SECOND,
  );
  return {
    syllables: spoken.length,
    seconds:
      sum(lengths) + sum(pauses.filter(pause => pause <= LONG_PAUSE_SECONDS)),
    hesitations: pauses.filter(pause => pause > HESITATION_SECONDS).length,
  };
}
