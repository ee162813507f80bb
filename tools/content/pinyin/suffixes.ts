import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { withTone } from 'core/pinyin/syllable';
import { ERHUA } from './erhua';
import type { ReadWord } from './readings';
import type { Word } from './words';

/** Such as 手里 and 墙上, but not 公里, 北上 or the name 阿里. */
const endsInLocation = ({ text, tag }: Word): boolean =>
  (/[^公英海华故邻乡]里$/.test(text) && !/^(?:[mqi]|n[rsz])/.test(tag)) ||
  (/[^以之早向北]上$/.test(text) && /^[sf]/.test(tag));

/** 找找, but not 一列列 or 斜斜的. */
const repeatsVerb = (words: readonly Word[], index: number): boolean =>
  words[index]?.tag === 'v' &&
  words[index].text.length === 1 &&
  words[index].text === words[index - 1]?.text &&
  words[index - 2]?.text !== '一' &&
  words[index + 1]?.text !== '的';

/** A place's 里 or 上 is light, as is a verb's repeat. A 儿 that belongs to no word is erhua. */
export function withSuffixes(
  word: ReadWord,
  index: number,
  words: readonly ReadWord[],
): ReadWord {
  const last = word.readings.at(-1);
  if (last && (endsInLocation(word) || repeatsVerb(words, index)))
    return {
      ...word,
      readings: word.readings.with(-1, withTone(last, NEUTRAL_TONE)),
    };
  if (word.text === '儿' && index > 0)
    return { ...word, readings: [ERHUA], alternatives: [['er2']] };
  return word;
}
