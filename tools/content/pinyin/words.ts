import { Jieba } from '@node-rs/jieba';
import { dict } from '@node-rs/jieba/dict';
import type { Lexicon } from './lexicon';

export interface Word {
  text: string;
  /** Jieba's part of speech: n noun, v verb, a adjective, d adverb, r pronoun, m number, p preposition… */
  tag: string;
}

/** So low that such a word wins only where its characters are rare on their own. */
const UNLISTED_FREQUENCY = 2;

/** In prose these are nearly always two words that happen to meet. */
const ACCIDENTAL_WORDS =
  '美的 中的 的士 都会 到了 得了 了了 着地 着边 面的 会得'.split(' ');

/** Jieba's frequencies, kept for the words whose readings are known. */
function createSegmenter(lexicon: Lexicon): Jieba {
  const entries = new Map(
    [...lexicon.keys()].map(word => [word, `${word} ${UNLISTED_FREQUENCY} x`]),
  );
  for (const entry of Buffer.from(dict).toString().split('\n')) {
    const word = entry.slice(0, entry.indexOf(' '));
    if (entries.has(word)) entries.set(word, entry);
  }
  for (const word of ACCIDENTAL_WORDS) entries.delete(word);
  return Jieba.withDict(Buffer.from([...entries.values()].join('\n')));
}

/** 来来往往 and the 高高 of 高高地, which the segmenter would share out among their neighbours. */
const DOUBLED = /(.)\1(?:(.)\2|(?=地))/gu;
const DESCRIPTIVE_TAG = 'z';

/** 来往 for 来来往往; undefined for a word of another form. */
export function undoubled(lexicon: Lexicon, text: string): string | undefined {
  const base = text.replace(/^(.)\1(.)\2$/u, '$1$2');
  return base !== text && lexicon.has(base) ? base : undefined;
}

export function createWordSplitter(lexicon: Lexicon): (text: string) => Word[] {
  const segmenter = createSegmenter(lexicon);
  const segment = (text: string): Word[] =>
    segmenter.tag(text, false).map(({ word, tag }) => ({ text: word, tag }));

  return function split(text): Word[] {
    const doubled = [...text.matchAll(DOUBLED)].find(
      ([found, , second]) => !second || undoubled(lexicon, found),
    );
    if (!doubled) return segment(text);
    return [
      ...segment(text.slice(0, doubled.index)),
      { text: doubled[0], tag: DESCRIPTIVE_TAG },
      ...split(text.slice(doubled.index + doubled[0].length)),
    ];
  };
}
