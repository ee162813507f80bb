import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';
import type { Syllable } from 'core/pinyin/syllable';
import type { Character, Word } from './types';

/** A row is one string of fields. Those at its end are left off when empty. */
export const FIELD_SEPARATOR = '|';

/** A row names each of its contrasts by one letter: a for the first, b for the second. */
export const contrastLetter = (contrast: Contrast): string =>
  String.fromCharCode('a'.charCodeAt(0) + CONTRASTS.indexOf(contrast));

const CONTRAST_BY_LETTER = Object.fromEntries(
  CONTRASTS.map(contrast => [contrastLetter(contrast), contrast]),
);

/** Thousands of rows share a few hundred sets of contrasts. */
const contrastSets = new Map<string, readonly Contrast[]>();

function readContrasts(letters: string): readonly Contrast[] {
  let contrasts = contrastSets.get(letters);
  if (!contrasts) {
    contrasts = letters
      .split('')
      .map(letter => CONTRAST_BY_LETTER[letter] as Contrast);
    contrastSets.set(letters, contrasts);
  }
  return contrasts;
}

/** Read by index: destructuring runs an iterator, which is slow without a JIT. */
type Fields = [string, string, string, string?, string?];

export const characterId = (text: string, reading: Syllable): string =>
  'c:' + text + reading;

/** character | reading | contrasts | hint word | other readings */
export function readCharacterRow(row: string, index: number): Character {
  const fields = row.split(FIELD_SEPARATOR) as Fields;
  const syllables = [fields[1]];
  return {
    id: characterId(fields[0], fields[1]),
    category: 'mono',
    order: index + 1,
    text: fields[0],
    syllables,
    spoken: syllables,
    contrasts: readContrasts(fields[2]),
    hint: fields[3],
    readings: fields[4] ? syllables.concat(fields[4].split(' ')) : syllables,
  };
}

/** word | dictionary reading | contrasts | spoken reading, if it differs | another that passes */
export function readWordRow(row: string, index: number): Word {
  const fields = row.split(FIELD_SEPARATOR) as Fields;
  const syllables = fields[1].split(' ');
  return {
    id: 'w:' + fields[0],
    category: 'multi',
    order: index + 1,
    text: fields[0],
    syllables,
    spoken: fields[3] ? fields[3].split(' ') : syllables,
    contrasts: readContrasts(fields[2]),
    alsoSpoken: fields[4]?.split(' '),
  };
}
