import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import type { Context } from './context';
import { flowingPitch, tonePitch } from './pitch';

export interface Manner {
  /** How many times faster than the recordings a syllable is said. */
  pace(context: Context): number;
  pitch(context: Context, progress: number): number;
}

/** A word read out for study. */
export const CAREFUL: Manner = {
  pace: ({ syllable }) =>
    syllable.tone === NEUTRAL_TONE ? 1.25 : syllable.erhua ? 0.95 : 1.05,
  pitch: tonePitch,
};

/** A passage read aloud. The syllable before a pause is drawn out. */
export const FLOWING: Manner = {
  pace: ({ syllable, after }) =>
    syllable.tone === NEUTRAL_TONE ? 1.7 : after ? 1.4 : 1.35,
  pitch: flowingPitch,
};
