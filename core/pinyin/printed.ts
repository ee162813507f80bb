import { toneOf, type Syllable } from './syllable';

/** Pinyin as readers print it: 一 and 不 show their changed tones, and a third tone stays a third tone. */
export const printedSyllables = (
  dictionary: readonly Syllable[],
  spoken: readonly Syllable[],
): Syllable[] =>
  dictionary.map((syllable, index) =>
    toneOf(syllable) === 3 ? syllable : (spoken[index] ?? syllable),
  );
