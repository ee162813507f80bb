import { isHanzi } from 'core/pinyin/align';
import type { MarkedText } from 'tools/content/text/markup';
import { ERHUA, type CharacterReading } from './erhua';
import { loadLexicon } from './lexicon';
import { readWord, type ReadWord } from './readings';
import { withSuffixes } from './suffixes';
import { createWordSplitter } from './words';

export interface PlacedWord extends ReadWord {
  /** Where its first character stands in the body. */
  position: number;
  readings: readonly CharacterReading[];
}

/** Quotation marks part words, but the voice runs on through them. */
const UNSPOKEN = /[“”‘’「」『』《》〈〉·]/;

interface Run {
  position: number;
  text: string;
}

/** For each clause, its runs of characters that no word may straddle. */
function splitClauses({ body, pauses }: MarkedText): Run[][] {
  const clauses: Run[][] = [[]];
  let run: Run | undefined;
  Array.from(body).forEach((character, position) => {
    if (!isHanzi(character)) {
      run = undefined;
      if (!UNSPOKEN.test(character)) clauses.push([]);
    } else if (run && !pauses.has(position)) run.text += character;
    else {
      run = { position, text: character };
      clauses.at(-1)?.push(run);
    }
  });
  return clauses.filter(runs => runs.length > 0);
}

function corrected(
  word: ReadWord,
  position: number,
  { corrections }: MarkedText,
): PlacedWord {
  const characters = Array.from(word.text);
  const readings = characters.map((character, offset) => {
    const reading = corrections.get(position + offset) ?? word.readings[offset];
    if (reading) return reading;
    throw new Error(
      `No reading is known for ${character}. Give it one in the text, as in 地(de).`,
    );
  });
  const isSettled = characters.some((_, offset) =>
    corrections.has(position + offset),
  );
  return {
    ...word,
    position,
    readings,
    alternatives: isSettled ? [] : word.alternatives,
  };
}

/** Erhua needs a syllable to join, which e, er and another erhua cannot be. Else 儿 is ér. */
function withPossibleErhua(
  word: PlacedWord,
  index: number,
  words: readonly PlacedWord[],
): PlacedWord {
  const readings = word.readings.map((reading, offset) => {
    const before =
      word.readings[offset - 1] ?? words[index - 1]?.readings.at(-1) ?? ERHUA;
    return reading === ERHUA && /^e?r?\d/.test(before) ? 'er2' : reading;
  });
  return { ...word, readings };
}

/** Gives the words of each clause, read in dictionary tones with the author's corrections. */
export type ClauseReader = (text: MarkedText) => PlacedWord[][];

export async function loadClauseReader(): Promise<ClauseReader> {
  const lexicon = await loadLexicon();
  const splitWords = createWordSplitter(lexicon);

  const readClause = (runs: readonly Run[], text: MarkedText): PlacedWord[] => {
    const words = runs.map(run => splitWords(run.text));
    const read = words
      .flat()
      .map((word, index, clause) => readWord(lexicon, clause, word, index));
    return runs.flatMap((run, index) => {
      let end = run.position;
      return read
        .splice(0, words[index]?.length)
        .map(withSuffixes)
        .map(word => {
          end += word.readings.length;
          return corrected(word, end - word.readings.length, text);
        })
        .map(withPossibleErhua);
    });
  };
  return text => splitClauses(text).map(runs => readClause(runs, text));
}
