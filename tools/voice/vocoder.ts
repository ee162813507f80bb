/** Turns spectra and pitch into sound: minimum-phase harmonics plus shaped noise. */
import FFT from 'fft.js';
import { seededRandom, type Random } from 'core/random';
import { HOP, SAMPLE_RATE } from './format';
import { interpolate, mix } from './numbers';

export const FFT_SIZE = 512;
export const BINS = FFT_SIZE / 2 + 1;

export interface Frame {
  /** Log amplitude in each bin. */
  spectrum: Float64Array;
  hertz: number;
  voiced: boolean;
}

const BIN_HERTZ = SAMPLE_RATE / FFT_SIZE;
const TOP_HARMONIC_HERTZ = 9000;
const RUMBLE_HERTZ = 500;

/** In a voiced frame, the share of each bin's power that is breath. It passes a half near 6 kHz. */
const BREATH = Float64Array.from(
  { length: BINS },
  (_, bin) => 0.002 + 0.9 / (1 + Math.exp((6000 - bin * BIN_HERTZ) / 900)),
);
const HISS = BREATH.map(
  (_, bin) => Math.min(1, (bin * BIN_HERTZ) / RUMBLE_HERTZ) ** 3,
);

/** Overlapping windows of noise add up to even power. */
const NOISE_WINDOW = Float64Array.from({ length: 2 * HOP }, (_, index) =>
  Math.sin((Math.PI * (index + 0.5)) / (2 * HOP)),
);

/** Points on the unit circle, in random order. Each frame's noise takes its phases from a random place in them. */
const NOISE_PHASES = Float64Array.from({ length: 1 << 15 }, seededRandom(1));
const NOISE_COSINES = NOISE_PHASES.map(turn => Math.cos(2 * Math.PI * turn));
const NOISE_SINES = NOISE_PHASES.map(turn => Math.sin(2 * Math.PI * turn));

const SILENT_PERIOD = new Float64Array(FFT_SIZE + 1);

const fft = new FFT(FFT_SIZE);
/** Work space. Complex values alternate real and imaginary parts. */
const real = new Float64Array(FFT_SIZE);
const complex = new Float64Array(2 * FFT_SIZE);
const transformed = new Float64Array(2 * FFT_SIZE);

/** The phases that a vocal tract with this spectrum gives, by folding its cepstrum. */
function minimumPhases(spectrum: Float64Array): Float64Array {
  for (let bin = 0; bin < FFT_SIZE; bin++)
    real[bin] = (spectrum[Math.min(bin, FFT_SIZE - bin)] ?? 0) / FFT_SIZE;
  fft.realTransform(transformed, real);
  real.fill(0);
  for (let lag = 1; lag < BINS - 1; lag++)
    real[lag] = 2 * (transformed[2 * lag] ?? 0);
  fft.realTransform(transformed, real);
  return spectrum.map((_, bin) => transformed[2 * bin + 1] ?? 0);
}

/** One period of a frame's harmonics, with its first point repeated at the end. */
function periodOf({ spectrum, hertz }: Frame): Float64Array {
  const phases = minimumPhases(spectrum);
  complex.fill(0);
  for (let harmonic = 1; harmonic * hertz < TOP_HARMONIC_HERTZ; harmonic++) {
    const bin = (harmonic * hertz) / BIN_HERTZ;
    const share = (hertz / SAMPLE_RATE) * (1 - interpolate(BREATH, bin));
    const amplitude =
      2 * Math.exp(interpolate(spectrum, bin)) * Math.sqrt(share);
    const phase = interpolate(phases, bin);
    complex[2 * harmonic] = amplitude * Math.cos(phase);
    complex[2 * harmonic + 1] = -amplitude * Math.sin(phase);
  }
  fft.transform(transformed, complex);
  return SILENT_PERIOD.map(
    (_, index) => transformed[2 * (index % FFT_SIZE)] ?? 0,
  );
}

/** Frame n is centred on sample (n + 1) × HOP. The wave fades from each frame's period into the next's. */
function addHarmonics(samples: Float32Array, frames: readonly Frame[]): void {
  let lastPeriod: Float64Array = SILENT_PERIOD;
  let turn = 0;
  frames.forEach((frame, index) => {
    const period = frame.voiced ? periodOf(frame) : SILENT_PERIOD;
    const lastHertz = frames[index - 1]?.hertz ?? frame.hertz;
    for (let at = Math.ceil(index * HOP); at < (index + 1) * HOP; at++) {
      const share = at / HOP - index;
      turn += mix(lastHertz, frame.hertz, share) / SAMPLE_RATE;
      const point = (turn - Math.floor(turn)) * FFT_SIZE;
      samples[at] = mix(
        interpolate(lastPeriod, point),
        interpolate(period, point),
        share,
      );
    }
    lastPeriod = period;
  });
}

function addNoise(samples: Float32Array, frame: Frame, random: Random): void {
  const shares = frame.voiced ? BREATH : HISS;
  const place = Math.floor(random() * (NOISE_PHASES.length - BINS));
  complex.fill(0);
  for (let bin = 1; bin < BINS - 1; bin++) {
    const amplitude =
      2 *
      Math.exp(frame.spectrum[bin] ?? 0) *
      Math.sqrt((shares[bin] ?? 0) / FFT_SIZE);
    complex[2 * bin] = amplitude * (NOISE_COSINES[place + bin] ?? 0);
    complex[2 * bin + 1] = amplitude * (NOISE_SINES[place + bin] ?? 0);
  }
  fft.transform(transformed, complex);
  for (let at = 0; at < NOISE_WINDOW.length; at++)
    samples[at] =
      (samples[at] ?? 0) + (transformed[2 * at] ?? 0) * (NOISE_WINDOW[at] ?? 0);
}

export function vocode(frames: readonly Frame[]): Float32Array {
  const samples = new Float32Array(Math.ceil((frames.length + 1) * HOP));
  const random = seededRandom(frames.length);
  addHarmonics(samples, frames);
  frames.forEach((frame, index) =>
    addNoise(samples.subarray(Math.floor(index * HOP)), frame, random),
  );
  return samples;
}
