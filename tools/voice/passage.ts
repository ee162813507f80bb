import type { Syllable } from 'core/pinyin/syllable';
import { SAMPLE_RATE } from './format';
import { FLOWING } from './manner';
import { speak } from './speak';

export const PAUSES = ['phrase', 'comma', 'sentence', 'paragraph'] as const;

export type Pause = (typeof PAUSES)[number];

/** Syllables said in one breath, and the pause after them. */
export interface Phrase {
  spoken: readonly Syllable[];
  pause: Pause;
}

interface SpokenPassage {
  samples: Float32Array;
  durationMs: number;
  sentenceStartsMs: number[];
}

/** Added to the near silence, about 0.08 s, with which breaths end and begin. */
const PAUSE_SECONDS: Record<Pause, number> = {
  phrase: 0.03,
  comma: 0.24,
  sentence: 0.5,
  paragraph: 0.75,
};

const toMs = (sampleCount: number): number =>
  Math.round((1000 * sampleCount) / SAMPLE_RATE);

export function speakPassage(
  sentences: readonly (readonly Phrase[])[],
): SpokenPassage {
  const breaths: { start: number; sound: Float32Array }[] = [];
  const sentenceStartsMs: number[] = [];
  let length = 0;
  for (const phrases of sentences) {
    sentenceStartsMs.push(toMs(length));
    for (const { spoken, pause } of phrases) {
      const sound = speak(spoken, FLOWING);
      breaths.push({ start: length, sound });
      length += sound.length + Math.round(PAUSE_SECONDS[pause] * SAMPLE_RATE);
    }
  }
  const samples = new Float32Array(length);
  for (const { start, sound } of breaths) samples.set(sound, start);
  return { samples, durationMs: toMs(length), sentenceStartsMs };
}
