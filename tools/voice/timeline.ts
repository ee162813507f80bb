/** Lays a breath's syllables out as 10 ms frames, each with its pitch. */
import type { Context } from './context';
import type { Manner } from './manner';
import { timingOf } from './model';
import { bridgeGaps } from './numbers';
import type { Moment } from './timing';

const SMOOTHING_PASSES = 4;

export interface Step {
  moment: Moment;
  context: Context;
  semitones: number;
}

/** Only finals carry a tone: the pitch between them is filled in afterwards. */
type Draft = Omit<Step, 'semitones'> & { semitones?: number };

function draftSyllable(context: Context, manner: Manner): Draft[] {
  const timing = timingOf(context);
  return [
    ...(context.before ? [] : timing.leadIn()),
    ...timing.atPace(manner.pace(context)),
    ...(context.after ? [] : timing.tail()),
  ].map(moment => ({
    context,
    moment,
    semitones:
      moment.progress < 0
        ? undefined
        : manner.pitch(context, Math.min(1, moment.progress)),
  }));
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
