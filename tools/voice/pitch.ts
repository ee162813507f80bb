import { NEUTRAL_TONE, type Tone } from 'core/pinyin/sounds';
import type { Context } from './context';
import { interpolate, mix } from './numbers';

/** Semitones at six even points across a final. 0 is near the first tone's level. */
type Contour = readonly [number, number, number, number, number, number];
type FullTone = Exclude<Tone, typeof NEUTRAL_TONE>;

/** The textbook shapes 55, 35, 214 and 51, said before a pause. */
const WHOLE: Record<FullTone, Contour> = {
  1: [1, 1.2, 1.2, 1.2, 1.2, 1.1],
  2: [-5.2, -5.6, -4.6, -2.4, 0.2, 1.4],
  3: [-5.8, -8.2, -9.2, -8.6, -5.4, -2.6],
  4: [3, 1.6, -2.2, -5.6, -7.7, -8.6],
};
const THIRD_ENDING_A_WORD: Contour = [-7.2, -8.8, -9.3, -9.3, -8.2, -4.6];

/** Before another syllable the third tone stays low and the fourth stops short. */
const JOINED: Record<FullTone, Contour> = {
  1: [1.5, 1.7, 1.8, 1.8, 1.8, 1.7],
  2: [-4.8, -5.2, -4.5, -2.6, -0.2, 1.2],
  3: [-4.5, -5.8, -7.2, -8, -8.4, -8.4],
  4: [3.2, 2, -0.6, -3.5, -5.5, -6.3],
};
const FOURTH_BEFORE_FOURTH: Contour = [3, 2, 0, -2.5, -4, -4.5];

const NEUTRAL_AFTER: Record<Tone, Contour> = {
  1: [-5.8, -7, -7.6, -7.8, -7.9, -7.9],
  2: [-4.4, -5.6, -6.3, -6.7, -6.9, -7],
  3: [-4.2, -3.6, -2.8, -2.3, -2.1, -2],
  4: [-7.8, -8.5, -8.8, -9, -9, -9],
  5: [-5, -6, -6.8, -7.2, -7.5, -7.5],
};

/** The share of a final, at each end, over which the pitch is held. */
const HELD = 0.05;

const FLOOR = -8.6;
const OPENING_RANGE = 0.88;
const CLOSING_RANGE = 0.66;
const SHORTEST_FULL_DECLINE = 5;

function contourOf({ syllable: { tone }, before, after }: Context): Contour {
  if (tone === NEUTRAL_TONE) return NEUTRAL_AFTER[before?.tone ?? NEUTRAL_TONE];
  if (!after) return before && tone === 3 ? THIRD_ENDING_A_WORD : WHOLE[tone];
  return tone === 4 && after.tone === 4 ? FOURTH_BEFORE_FOURTH : JOINED[tone];
}

/** The pitch in semitones, `progress` of the way through a syllable's final. */
export function tonePitch(context: Context, progress: number): number {
  const contour = contourOf(context);
  const share = (progress - HELD) / (1 - 2 * HELD);
  return interpolate(contour, share * (contour.length - 1));
}

/** In running speech the range is narrower, and narrows further as the breath goes on. */
export function flowingPitch(context: Context, progress: number): number {
  const gone =
    (context.index + progress) / Math.max(SHORTEST_FULL_DECLINE, context.count);
  const range = mix(OPENING_RANGE, CLOSING_RANGE, gone);
  return mix(FLOOR, tonePitch(context, progress), range);
}
