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

interface Candidate extends Lexeme {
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
    .map((word, index) => ({
      ...word,
      band: RANK_BANDS.findIndex(lastRank => index < lastRank),
      parts: word.readings.flat().map(parseSyllable),
      standing: standing(word),
    }))
    .filter(
      word =>
        word.band >= 0 &&
        word.readings.length === 1 &&
        word.senses.length > 0 &&
        !word.parts.some(({ erhua }) => erhua) &&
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

const isNeutral = ({ text, parts }: Candidate): boolean =>
  !LIGHT_OR_FULL.has(text) && parts.some(({ tone }) => tone === NEUTRAL_TONE);

const isPlain = (word: Candidate, length: number): boolean =>
  word.parts.length === length &&
  CONTENT_WORD.test(word.partOfSpeech) &&
  !isNeutral(word);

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
  const countOf = (fits: (word: Candidate) => boolean): number =>
    candidates.filter(word => chosen.has(word.text) && fits(word)).length;
  const fillTo = (count: number, fits: (word: Candidate) => boolean): void =>
    candidates
      .filter(word => !chosen.has(word.text) && fits(word))
      .slice(0, Math.max(0, count - countOf(fits)))
      .forEach(word => chosen.set(word.text, word));

  fillTo(NEUTRAL_WORDS, isNeutral);
  fillTo(THREE_SYLLABLE_WORDS, word => isPlain(word, 3));
  fillTo(FOUR_SYLLABLE_WORDS, word => isPlain(word, 4));
  for (const final of FINALS)
    fillTo(
      WORDS_PER_FINAL,
      word =>
        isPlain(word, 2) && word.parts.some(parts => parts.final === final),
    );

  const places = WORD_COUNT - chosen.size + countOf(word => isPlain(word, 2));
  RANK_BANDS.forEach((_, band) =>
    fillTo(
      Math.floor((places + band) / RANK_BANDS.length),
      word => isPlain(word, 2) && word.band === band,
    ),
  );
  return [...chosen.values()].sort(commonestFirst);
}
