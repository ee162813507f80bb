import { dict, idf } from '@node-rs/jieba/dict';
import type { Syllable } from 'core/pinyin/syllable';
import { readCedict, type DictionaryEntry } from './cedict';
import { keyedList, plainList } from './lists';

/** A character or word, with what the dictionary and the corpus say of it. */
export interface Lexeme {
  text: string;
  /** Distinct, and corrected where our list has a reading. */
  readings: Syllable[][];
  senses: string[];
  isProperName: boolean;
  frequency: number;
  partOfSpeech: string;
  /** Inverse document frequency: high for a word that few kinds of text use. */
  rarity: number;
}

/** Commonest first. */
export type Lexicon = ReadonlyMap<string, Lexeme>;

/** Above that of any word that the corpus has. */
const UNSEEN_RARITY = 14;

const UNSUITABLE_WORDS = plainList('unsuitable');
const UNSUITABLE_SENSE =
  /\((vulgar|offensive)|\b(sexual|prostitut|brothel|rape\b|porn|penis|vagina|genital|semen|suicide|murder|massacre|corpse|bastard)/i;

export const isSuitable = ({ text, senses }: Lexeme): boolean =>
  !UNSUITABLE_WORDS.has(text) &&
  !UNSUITABLE_SENSE.test(senses.slice(0, 2).join());

/** A file of jieba's: each line is a word and its figures. */
const readCorpusTable = (bytes: Uint8Array): Map<string, string[]> =>
  new Map(
    new TextDecoder()
      .decode(bytes)
      .split(/\r?\n/)
      .map(line => line.split(' '))
      .map(([word = '', ...figures]) => [word, figures]),
  );

/** A word's entries as a name count only if it has no others. */
async function entriesByText(): Promise<Map<string, DictionaryEntry[]>> {
  const common = new Map<string, DictionaryEntry[]>();
  const names = new Map<string, DictionaryEntry[]>();
  for (const entry of await readCedict()) {
    const group = entry.isProperName ? names : common;
    group.set(entry.simplified, [
      ...(group.get(entry.simplified) ?? []),
      entry,
    ]);
  }
  return new Map([...names, ...common]);
}

const distinctReadings = (
  entries: readonly DictionaryEntry[],
): Syllable[][] => [
  ...new Map(
    entries.map(({ syllables }) => [syllables.join(), syllables]),
  ).values(),
];

/** Ties go by code point, so that the order is the same in every locale. */
export const commonestFirst = (
  first: Pick<Lexeme, 'text' | 'frequency'>,
  second: Pick<Lexeme, 'text' | 'frequency'>,
): number =>
  second.frequency - first.frequency ||
  Number(first.text > second.text) - Number(first.text < second.text);

export async function readLexicon(): Promise<Lexicon> {
  const dictionary = await entriesByText();
  const corrections = keyedList('word-readings');
  const counts = readCorpusTable(dict);
  const rarities = readCorpusTable(idf);
  const texts = new Set([...dictionary.keys(), ...corrections.keys()]);
  const lexemes = Array.from(texts, (text): Lexeme => {
    const entries = dictionary.get(text) ?? [];
    const corrected = corrections.get(text);
    const [frequency = 0, partOfSpeech = ''] = counts.get(text) ?? [];
    return {
      text,
      readings: corrected ? [corrected] : distinctReadings(entries),
      senses: entries.flatMap(({ definitions }) =>
        definitions.join(';').split(';'),
      ),
      isProperName: entries.some(({ isProperName }) => isProperName),
      frequency: Number(frequency),
      partOfSpeech,
      rarity: Number(rarities.get(text)?.[0] ?? UNSEEN_RARITY),
    };
  });
  return new Map(
    lexemes.sort(commonestFirst).map(lexeme => [lexeme.text, lexeme]),
  );
}

/** The corpus's common words of two to four characters. A word's rank is its place here, from 1. */
export const rankedWords = (lexicon: Lexicon): Lexeme[] =>
  [...lexicon.values()].filter(
    ({ text, frequency, isProperName }) =>
      frequency > 0 && !isProperName && text.length >= 2 && text.length <= 4,
  );

/** How often each character occurs, alone or in a word. */
export function characterFrequencies(lexicon: Lexicon): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { text, frequency } of lexicon.values())
    for (const character of text)
      sums.set(character, (sums.get(character) ?? 0) + frequency);
  return sums;
}
