import type { ImportedContent } from 'core/passage/types';

declare function require(path: string): ImportedContent;

/** The publisher's passages, if any were imported. Metro lets a file be missing when it is required inside `try`. */
export function importedContent(): ImportedContent | undefined {
  try {
    return require('assets/imported/content.json');
  } catch {
    return undefined;
  }
}
