import type { PassageAudio } from 'core/bank/types';
import type { Contrast } from 'core/pinyin/contrasts';

/** A passage as the content tools save it. Syllables are joined by spaces. */
export interface PassageRecord {
  /** Its permanent number among the passages of its source. */
  number: number;
  title: string;
  /** One paragraph a line. */
  body: string;
  syllables: string;
  spoken: string;
  /** The syllables at which the model reading starts a phrase, counted from 0. */
  phraseStarts: readonly number[];
  charCount: number;
  contrasts: readonly Contrast[];
}

export interface RecordedPassage extends PassageRecord {
  audio: PassageAudio;
}

/** What `content:import` writes to assets/imported/content.json. */
export interface ImportedContent {
  /** The official passages, by number. */
  passages: readonly RecordedPassage[];
  /** From the name of a word's or syllable's synthetic clip to the human recording that replaces it. */
  recordings: Readonly<Record<string, string>>;
  /** The same for practice passages, whose recordings have timings of their own. */
  practiceRecordings: Readonly<Record<string, PassageAudio>>;
}
