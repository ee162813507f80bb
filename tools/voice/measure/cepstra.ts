import FFT from 'fft.js';
import { bandAt, HOP, SAMPLE_RATE } from 'tools/voice/format';
import { mix } from 'tools/voice/numbers';

const SIZE = 512;
const FILTER_COUNT = 32;
const COEFFICIENTS = 13;
const LOWEST_HERTZ = 200;
/** The other speakers' recordings end at 8 kHz. */
const HIGHEST_HERTZ = 7400;
/** Power this far below a clip's peak is silence, whatever the room or the codec left there. */
const FLOOR = 3e-7;
/** Power is averaged over 300 Hz, so that a high voice's harmonics are not taken for formants. */
const SMOOTHING_BINS = 3;

const fft = new FFT(SIZE);
const WINDOW = Float64Array.from(
  { length: SIZE },
  (_, at) => Math.sin((Math.PI * at) / SIZE) ** 2,
);
const COSINES = Array.from({ length: COEFFICIENTS }, (_, order) =>
  Array.from(
    { length: FILTER_COUNT },
    (_, filter) =>
      Math.cos((Math.PI * order * (filter + 0.5)) / FILTER_COUNT) /
      Math.sqrt(FILTER_COUNT),
  ),
);
/** The first and last bin of each filter. Their centres are evenly spaced in mels. */
const FILTERS = Array.from({ length: FILTER_COUNT }, (_, filter) => {
  const [below, centre] = [filter - 1, filter].map(place => {
    const band = mix(
      bandAt(LOWEST_HERTZ),
      bandAt(HIGHEST_HERTZ),
      place / (FILTER_COUNT - 1),
    );
    return WINDOW.findIndex(
      (_, bin) => bandAt((bin * SAMPLE_RATE) / SIZE) >= band,
    );
  }) as [number, number];
  const reach = Math.max(SMOOTHING_BINS, Math.round((centre - below) / 2));
  return [centre - reach, centre + reach] as const;
});

const windowed = new Float64Array(SIZE);
const spectrum = new Float64Array(2 * SIZE);

const binPowers = new Float64Array(SIZE / 2);

function filterPowers(samples: Float32Array, start: number): number[] {
  for (let at = 0; at < SIZE; at++)
    windowed[at] = (samples[start + at] ?? 0) * (WINDOW[at] ?? 0);
  fft.realTransform(spectrum, windowed);
  for (let bin = 0; bin < binPowers.length; bin++)
    binPowers[bin] =
      (spectrum[2 * bin] ?? 0) ** 2 + (spectrum[2 * bin + 1] ?? 0) ** 2;
  return FILTERS.map(([from, to]) => {
    let total = 0;
    for (let bin = from; bin <= to; bin++) total += binPowers[bin] ?? 0;
    return total / (to - from + 1);
  });
}

const slopes = (rows: readonly number[][]): number[][] =>
  rows.map((row, frame) =>
    row.map(
      (value, order) =>
        (rows[frame + 2]?.[order] ?? value) -
        (rows[frame - 2]?.[order] ?? value),
    ),
  );

/** Mel cepstra and their slopes, every 10 ms. */
export function cepstraOf(samples: Float32Array): Float32Array[] {
  const frames = Array.from(
    { length: Math.floor((samples.length - SIZE) / HOP) },
    (_, frame) => filterPowers(samples, Math.floor(frame * HOP)),
  );
  const floor = FLOOR * Math.max(...frames.map(powers => Math.max(...powers)));
  const cepstra = frames.map(powers => {
    const levels = powers.map(power => Math.log1p(power / floor));
    return COSINES.map(cosines =>
      cosines.reduce(
        (total, cosine, filter) => total + cosine * (levels[filter] ?? 0),
        0,
      ),
    );
  });
  return slopes(cepstra).map(
    (slope, frame) => new Float32Array(slope.concat(cepstra[frame] ?? [])),
  );
}
