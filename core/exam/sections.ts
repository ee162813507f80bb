import type { SectionIndex } from './types';

export const SECTION_INDEXES = [1, 2, 3, 4] as const;

export const SECTIONS = {
  1: { limitSec: 210, maxScore: 10 },
  2: { limitSec: 150, maxScore: 20 },
  3: { limitSec: 240, maxScore: 30 },
  4: { limitSec: 180, maxScore: 40 },
} as const satisfies Record<
  SectionIndex,
  { limitSec: number; maxScore: number }
>;

export const PAPER_SIZE = {
  characters: 100,
  words: 50,
  passageSyllables: 400,
} as const;

/** Each pause adds a file to its section. */
export const MAX_FILES_PER_SECTION = 40;
