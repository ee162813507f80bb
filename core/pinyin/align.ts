import { parseSyllable, type Syllable } from './syllable';

export interface AlignedCharacter {
  character: string;
  /** Position in the syllables; null for punctuation and for the 儿 of erhua. */
  syllableIndex: number | null;
}

export const isHanzi = (character: string): boolean =>
  /^[〇\u3400-\u9fff\u{20000}-\u{323af}]$/u.test(character);

/** Pairs each character of a text with its syllable: 这儿 is two characters and one syllable. */
export function alignText(
  text: string,
  syllables: readonly Syllable[],
): AlignedCharacter[] {
  let next = 0;
  let afterErhua = false;
  return Array.from(text, character => {
    const syllable = syllables[next];
    const silent =
      syllable === undefined ||
      !isHanzi(character) ||
      (afterErhua && character === '儿');
    afterErhua = !silent && parseSyllable(syllable).erhua;
    return { character, syllableIndex: silent ? null : next++ };
  });
}

/** The character that each syllable is read from. */
export function syllableCharacters(
  text: string,
  syllables: readonly Syllable[],
): string[] {
  return alignText(text, syllables)
    .filter(({ syllableIndex }) => syllableIndex !== null)
    .map(({ character }) => character);
}
