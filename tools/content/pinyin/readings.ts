import { pinyin } from 'pinyin-pro';
import { readSyllable } from 'core/pinyin/marks';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { toneOf, withTone } from 'core/pinyin/syllable';
import { contextOf, firstFit, type Rules } from './context';
import { ERHUA, type CharacterReading } from './erhua';
import { GRAMMAR_RULES } from './grammarRules';
import type { Lexicon } from './lexicon';
import { SENSE_RULES } from './senseRules';
import { WORD_RULES } from './wordRules';
import { undoubled, type Word } from './words';

export interface ReadWord extends Word {
  /** One for each character; undefined where no dictionary has it. */
  readings: readonly (CharacterReading | undefined)[];
  /** Other ways to read it, where the choice was a guess. */
  alternatives: readonly (readonly CharacterReading[])[];
}

const RULES: Rules = { ...GRAMMAR_RULES, ...SENSE_RULES, ...WORD_RULES };

/** pinyin-pro's reading of each character. */
export const plainReadings = (text: string): (CharacterReading | undefined)[] =>
  pinyin(text, { type: 'array', toneType: 'num', toneSandhi: false }).map(
    readSyllable,
  );

const agreement = (
  reading: readonly CharacterReading[],
  plain: ReadWord['readings'],
): number => reading.filter((each, index) => each === plain[index]).length;

/** Doubling gives a word's light syllable its tone back: 清楚 qīngchu, 清清楚楚 qīngqīngchǔchǔ. */
function doubledReadings(lexicon: Lexicon, base: string): ReadWord['readings'] {
  const [listed = []] = lexicon.get(base) ?? [];
  return Array.from(base).flatMap((character, index) => {
    const reading = listed[index];
    const full =
      reading && toneOf(reading) !== NEUTRAL_TONE
        ? reading
        : plainReadings(character)[0];
    return [full, full];
  });
}

/** Rules decide first, then the dictionary, and pinyin-pro among the dictionary's readings. */
function readWord(
  lexicon: Lexicon,
  words: readonly Word[],
  word: Word,
  index: number,
): ReadWord {
  const base = undoubled(lexicon, word.text);
  if (base)
    return {
      ...word,
      readings: doubledReadings(lexicon, base),
      alternatives: [],
    };

  const listed = lexicon.get(word.text) ?? [];
  const rules = RULES[word.text];
  const rule = rules && firstFit(rules, contextOf(words, index));
  if (!rule && listed.length === 1 && listed[0])
    return { ...word, readings: listed[0], alternatives: [] };

  const plain = plainReadings(word.text);
  const [closest = plain] = [...listed].sort(
    (first, second) => agreement(second, plain) - agreement(first, plain),
  );
  const readings = rule?.[0].split(' ') ?? closest;
  const rivals =
    rules && rules.length > 1
      ? rules.map(([reading]) => reading)
      : listed.map(each => each.join(' '));
  const alternatives = [...new Set(rivals)]
    .filter(rival => rival !== readings.join(' '))
    .map(rival => rival.split(' '));
  return { ...word, readings, alternatives };
}

/** Such as 手里 and 墙上, but not 公里, 故里 or the name 阿里. */
const endsInLocation = ({ text, tag }: Word): boolean =>
  (/[^公英海华故邻]里$/.test(text) && !/^(?:[mqi]|n[rsz])/.test(tag)) ||
  (/.上$/.test(text) && /^[sf]/.test(tag) && !/[以之早向]上$/.test(text));

/** A place's 里 or 上 is light, as is a verb's repeat (找找). A 儿 that belongs to no word is erhua. */
function withSuffixes(
  word: ReadWord,
  previous: ReadWord | undefined,
): ReadWord {
  const last = word.readings.at(-1);
  if (last && endsInLocation(word))
    return {
      ...word,
      readings: word.readings.with(-1, withTone(last, NEUTRAL_TONE)),
    };
  if (!previous) return word;
  const [reading] = previous.readings;
  if (word.text === '儿' && !/^e?r\d/.test(previous.readings.at(-1) ?? ''))
    return { ...word, readings: [ERHUA], alternatives: [['er2']] };
  if (
    word.text === previous.text &&
    word.readings.length === 1 &&
    word.tag === 'v' &&
    reading
  )
    return {
      ...word,
      readings: [withTone(reading, NEUTRAL_TONE)],
      alternatives: [[reading]],
    };
  return word;
}

/** Gives each word of a clause its reading, in dictionary tones. */
export function readWords(
  lexicon: Lexicon,
  words: readonly Word[],
): ReadWord[] {
  return words
    .map((word, index) => readWord(lexicon, words, word, index))
    .map((word, index, read) => withSuffixes(word, read[index - 1]));
}
