import type { Reading } from 'core/bank/types';
import { alignText, isHanzi, type AlignedCharacter } from 'core/pinyin/align';

/** The test marks a passage's first 400 syllables. */
export const MARKED_SYLLABLES = 400;

export interface PassageCharacter extends AlignedCharacter {
  /** The 400-syllable mark stands after this character. */
  endsMarkedPart: boolean;
}

export interface Sentence {
  /** Position in the passage, and so in its audio's `sentenceStartsMs`. */
  index: number;
  characters: PassageCharacter[];
}

type Paragraph = Sentence[];

type Text = Pick<Reading, 'text' | 'syllables'>;

const UP_TO_SENTENCE_END = /[^。！？；]*[。！？；][。！？；…”’」』》）]*|.+/g;

const hasHanzi = (text: string): boolean => Array.from(text).some(isHanzi);

/** Punctuation on its own is no sentence, and stays with its neighbour. */
function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  for (const piece of paragraph.match(UP_TO_SENTENCE_END) ?? []) {
    const previous = sentences.pop() ?? '';
    if (hasHanzi(previous) && hasHanzi(piece)) sentences.push(previous, piece);
    else sentences.push(previous + piece);
  }
  return sentences;
}

/** How many characters stand before the mark, or undefined where the passage is too short for one. */
function markedLength(
  aligned: readonly AlignedCharacter[],
): number | undefined {
  const last = aligned.findIndex(
    ({ syllableIndex }) => syllableIndex === MARKED_SYLLABLES - 1,
  );
  if (last < 0) return undefined;
  const next = aligned[last + 1];
  const endsInErhua = next?.character === '儿' && next.syllableIndex === null;
  return last + (endsInErhua ? 2 : 1);
}

/** The part of a passage that the test marks. */
export function markedPart({ text, syllables, spoken }: Reading): Reading {
  const length = markedLength(alignText(text, syllables));
  return {
    text: Array.from(text).slice(0, length).join(''),
    syllables: syllables.slice(0, MARKED_SYLLABLES),
    spoken: spoken.slice(0, MARKED_SYLLABLES),
  };
}

export function layOutPassage({ text, syllables }: Text): Paragraph[] {
  const aligned = alignText(text.replace(/\n/g, ''), syllables);
  const marked = markedLength(aligned);
  const characters = aligned.map(({ character, syllableIndex }, position) => ({
    character,
    syllableIndex,
    endsMarkedPart: position + 1 === marked,
  }));
  let index = 0;
  return text.split('\n').map(paragraph =>
    splitSentences(paragraph).map(sentence => ({
      index: index++,
      characters: characters.splice(0, Array.from(sentence).length),
    })),
  );
}

/** The sentence that the model reading has reached. */
export const sentenceAt = (
  sentenceStartsMs: readonly number[],
  positionMs: number,
): number =>
  Math.max(0, sentenceStartsMs.filter(start => start <= positionMs).length - 1);
