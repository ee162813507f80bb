import { syllableCharacters } from './align';
import { NEUTRAL_TONE, type Tone } from './sounds';
import { toneOf, withTone, type Syllable } from './syllable';

/** After these, 一 is an ordinal, a digit or the end of a word, and keeps its first tone. */
const PLAIN_YI_AFTER = /[第初〇零一二三四五六七八九十万统唯单专划归逐之其]/;
const PLAIN_YI_BEFORE = /[〇零一二三四五六七八九十月号]/;
/** 两万一千 counts, though 万一 does not. */
const COUNTING_YI_BEFORE = /[百千]/;

function yiTone(before: string, after: string, nextTone: Tone): Tone {
  if (before === '万' && COUNTING_YI_BEFORE.test(after)) return 4;
  if (PLAIN_YI_AFTER.test(before) || PLAIN_YI_BEFORE.test(after)) return 1;
  return nextTone === 4 || after === '个' ? 2 : 4;
}

/** 看一看 and 好不好 are light in the middle; 一步一步 and 一动不动 are not. */
function isBetweenRepeats(
  characters: readonly string[],
  index: number,
): boolean {
  return (
    characters[index - 1] === characters[index + 1] &&
    !/[一不]/.test(characters[index - 2] ?? '')
  );
}

function applyYiBuSandhi(
  text: string,
  syllables: readonly Syllable[],
): Syllable[] {
  const characters = syllableCharacters(text, syllables);
  return syllables.map((syllable, index) => {
    const next = syllables[index + 1];
    if (next === undefined) return syllable;
    if (characters[index] === '不' && syllable === 'bu4') {
      if (isBetweenRepeats(characters, index)) return 'bu5';
      return toneOf(next) === 4 ? 'bu2' : syllable;
    }
    if (characters[index] !== '一' || syllable !== 'yi1') return syllable;
    const tone = yiTone(
      characters[index - 1] ?? '',
      characters[index + 1] ?? '',
      toneOf(next),
    );
    return withTone(
      syllable,
      tone !== 1 && isBetweenRepeats(characters, index) ? NEUTRAL_TONE : tone,
    );
  });
}

/** A third tone before another third tone rises. */
export function applyThirdToneSandhi(
  syllables: readonly Syllable[],
): Syllable[] {
  return syllables.map((syllable, index) =>
    toneOf(syllable) === 3 && syllables[index + 1]?.endsWith('3')
      ? withTone(syllable, 2)
      : syllable,
  );
}

/** How a word or short phrase is said, given its dictionary tones. */
export function spokenSyllables(
  text: string,
  syllables: readonly Syllable[],
): Syllable[] {
  return applyThirdToneSandhi(applyYiBuSandhi(text, syllables));
}
