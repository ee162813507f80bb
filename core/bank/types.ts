import type { Contrast } from 'core/pinyin/contrasts';
import type { Syllable } from 'core/pinyin/syllable';

export const CATEGORIES = [
  'initial',
  'final',
  'tone',
  'mono',
  'multi',
  'passage',
] as const;

export type Category = (typeof CATEGORIES)[number];

export interface Bilingual {
  zh: string;
  en: string;
}

export interface Reading {
  text: string;
  /** Dictionary tones. */
  syllables: readonly Syllable[];
  /** Tones after sandhi: what is played and scored. */
  spoken: readonly Syllable[];
}

interface ItemBase extends Reading {
  /** Permanent: progress is saved under it. */
  id: string;
  /** Position in its category, from 1. */
  order: number;
  contrasts: readonly Contrast[];
}

/** A cell of a pinyin chart. Its syllables are those that its model audio says (b → bō). */
export interface Sound extends ItemBase {
  category: 'initial' | 'final' | 'tone';
  /** The chart row that it stands in, such as "Retroflex". */
  group: Bilingual;
  tip: Bilingual;
  examples: readonly Reading[];
}

export interface Character extends ItemBase {
  category: 'mono';
  /** Every valid reading, the card's own first. */
  readings: readonly Syllable[];
  /** For a polyphone, a word in which it has the card's reading. */
  hint: string | undefined;
}

export interface Word extends ItemBase {
  category: 'multi';
  /** Another way to say it that passes: some words may end in a neutral tone or a full one. */
  alsoSpoken?: readonly Syllable[];
}

/** A reading passage. Its `text` is the body, and its `order` is the number that it is listed under. */
export interface Passage extends ItemBase {
  category: 'passage';
  source: 'official' | 'practice';
  title: string;
  charCount: number;
  audio: PassageAudio;
}

export interface Clip {
  /** The file's name without its extension: `[a-z][a-z0-9_]*`, as Android resources need. */
  name: string;
  synthetic: boolean;
}

export interface PassageAudio {
  clip: Clip;
  durationMs: number;
  sentenceStartsMs: readonly number[];
}

export type Item = Sound | Character | Word | Passage;

export interface Bank {
  /** Each category in its listed order. */
  items: {
    initial: readonly Sound[];
    final: readonly Sound[];
    tone: readonly Sound[];
    mono: readonly Character[];
    multi: readonly Word[];
    passage: readonly Passage[];
  };
  topics: readonly string[];
  contrastTips: Readonly<Record<Contrast, Bilingual>>;
  /** Under each dictionary syllable, the characters and words that have it, in listed order. */
  bySyllable: {
    mono: ReadonlyMap<Syllable, readonly Character[]>;
    multi: ReadonlyMap<Syllable, readonly Word[]>;
  };
  get(id: string): Item | undefined;
  /** The model audio of a syllable or a word. */
  clipFor(spoken: readonly Syllable[]): Clip;
}
