import { NEUTRAL_TONE } from './sounds';
import { isSyllable, toneOf, type Syllable } from './syllable';
import { readTyped, TONE_MARKS } from './typed';

/** The vowel that carries the mark: a or e, the o of ou, else the last one. */
const MARKED_VOWEL = /[ae]|o(?=u)|[iouü](?![aeiouü])/;

/** `lve4` → `lüè`, in precomposed letters. */
export function toMarked(syllable: Syllable): string {
  const mark = TONE_MARKS[toneOf(syllable) - 1] ?? '';
  return syllable
    .slice(0, -1)
    .replace('v', 'ü')
    .replace(MARKED_VOWEL, `$&${mark}`)
    .normalize('NFC');
}

export const toMarkedText = (syllables: readonly Syllable[]): string =>
  syllables.map(toMarked).join(' ');

const ONE_SYLLABLE = /^(?:[a-zɑɡ:]|[\u0300-\u030c])+\d?$/i;
const TWO_TONES = new RegExp(`([${TONE_MARKS.join('')}\\d].*){2}`);

/** Reads one syllable however it is typed (`lüè`, `lu:e4`, `LUE4`). No tone means neutral. */
export function readSyllable(typed: string): Syllable | undefined {
  const text = typed.normalize('NFKD').trim();
  if (!ONE_SYLLABLE.test(text) || TWO_TONES.test(text)) return undefined;
  const { letters, tones } = readTyped(text);
  const tone = tones.find(Boolean) ?? NEUTRAL_TONE;
  const syllable = `${letters}${tone}`;
  return isSyllable(syllable) ? syllable : undefined;
}
