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
  '美的 中的 的士 都会 到了 得了 了了 着地 着边 面的 会得 端的 好哇 片儿 把儿 一打 从教 人行'.split(
    ' ',
  );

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
export const undoubled = (text: string): string | undefined =>
  /^(.)\1(.)\2$/u.exec(text)?.slice(1).join('');

/** Whether a word has taken its first character from the word before: 拉|着手, 看|得出, 信服|地点|点头. */
function stealsParticle({ text }: Word, previous?: Word, next?: Word): boolean {
  if (!previous || text.length !== 2) return false;
  if (text.startsWith('地'))
    return previous.tag === DESCRIPTIVE_TAG || text[1] === next?.text[0];
  return (
    /^[着得]/.test(text) &&
    previous.tag === 'v' &&
    /^[^是有要会能可想该别]$/.test(previous.text)
  );
}

export function createWordSplitter(lexicon: Lexicon): (text: string) => Word[] {
  const segmenter = createSegmenter(lexicon);
  const tagged = (text: string): Word[] =>
    segmenter.tag(text, false).map(({ word, tag }) => ({ text: word, tag }));
  const segment = (text: string): Word[] =>
    tagged(text).flatMap((word, index, words) =>
      stealsParticle(word, words[index - 1], words[index + 1])
        ? Array.from(word.text).flatMap(tagged)
        : word,
    );

  return text => {
    const words: Word[] = [];
    let end = 0;
    for (const { 0: doubled, index } of text.matchAll(DOUBLED)) {
      const base = undoubled(doubled);
      if (base && !lexicon.has(base)) continue;
      words.push(...segment(text.slice(end, index)), {
        text: doubled,
        tag: DESCRIPTIVE_TAG,
      });
      end = index + doubled.length;
    }
    return [...words, ...segment(text.slice(end))];
  };
}
