import { SPELLINGS } from 'core/pinyin/inventory';
import { FULL_TONES } from 'core/pinyin/sounds';
import type { Syllable } from 'core/pinyin/syllable';

/** Every syllable in all four tones, since any of them can be a trap's twin or what the scorer heard. */
export const TONED_SYLLABLES: readonly Syllable[] = SPELLINGS.flatMap(
  spelling => FULL_TONES.map(tone => `${spelling}${tone}`),
);
