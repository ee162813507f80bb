import { readFileSync } from 'node:fs';
import { projectPath } from 'tools/shared/paths';

/** The lines of one of our lists, as space-separated fields. A line that starts with # is a comment. */
const rowsOf = (name: string): string[][] =>
  readFileSync(projectPath('tools/bank/lists', `${name}.txt`), 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '' && !line.startsWith('#'))
    .map(line => line.trim().split(/\s+/));

export const plainList = (name: string): Set<string> =>
  new Set(rowsOf(name).flat());

/** Each line's first field, with the fields after it. */
export const keyedList = (name: string): Map<string, string[]> =>
  new Map(rowsOf(name).map(([key = '', ...values]) => [key, values]));
