import { readdirSync, readFileSync } from 'node:fs';
import { projectPath } from 'tools/shared/paths';

export const read = (...path: string[]): string =>
  readFileSync(projectPath(...path), 'utf8');

export const list = (...path: string[]): string[] =>
  readdirSync(projectPath(...path)).filter(name => !name.startsWith('.'));

/** The first group of every match. */
export const captured = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, group]) => group!);

export const FONT_FILES = list('assets/fonts/font');
export const COMPONENT_NAME: string = JSON.parse(read('app.json')).name;
export const VERSION: string = JSON.parse(read('package.json')).version;
