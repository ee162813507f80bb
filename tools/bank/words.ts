import { EXAMPLE_WORDS } from 'core/bank/charts';
import { FINALS, NEUTRAL_TONE } from 'core/pinyin/sounds';
import { parseSyllable, type SyllableParts } from 'core/pinyin/syllable';
import {
  characterFrequencies,
  commonestFirst,
  isSuitable,
  rankedWords,
  type Lexeme,
  type Lexicon,
} from './lexicon';
import { plainList } from './lists';

const WORD_COUNT = 3000;
const NEUTRAL_WORDS = 320;
const THREE_SYLLABLE_WORDS = 50;
const FOUR_SYLLABLE_WORDS = 40;
/** Enough for five papers in a row to test a final twice with new words. */
const WORDS_PER_FINAL = 15;

/** The ranks that cut the words of sample papers into five equal parts. */
const RANK_BANDS = [1000, 2800, 5800, 12200, 24000];

/** jieba's tags for nouns, verbs, adjectives, adverbs and idioms. */
const CONTENT_WORD = /^(n|v|vn|a|ad|an|z|d|i)$/;

/** Such an ending makes a phrase (拿出, 盯住), not a word. */
const PHRASE = /[出到住着上下入掉个]$/;

const LEFT_OUT = plainList('left-out');
const LIGHT_OR_FULL = plainList('light-or-full');

interface Candidate {
  word: Lexeme;
  band: number;
  parts: SyllableParts[];
}

/** Open to selection: one reading, common characters, and a rank that papers reach. Best first. */
function candidatesIn(
  lexicon: Lexicon,
  common: ReadonlySet<string>,
): Candidate[] {
  const frequencies = characterFrequencies(lexicon);
  // The test's words are set ones: they have many senses, occur in all kinds
  // of text, and account for much of the use of their rarest character.
  const standing = ({ text, senses, frequency, rarity }: Lexeme): number => {
    const rarest = Math.min(
      ...Array.from(text, character => frequencies.get(character) ?? 1),
    );
    return 2 * Math.log(senses.length) + Math.log(frequency / rarest) - rarity;
  };
  return rankedWords(lexicon)
    .slice(0, RANK_BANDS.at(-1))
    .map((word, index) => ({
      word,
      band: RANK_BANDS.findIndex(lastRank => index < lastRank),
      parts: word.readings.flat().map(parseSyllable),
      standing: standing(word),
    }))
    .filter(
      ({ word, parts }) =>
        word.readings.length === 1 &&
        word.senses.length > 0 &&
        !parts.some(({ erhua }) => erhua) &&
        Array.from(word.text).every(character => common.has(character)) &&
        !PHRASE.test(word.text) &&
        !LEFT_OUT.has(word.text) &&
        isSuitable(word),
    )
    .sort((first, second) => second.standing - first.standing);
}

function lookUp(lexicon: Lexicon, text: string): Lexeme {
  const word = lexicon.get(text);
  if (word?.readings.length !== 1)
    throw new Error(`lists/word-readings.txt needs the reading of ${text}`);
  return word;
}

/** Print mostly leaves the 儿 off, so the plain word supplies the frequency, and the reading if need be. */
function lookUpErhua(lexicon: Lexicon, text: string): Lexeme {
  const plain = text.replace('儿', '');
  const frequency = Math.max(
    lexicon.get(text)?.frequency ?? 0,
    plain.length > 1 ? (lexicon.get(plain)?.frequency ?? 0) : 0,
  );
  if (lexicon.has(text)) return { ...lookUp(lexicon, text), frequency };
  const word = lookUp(lexicon, plain);
  const curled = text.indexOf('儿') - 1;
  const syllables = word.readings
    .flat()
    .map((syllable, index) =>
      index === curled ? syllable.replace(/\d/, 'r$&') : syllable,
    );
  return { ...word, text, readings: [syllables] };
}

const isNeutral = ({ word, parts }: Candidate): boolean =>
  parts.some(({ tone }) => tone === NEUTRAL_TONE) &&
  !LIGHT_OR_FULL.has(word.text);

const plainOfLength = (
  candidates: readonly Candidate[],
  length: number,
): Candidate[] =>
  candidates.filter(
    candidate =>
      candidate.parts.length === length &&
      CONTENT_WORD.test(candidate.word.partOfSpeech) &&
      !isNeutral(candidate),
  );

/** The bank's words, the commonest first. */
export function chooseWords(
  common: ReadonlySet<string>,
  lexicon: Lexicon,
): Lexeme[] {
  const candidates = candidatesIn(lexicon, common);
  const chosen = new Map(
    [
      ...Array.from(EXAMPLE_WORDS, text => lookUp(lexicon, text)),
      ...Array.from(plainList('erhua'), text => lookUpErhua(lexicon, text)),
    ].map(word => [word.text, word]),
  );
  const chosenAmong = (pool: readonly Candidate[]): number =>
    pool.filter(({ word }) => chosen.has(word.text)).length;
  const fillTo = (count: number, pool: readonly Candidate[]): void =>
    pool
      .filter(({ word }) => !chosen.has(word.text))
      .slice(0, Math.max(0, count - chosenAmong(pool)))
      .forEach(({ word }) => chosen.set(word.text, word));

  fillTo(NEUTRAL_WORDS, candidates.filter(isNeutral));
  fillTo(THREE_SYLLABLE_WORDS, plainOfLength(candidates, 3));
  fillTo(FOUR_SYLLABLE_WORDS, plainOfLength(candidates, 4));

  const pairs = plainOfLength(candidates, 2);
  for (const wanted of FINALS)
    fillTo(
      WORDS_PER_FINAL,
      pairs.filter(({ parts }) => parts.some(({ final }) => final === wanted)),
    );
  const places = WORD_COUNT - chosen.size + chosenAmong(pairs);
  RANK_BANDS.forEach((_, index) =>
    fillTo(
      Math.floor((places + index) / RANK_BANDS.length),
      pairs.filter(({ band }) => band === index),
    ),
  );
  return [...chosen.values()].sort(commonestFirst);
}
