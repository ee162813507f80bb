/** What sets this voice apart from the speaker whose recordings it was fitted to. */
import { BANDS, bandAt, SAMPLE_RATE } from './format';
import { clamp, interpolate } from './numbers';
import { BINS, FFT_SIZE } from './vocoder';

/** The pitch of 0 semitones, in the recordings and in this voice. */
const RECORDED_HERTZ = 300;
const OWN_HERTZ = 232;

/** Every resonance is lowered, as by a longer vocal tract. */
const FORMANT_SCALE = 0.94;

/** The recordings are bright and close to the microphone. A shelf takes the edge off the hiss. */
const SHELF = { decibels: -8, fromHertz: 3000, toHertz: 6500 };

/** A network averages, which blunts the formants. Their height over the surrounding bands is raised by this share. */
const SHARPENING = 0.35;
const SURROUNDING_BANDS = 7;

const BAND_OF_BIN = Float64Array.from({ length: BINS }, (_, bin) =>
  bandAt((bin * SAMPLE_RATE) / FFT_SIZE / FORMANT_SCALE),
);

const SHELF_OF_BIN = BAND_OF_BIN.map(band => {
  const [from, to] = [bandAt(SHELF.fromHertz), bandAt(SHELF.toHertz)];
  return (
    (clamp((band - from) / (to - from), 0, 1) * SHELF.decibels * Math.LN10) / 20
  );
});

export const recordedPitch = (semitones: number): number =>
  RECORDED_HERTZ * 2 ** (semitones / 12);

export const ownPitch = (semitones: number): number =>
  OWN_HERTZ * 2 ** (semitones / 12);

const power = (envelope: Float32Array): number =>
  envelope.reduce((total, band) => total + Math.exp(band), 0);

const sharpen = (envelope: Float32Array): Float32Array =>
  envelope.map((level, band) => {
    let around = 0;
    for (let step = -SURROUNDING_BANDS; step <= SURROUNDING_BANDS; step++)
      around += envelope[clamp(band + step, 0, BANDS - 1)] ?? 0;
    return level + SHARPENING * (level - around / (2 * SURROUNDING_BANDS + 1));
  });

/** This voice's log amplitude in each FFT bin, for an envelope in the speaker's timbre. */
export function ownSpectrum(envelope: Float32Array): Float64Array {
  const sharp = sharpen(envelope);
  const gain = Math.log(power(envelope) / power(sharp));
  return BAND_OF_BIN.map(
    (band, bin) =>
      (interpolate(sharp, band) + gain) / 2 + (SHELF_OF_BIN[bin] ?? 0),
  );
}
