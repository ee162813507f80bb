import type { Context } from './context';

/** A syllable passes through up to nine stages: a closure, three of the initial and five of the final. */
export const CLOSURE = 0;
export const INITIAL_START = 1;
export const FINAL_START = 4;
export const STAGE_COUNT = 9;

const FINAL_STAGES = [4, 5, 6, 7, 8];
const STOPS_THE_AIR = /^([bpdtgkjq]|[zc]h?)$/;
const BRIEF = /^[bdg]?$/;

export function stagesOf({ syllable: { initial }, before }: Context): number[] {
  return [
    ...(before && STOPS_THE_AIR.test(initial) ? [CLOSURE] : []),
    ...(BRIEF.test(initial) ? [1] : [1, 2, 3]),
    ...FINAL_STAGES,
  ];
}
