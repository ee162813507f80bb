import { NEUTRAL_TONE } from './sounds';
import { isSyllable, toneOf, type Syllable } from './syllable';

const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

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

/** Reads one syllable however it is typed (`lüè`, `lu:e4`, `LUE4`). No tone means neutral. */
export function readSyllable(typed: string): Syllable | undefined {
  const text = typed.normalize('NFKD').toLowerCase().trim();
  const markedTone = TONE_MARKS.findIndex(mark => text.includes(mark)) + 1;
  const tone = Number(/[0-5]$/.exec(text)?.[0] ?? markedTone) || NEUTRAL_TONE;
  const letters = text
    .replace(/u[\u0308:]/, 'v')
    .replace(/[\u0300-\u030c]|[0-5]$/g, '')
    .replace(/^([nl])ue/, '$1ve')
    .replace(/^([jqxy])v/, '$1u');
  const syllable = `${letters}${tone}`;
  return isSyllable(syllable) ? syllable : undefined;
}
