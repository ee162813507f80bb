import { PitchDetector } from 'pitchy';
import { HOP, SAMPLE_RATE } from 'tools/voice/format';
import { loudness } from 'tools/voice/loudness';
import { bridgeGaps, median } from 'tools/voice/numbers';

const DECIMATION = 4;
/** The step of a one-pole filter that turns over near 500 Hz. */
const LOW_PASS = 0.13;
const WINDOW = 128;
const LEAST_CLARITY = 0.85;
const LEAST_LOUDNESS_SHARE = 0.03;
const LOWEST_HERTZ = 90;
const HIGHEST_HERTZ = 520;

const detector = PitchDetector.forFloat32Array(WINDOW);

/** Keeps the lowest harmonics only, so that a formant or a hiss is not taken for the pitch. */
function decimate(samples: Float32Array): Float32Array {
  const low = new Float32Array(samples.length / DECIMATION);
  let [once, twice] = [0, 0];
  for (let index = 0; index < low.length; index++) {
    for (let step = 0; step < DECIMATION; step++) {
      once += LOW_PASS * ((samples[index * DECIMATION + step] ?? 0) - once);
      twice += LOW_PASS * (once - twice);
    }
    low[index] = twice;
  }
  return low;
}

/** The pitch every 10 ms in semitones above 1 Hz, or NaN where there is none. */
export function pitchTrack(samples: Float32Array): number[] {
  const low = decimate(samples);
  const quietest = LEAST_LOUDNESS_SHARE * loudness(samples);
  const length = Math.floor(((low.length - WINDOW) * DECIMATION) / HOP);
  return Array.from({ length }, (_, frame) => {
    const start = Math.floor((frame * HOP) / DECIMATION);
    const window = low.subarray(start, start + WINDOW);
    if (window.every(sample => sample < quietest)) return NaN;
    const [hertz, clarity] = detector.findPitch(
      window,
      SAMPLE_RATE / DECIMATION,
    );
    const found =
      clarity >= LEAST_CLARITY && hertz > LOWEST_HERTZ && hertz < HIGHEST_HERTZ;
    return found ? 12 * Math.log2(hertz) : NaN;
  });
}

/** A track without stray values, by a running median, and with its unpitched frames bridged. */
export function contourIn(track: readonly number[]): number[] {
  const pitched = track.filter(Number.isFinite);
  if (pitched.length === 0) return [];
  const steady = pitched.map((_, index) =>
    median(pitched.slice(Math.max(0, index - 2), index + 3)),
  );
  return bridgeGaps(
    track.map(pitch => (Number.isFinite(pitch) ? steady.shift() : undefined)),
  );
}
