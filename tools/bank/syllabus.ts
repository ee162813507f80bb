import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readNumbered } from './cedict';

/** The official tables and sample papers, which are a yardstick and no part of the project. */
export interface Syllabus {
  /** Each character's or word's listed readings, as the bank writes them. */
  readings: ReadonlyMap<string, readonly string[]>;
  sampleCharacters: readonly string[];
  sampleWords: readonly string[];
}

const READING_TABLES = [
  'words-2021.tsv',
  'neutral-tone-2021.tsv',
  'erhua-2021.tsv',
];
const SAMPLE_TABLE = 'sample-paper-items.tsv';

function readColumns(
  folder: string,
  name: string,
  columns: readonly [string, string],
): [string, string][] {
  const file = path.join(folder, name);
  if (!existsSync(file)) throw new Error(`${file} is missing`);
  const [header = [], ...rows] = readFileSync(file, 'utf8')
    .trim()
    .split(/[\r\n]+/)
    .map(line => line.split('\t'));
  if (rows.length === 0 || !columns.every(column => header.includes(column)))
    throw new Error(
      `${file} needs rows under the columns ${columns.join(' and ')}`,
    );
  const cell = (row: readonly string[], column: string): string =>
    row[header.indexOf(column)] ?? '';
  return rows.map(row => [cell(row, columns[0]), cell(row, columns[1])]);
}

export function readSyllabus(folder: string): Syllabus {
  const readings = new Map<string, string[]>();
  for (const table of READING_TABLES)
    for (const [word, numbered] of readColumns(folder, table, [
      'word',
      'numbered',
    ]))
      readings.set(word, [
        ...(readings.get(word) ?? []),
        ...numbered.split('/').map(reading => readNumbered(reading).join(' ')),
      ]);
  const samples = readColumns(folder, SAMPLE_TABLE, ['section', 'item']);
  const itemsOf = (wanted: string): string[] =>
    samples.filter(([section]) => section === wanted).map(([, item]) => item);
  return {
    readings,
    sampleCharacters: itemsOf('1'),
    sampleWords: itemsOf('2'),
  };
}
