import type { Contrast } from 'core/pinyin/contrasts';
import type { Syllable } from 'core/pinyin/syllable';

export type SectionIndex = 1 | 2 | 3 | 4;

/** A character, a word, or a clause of the passage. */
export interface PaperItem {
  text: string;
  /** The expected reading, after sandhi. */
  spoken: Syllable[];
  /** Other readings of the whole item that pass, such as a polyphone's. */
  alternatives: Syllable[][];
}

export interface Paper {
  characters: PaperItem[];
  words: PaperItem[];
  /** The part that is marked: its first 400 syllables. */
  passage: { id: string; title: string; clauses: PaperItem[] };
  topics: [string, string];
}

export interface Mistake {
  section: 1 | 2 | 3;
  /** Counts the section's syllables from 0. */
  index: number;
  /** The character as printed. */
  syllable: string;
  expected: Syllable;
  /** Null when it was skipped. */
  heard: Syllable | null;
  kind: 'wrong' | 'flawed';
  /** Where it lies in the section's recordings; null when it was skipped. */
  span: { file: number; startMs: number; endMs: number } | null;
}

export type Unjudged = 'vocabulary' | 'grammar' | 'topic' | 'intonation';

export interface ExamResult {
  sections: [number, number, number, number];
  total: number;
  mistakes: Mistake[];
  weakContrasts: Contrast[];
  notJudged: Unjudged[];
}
