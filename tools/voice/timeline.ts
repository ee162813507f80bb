/** Lays a breath's syllables out as 10 ms frames, each with its pitch. */
import type { Context } from './context';
import type { Manner } from './manner';
import { stageDurations, type Moment } from './model';
import { mix, sum } from './numbers';
import { FINAL_START, STAGE_COUNT } from './stages';

const LEAD_IN_STAGE = -1;
const LEAD_IN_FRAMES = 3;
const TAIL_FRAMES = 5;
const SMOOTHING_PASSES = 4;

export interface Step extends Moment {
  context: Context;
  semitones: number;
}

/** Only finals carry a tone: the pitch between them is filled in afterwards. */
type Draft = Omit<Step, 'semitones'> & { semitones?: number };

function draftSyllable(context: Context, manner: Manner): Draft[] {
  const durations = stageDurations(context);
  const ends = durations.map((_, stage) => sum(durations.slice(0, stage + 1)));
  const total = sum(durations);
  const finalFrames = sum(durations.slice(FINAL_START));
  const length = Math.round(total / manner.pace(context));

  const body = Array.from({ length }, (_, frame): Draft => {
    const time = ((frame + 0.5) * total) / length;
    const stage = ends.findIndex(end => end > time);
    const stageFrames = durations[stage] ?? 1;
    const position = stage + 1 - ((ends[stage] ?? 0) - time) / stageFrames;
    const progress = 1 - (total - time) / finalFrames;
    const semitones =
      stage < FINAL_START ? undefined : manner.pitch(context, progress);
    return { context, position, stageFrames, finalFrames, semitones };
  });
  const edge = (stage: number, stageFrames: number): Draft[] =>
    Array.from({ length: stageFrames }, (_, frame) => ({
      context,
      position: stage + (frame + 0.5) / stageFrames,
      stageFrames,
      finalFrames,
    }));
  return [
    ...(context.before ? [] : edge(LEAD_IN_STAGE, LEAD_IN_FRAMES)),
    ...body,
    ...(context.after ? [] : edge(STAGE_COUNT, TAIL_FRAMES)),
  ];
}

function bridgeGaps(values: readonly (number | undefined)[]): number[] {
  return values.map((value, index) => {
    if (value !== undefined) return value;
    let [left, right] = [index, index];
    while (left >= 0 && values[left] === undefined) left--;
    while (right < values.length && values[right] === undefined) right++;
    const from = values[left] ?? values[right] ?? 0;
    return mix(from, values[right] ?? from, (index - left) / (right - left));
  });
}

const smooth = (values: readonly number[]): number[] =>
  values.map(
    (value, index) =>
      (2 * value +
        (values[index - 1] ?? value) +
        (values[index + 1] ?? value)) /
      4,
  );

export function timelineOf(
  contexts: readonly Context[],
  manner: Manner,
): Step[] {
  const drafts = contexts.flatMap(context => draftSyllable(context, manner));
  let pitch = bridgeGaps(drafts.map(draft => draft.semitones));
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) pitch = smooth(pitch);
  return drafts.map((draft, index) => ({
    ...draft,
    semitones: pitch[index] ?? 0,
  }));
}
