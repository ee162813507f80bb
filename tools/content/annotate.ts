import type { PassageRecord } from 'core/passage/types';
import { contrastsOf } from 'core/pinyin/contrasts';
import type { ClauseReader, PlacedWord } from './pinyin/clauses';
import { splitPhrases } from './pinyin/phrasing';
import { pronounce } from './pinyin/speech';
import { countHanzi } from './text/markup';
import type { SourcePassage } from './text/parse';

export interface AnnotatedPassage {
  record: PassageRecord;
  /** The words that could be read another way. */
  doubts: PlacedWord[];
}

export function annotate(
  readClauses: ClauseReader,
  passage: SourcePassage,
): AnnotatedPassage {
  const clauses = readClauses(passage);
  const phrases = clauses
    .flatMap(clause => splitPhrases(clause, passage.pauses))
    .map(phrase => pronounce(phrase, passage.corrections));
  const syllables = phrases.flatMap(phrase => phrase.syllables);
  const spoken = phrases.flatMap(phrase => phrase.spoken);
  let end = 0;
  return {
    record: {
      number: passage.number,
      title: passage.title,
      body: passage.body,
      syllables: syllables.join(' '),
      spoken: spoken.join(' '),
      phraseStarts: phrases.map(
        ({ spoken: { length } }) => (end += length) - length,
      ),
      charCount: countHanzi(passage.body),
      contrasts: contrastsOf(syllables, spoken),
    },
    doubts: clauses
      .flat()
      .filter(({ alternatives }) => alternatives.length > 0),
  };
}
