import { readFileSync } from 'node:fs';
import { isSyllable, type Syllable } from 'core/pinyin/syllable';

/** One labelled recording, or a stretch of a file that holds several. */
export interface Recording {
  file: string;
  speaker: string;
  spoken: Syllable[];
  span: { start: number; duration: number } | undefined;
}

/** Reads a tab-separated list with the columns `file` and `pinyin`, and optionally `speaker`, `start` and `duration`. */
export function readCorpus(listPath: string): Recording[] {
  const [header = [], ...rows] = readFileSync(listPath, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  if (!header.includes('file') || !header.includes('pinyin'))
    throw new Error(`${listPath} needs the columns "file" and "pinyin"`);
  return rows
    .map(row => {
      const cell = (name: string): string => row[header.indexOf(name)] ?? '';
      const duration = Number(cell('duration'));
      return {
        file: cell('file'),
        speaker: cell('speaker'),
        spoken: cell('pinyin').split(' '),
        span: duration ? { start: Number(cell('start')), duration } : undefined,
      };
    })
    .filter(({ spoken }) => spoken.every(isSyllable));
}
