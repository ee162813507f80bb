import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';
import type { Syllable } from 'core/pinyin/syllable';
import type { Character, Word } from './types';

export type CharacterRow = readonly [
  text: string,
  reading: Syllable,
  contrasts: string,
  hint?: string,
  otherReadings?: readonly Syllable[],
];

export type WordRow = readonly [
  text: string,
  syllables: readonly Syllable[],
  contrasts: string,
  spoken?: readonly Syllable[],
  alsoSpoken?: readonly Syllable[],
];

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

export const characterId = (text: string, reading: Syllable): string =>
  'c:' + text + reading;

// Rows are read by index, since destructuring runs an iterator, which is slow without a JIT.

export function readCharacterRow(row: CharacterRow, index: number): Character {
  const syllables = [row[1]];
  return {
    id: characterId(row[0], row[1]),
    category: 'mono',
    order: index + 1,
    text: row[0],
    syllables,
    spoken: syllables,
    contrasts: readContrasts(row[2]),
    hint: row[3],
    readings: row[4] ? syllables.concat(row[4]) : syllables,
  };
}

export const readWordRow = (row: WordRow, index: number): Word => ({
  id: 'w:' + row[0],
  category: 'multi',
  order: index + 1,
  text: row[0],
  syllables: row[1],
  spoken: row[3] ?? row[1],
  contrasts: readContrasts(row[2]),
  alsoSpoken: row[4],
});
