import { SAMPLE_RATE } from './format';
import { level } from './loudness';

const HERTZ = 880;
const SECONDS = 0.4;

/** The exam room's signal to begin. */
export const beep = (): Float32Array =>
  level(
    Float32Array.from({ length: SECONDS * SAMPLE_RATE }, (_, at) =>
      Math.sin((2 * Math.PI * HERTZ * at) / SAMPLE_RATE),
    ),
  );
