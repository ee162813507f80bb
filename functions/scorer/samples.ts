/** The rate that the model hears. */
export const SAMPLE_RATE = 16_000;

const ZERO_CROSSINGS = 12;
const PASS_BAND = 0.97;
/** An output sample falls at one of this many points between two input samples. */
const PHASES = 320;

export function concatenate(parts: readonly Float32Array[]): Float32Array {
  const whole = new Float32Array(
    parts.reduce((total, { length }) => total + length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

function windowedSinc(
  cutoff: number,
  reach: number,
  phase: number,
): Float32Array {
  return Float32Array.from({ length: 2 * reach + 1 }, (_, tap) => {
    const angle = Math.PI * (tap - reach - phase);
    const sinc = angle === 0 ? cutoff : Math.sin(angle * cutoff) / angle;
    return (sinc * (1 + Math.cos(angle / (reach + 1)))) / 2;
  });
}

export function toModelRate(samples: Float32Array, rate: number): Float32Array {
  if (rate === SAMPLE_RATE) return samples;
  const cutoff = PASS_BAND * Math.min(1, SAMPLE_RATE / rate);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  const margin = new Float32Array(reach);
  const padded = concatenate([margin, samples, margin]);
  const kernels: Float32Array[] = [];
  const output = new Float32Array(
    Math.floor((samples.length * SAMPLE_RATE) / rate),
  );
  for (let index = 0; index < output.length; index++) {
    const position = Math.floor((index * rate * PHASES) / SAMPLE_RATE);
    const first = Math.floor(position / PHASES);
    const phase = position - first * PHASES;
    const kernel = (kernels[phase] ??= windowedSinc(
      cutoff,
      reach,
      phase / PHASES,
    ));
    let value = 0;
    for (let tap = 0; tap < kernel.length; tap++)
      value += (kernel[tap] ?? 0) * (padded[first + tap] ?? 0);
    output[index] = value;
  }
  return output;
}
