import { parseSyllable, type Syllable } from 'core/pinyin/syllable';

/** What the 儿 of erhua is read as: an ending of the syllable before it. */
export const ERHUA = 'r5';

/** A syllable without erhua, or ERHUA. A text has one for each of its characters. */
export type CharacterReading = string;

/** `nar3` → `na3`, `r5`. */
export const splitErhua = (
  syllables: readonly Syllable[],
): CharacterReading[] =>
  syllables.flatMap(syllable =>
    parseSyllable(syllable).erhua
      ? [syllable.replace(/r(?=\d)/, ''), ERHUA]
      : [syllable],
  );

/** `na3`, `r5` → `nar3`. */
export const joinErhua = (readings: readonly CharacterReading[]): Syllable[] =>
  readings
    .map((reading, index) =>
      readings[index + 1] === ERHUA ? reading.replace(/\d/, 'r$&') : reading,
    )
    .filter(reading => reading !== ERHUA);
