import type { Bank } from 'core/bank/types';
import type { Syllabus } from './syllabus';

interface Measures {
  /** Each card whose reading the tables do not list, with the readings that they do. */
  disagreements: string[];
  wordsInTables: number;
  sampleCharactersHeld: number;
}

const shareOf = <Value>(
  values: readonly Value[],
  holds: (value: Value) => boolean,
): number => values.filter(holds).length / values.length;

export function measureBank(
  { mono, multi }: Pick<Bank['items'], 'mono' | 'multi'>,
  { readings, sampleCharacters }: Syllabus,
): Measures {
  const characters = new Set(mono.map(({ text }) => text));
  return {
    disagreements: [...mono, ...multi].flatMap(({ text, syllables }) => {
      const listed = readings.get(text);
      const reading = syllables.join(' ');
      return !listed || listed.includes(reading)
        ? []
        : `${text} ${reading}, listed as ${listed.join(' or ')}`;
    }),
    wordsInTables: shareOf(multi, ({ text }) => readings.has(text)),
    sampleCharactersHeld: shareOf(sampleCharacters, text =>
      characters.has(text),
    ),
  };
}

/** The quartiles of the texts' places in a ranking. A text that it lacks ranks last. */
export function rankQuartiles(
  texts: readonly string[],
  ranking: readonly string[],
): number[] {
  const rankOf = new Map(ranking.map((text, index) => [text, index + 1]));
  const ranks = texts
    .map(text => rankOf.get(text) ?? ranking.length + 1)
    .sort((first, second) => first - second);
  return [1, 2, 3].map(
    quarter => ranks[Math.floor((quarter * ranks.length) / 4)] ?? NaN,
  );
}
