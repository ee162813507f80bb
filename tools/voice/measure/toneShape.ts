import type { Tone } from 'core/pinyin/sounds';
import { contourIn } from './pitchTrack';

/** In semitones. */
const LEVEL_WITHIN = 2;
const LEAST_RISE = 3;
const LEAST_DIP = 1.5;
const LEAST_FALL = 6;

/** The tone whose textbook shape a lone syllable's pitch track has, if any. */
export function toneShape(track: readonly number[]): Tone | undefined {
  const contour = contourIn(track);
  if (contour.length === 0) return undefined;
  const lowest = Math.min(...contour);
  const turn = contour.indexOf(lowest);
  const fall = Math.max(...contour.slice(0, turn + 1)) - lowest;
  const rise = Math.max(...contour.slice(turn)) - lowest;
  if (Math.max(fall, rise) <= LEVEL_WITHIN) return 1;
  if (rise >= LEAST_RISE) return fall >= LEAST_DIP ? 3 : 2;
  return fall >= LEAST_FALL ? 4 : undefined;
}
