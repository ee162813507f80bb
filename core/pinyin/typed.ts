import { NEUTRAL_TONE } from './sounds';
import { isErhua, spellingOf, toneOf, type Syllable } from './syllable';

/** The combining marks of the four tones. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];

/** Pinyin as someone typed it, which need not say where its syllables end or what their tones are. */
export interface TypedPinyin {
  /** Lower case, spelled as numbered pinyin is. */
  letters: string;
  /** For each letter, the tone that is marked on it or numbered after it. */
  tones: (number | undefined)[];
  /** For each letter, whether a space, an apostrophe or a number follows it. */
  breaks: boolean[];
}

function typedTone(trailing: string): number | undefined {
  const digit = /\d/.exec(trailing)?.[0];
  if (digit !== undefined) return Number(digit) || NEUTRAL_TONE;
  return TONE_MARKS.findIndex(mark => trailing.includes(mark)) + 1 || undefined;
}

export function readTyped(typed: string): TypedPinyin {
  const text = typed
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ɑ/g, 'a')
    .replace(/ɡ/g, 'g')
    .replace(/u([\u0300-\u030c]?)[\u0308:]/g, 'v$1')
    .replace(/([nl])ue/g, '$1ve')
    .replace(/([jqxy])v/g, '$1u');
  const pieces = text.match(/[a-z][^a-z]*/g) ?? [];
  return {
    letters: pieces.map(piece => piece[0]).join(''),
    tones: pieces.map(typedTone),
    breaks: pieces.map(piece => /[^\u0300-\u036f]/.test(piece.slice(1))),
  };
}

function agreesOver(
  { tones, breaks }: TypedPinyin,
  start: number,
  end: number,
  tone: number,
): boolean {
  for (let position = start; position < end; position++) {
    if ((tones[position] ?? tone) !== tone) return false;
    if (breaks[position] && position < end - 1) return false;
  }
  return true;
}

/**
 * Where a syllable ends, if it is typed at `start`. That is past the last letter
 * while it is still being typed. Erhua may be typed as r or er, or left off.
 */
export function typedEnd(
  typed: TypedPinyin,
  start: number,
  syllable: Syllable,
): number | undefined {
  const { letters, tones } = typed;
  const spelling = spellingOf(syllable);
  const tone = toneOf(syllable);
  const end = start + spelling.length;
  if (
    !spelling.startsWith(letters.slice(start, end)) ||
    !agreesOver(typed, start, end, tone)
  )
    return undefined;
  if (!isErhua(syllable)) return end;
  if (letters.startsWith('er', end)) return end + 2;
  if (letters[end] !== 'r') return end;
  const toneAfter = tones[end] ?? tone;
  return toneAfter === tone || toneAfter === NEUTRAL_TONE ? end + 1 : undefined;
}
