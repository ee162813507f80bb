import { pinyin } from 'pinyin-pro';
import { readSyllable } from 'core/pinyin/marks';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { toneOf } from 'core/pinyin/syllable';
import { contextOf, firstFit, type Rules } from './context';
import type { CharacterReading } from './erhua';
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

/** Common words whose other readings are not worth a proofreader's time… */
const SAFE =
  /^(?:[这那要给把更与便将几曾没头边片的个么上里吧呢吗啊呀]|不是|[起出]来|告诉|土地|多少)$/;
/** …and those whose other readings are, where a rule has chosen one. */
const SAFE_BY_DEFAULT = /^[了着过都还和只好看中]$/;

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

/** pinyin-pro's reading of a word, if its neighbours make it another than the word has alone. */
function readingInCompound(
  words: readonly Word[],
  word: Word,
  index: number,
): ReadWord['readings'] | undefined {
  const [before = '', after = ''] = [
    words[index - 1]?.text,
    words[index + 1]?.text,
  ];
  const alone = plainReadings(word.text);
  const readings = plainReadings(before + word.text + after).splice(
    Array.from(before).length,
    alone.length,
  );
  return readings.join() === alone.join() ? undefined : readings;
}

/**
 * Reads a word of a clause in dictionary tones. A rule for an exception decides first, then a
 * compound that only pinyin-pro knows, then the rules' default, and last the dictionary.
 */
export function readWord(
  lexicon: Lexicon,
  words: readonly Word[],
  word: Word,
  index: number,
): ReadWord {
  const base = undoubled(word.text);
  if (base)
    return {
      ...word,
      readings: doubledReadings(lexicon, base),
      alternatives: [],
    };

  const listed = lexicon.get(word.text) ?? [];
  const rules = RULES[word.text] ?? [];
  if (rules.length === 0 && listed.length <= 1)
    return {
      ...word,
      readings: listed[0] ?? plainReadings(word.text),
      alternatives: [],
    };

  const rule = firstFit(rules, contextOf(words, index));
  const isException = rule !== rules.at(-1);
  const compound =
    isException || word.text in GRAMMAR_RULES
      ? undefined
      : readingInCompound(words, word, index);
  const guess = compound ?? rule?.[0].split(' ') ?? plainReadings(word.text);
  const candidates = new Set([
    ...rules.map(([reading]) => reading),
    ...(listed.length > 1 ? listed.map(each => each.join(' ')) : []),
  ]);
  const [readings = guess, ...alternatives] = Array.from(candidates, each =>
    each.split(' '),
  ).sort((first, second) => agreement(second, guess) - agreement(first, guess));
  const isSafe =
    SAFE.test(word.text) || (!isException && SAFE_BY_DEFAULT.test(word.text));
  return { ...word, readings, alternatives: isSafe ? [] : alternatives };
}
