/** The two fitted networks. Their inputs are laid out as in fit/examples.py. */
import { contextFeatures, type Context } from './context';
import { BANDS } from './format';
import { readNetwork, withLeadingInputs } from './network';
import { FINAL_START, STAGE_COUNT, stagesOf } from './stages';
import { Timing, type Moment } from './timing';

const DURATIONS = readNetwork('durations');
const SPECTRA = readNetwork('spectra');

/** Half-stage steps from the lead-in to the end of the tail. */
const POSITION_KNOTS = Array.from(
  { length: 2 * STAGE_COUNT + 5 },
  (_, index) => index / 2 - 1,
);

interface Spectrum {
  envelope: Float32Array;
  /** From 0 to 1. */
  voicing: number;
}

/** A syllable's sound at a moment, given the pitch in the recordings' register. */
export type Spectra = (moment: Moment, hertz: number) => Spectrum;

export function timingOf(context: Context): Timing {
  const stages = stagesOf(context);
  const frames = withLeadingInputs(DURATIONS, contextFeatures(context))([]);
  return new Timing(
    Array.from(frames, (count, stage) =>
      stages.includes(stage) ? Math.max(1, count) : 0,
    ),
  );
}

export function spectraOf(context: Context): Spectra {
  const predict = withLeadingInputs(SPECTRA, contextFeatures(context));
  return ({ position, stageFrames, finalFrames }, hertz) => {
    const inFinal = position > FINAL_START && position < STAGE_COUNT;
    const outputs = predict([
      ...POSITION_KNOTS.map(knot => Math.max(0, 1 - Math.abs(position - knot))),
      Math.log(stageFrames / 4),
      2 * Math.log(finalFrames / 25),
      inFinal ? 3 * (Math.log(hertz) - 5.5) : 0,
    ]);
    return {
      envelope: outputs.subarray(0, BANDS),
      voicing: outputs[BANDS] ?? 0,
    };
  };
}
