import { SAMPLE_RATE } from './format';

const WINDOW = Math.round(0.05 * SAMPLE_RATE);
const LOUDEST_RMS = 0.18;
const HIGHEST_PEAK = 0.9;
const FADE_IN = Math.round(0.02 * SAMPLE_RATE);
const FADE_OUT = Math.round(0.09 * SAMPLE_RATE);

/** The root mean square of the loudest 50 ms. */
export function loudness(samples: Float32Array): number {
  let energy = 0;
  let most = 0;
  for (let at = 0; at < samples.length; at++) {
    const leaving = at < WINDOW ? 0 : (samples[at - WINDOW] ?? 0);
    const entering = samples[at] ?? 0;
    energy += entering * entering - leaving * leaving;
    most = Math.max(most, energy);
  }
  return Math.sqrt(most / WINDOW);
}

/** Brings every breath to the same loudness, and fades its ends so that they do not click. */
export function level(samples: Float32Array): Float32Array {
  let peak = 0;
  for (const sample of samples) peak = Math.max(peak, Math.abs(sample));
  const gain = Math.min(LOUDEST_RMS / loudness(samples), HIGHEST_PEAK / peak);
  return samples.map(
    (sample, at) =>
      sample *
      gain *
      Math.min(1, at / FADE_IN, (samples.length - 1 - at) / FADE_OUT) ** 2,
  );
}
