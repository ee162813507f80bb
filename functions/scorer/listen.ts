import type { Mistake } from 'core/exam/types';
import { findSyllables } from './align';
import type { Inventory } from './inventory';
import { misfitOf, type Misfit } from './misfit';
import {
  STEPS_PER_SECOND,
  type Encoding,
  type Model,
  type Span,
} from './model';
import { concatenate, SAMPLE_RATE } from './samples';

const STEP_SAMPLES = SAMPLE_RATE / STEPS_PER_SECOND;
const STEP_MS = 1000 / STEPS_PER_SECOND;
/** The silence put around each file. Even, as the model needs. */
const MARGIN_STEPS = 10;

export type FileSpan = NonNullable<Mistake['span']>;

/** What the model heard in a section's files, before any text is considered. */
export interface Hearing {
  inventory: Inventory;
  misfit: Misfit;
  syllables: Span[];
  seconds: number;
  judge: Encoding['judge'];
  locate(span: Span): FileSpan;
}

/** Hears the files as one, so that even a short one is judged against the speaker's usual pitch. */
export async function listen(
  model: Model,
  files: readonly Float32Array[],
): Promise<Hearing> {
  const parts: Float32Array[] = [new Float32Array(MARGIN_STEPS * STEP_SAMPLES)];
  const fileStarts: number[] = [];
  let steps = MARGIN_STEPS;
  let seconds = 0;
  for (const samples of files) {
    const fileSteps =
      2 * Math.ceil(samples.length / (2 * STEP_SAMPLES)) + MARGIN_STEPS;
    parts.push(
      samples,
      new Float32Array(fileSteps * STEP_SAMPLES - samples.length),
    );
    fileStarts.push(steps);
    steps += fileSteps;
    seconds += samples.length / SAMPLE_RATE;
  }
  const { states, judge } = await model.encode(concatenate(parts));
  const misfit = misfitOf(states, model.inventory);
  return {
    inventory: model.inventory,
    misfit,
    syllables: findSyllables(misfit),
    seconds,
    judge,
    locate({ start, end }) {
      const file = Math.max(
        0,
        fileStarts.findLastIndex(first => first <= (start + end) / 2),
      );
      const toMs = (step: number): number =>
        Math.max(0, step - (fileStarts[file] ?? 0)) * STEP_MS;
      return { file, startMs: toMs(start), endMs: toMs(end) };
    },
  };
}
