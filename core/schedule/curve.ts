import { readHistory, type PastResult } from './history';
import type { Result, ReviewState } from './reviewState';
import { restMs } from './step';

/** The schedule is read as bringing an item back just as its recall falls to this. */
export const RECALL_AT_RETURN = 0.85;

const POINTS_PER_FALL = 12;

export interface CurvePoint {
  atMs: number;
  /** From 0 to 1. */
  recall: number;
}

export interface ForgettingCurve {
  /** The sawtooth from the first kept rating until now. */
  past: CurvePoint[];
  /** How recall would go on falling without a review, to a little past the return. */
  ahead: CurvePoint[];
  /** Each rating, at the recall estimated just before it. */
  ratings: (CurvePoint & { result: Result })[];
  now: CurvePoint;
  returns: CurvePoint;
}

/** Ebbinghaus's exponential decay. A forgotten item fades like the shakiest one, not within its ten minutes. */
function recallAfter(
  { atMs: ratedAt, result, stage, ease }: PastResult,
  atMs: number,
): CurvePoint {
  const spanMs = Math.max(
    restMs(result, stage, ease),
    restMs('unsure', 0, ease),
  );
  return {
    atMs,
    recall: RECALL_AT_RETURN ** (Math.max(0, atMs - ratedAt) / spanMs),
  };
}

const fall = (rated: PastResult, fromMs: number, toMs: number): CurvePoint[] =>
  Array.from({ length: POINTS_PER_FALL + 1 }, (_, step) =>
    recallAfter(rated, fromMs + ((toMs - fromMs) * step) / POINTS_PER_FALL),
  );

export function forgettingCurve(
  state: ReviewState,
  nowMs: number,
): ForgettingCurve {
  // A clock that was set back leaves ratings out of order, or in the future. Each is drawn no later than the next.
  const history = readHistory(state.history).reduceRight<PastResult[]>(
    (later, past) => [
      { ...past, atMs: Math.min(past.atMs, later[0]?.atMs ?? nowMs) },
      ...later,
    ],
    [],
  );
  const latest = history[history.length - 1] ?? {
    ...state,
    atMs: nowMs,
    result: state.lastResult,
  };
  const lastMs = Math.max(nowMs, state.dueAt);
  return {
    past: history.flatMap((rated, index) =>
      fall(rated, rated.atMs, history[index + 1]?.atMs ?? nowMs),
    ),
    ahead: fall(latest, nowMs, lastMs + (lastMs - latest.atMs) / 2),
    ratings: history.map((rated, index) => ({
      ...recallAfter(history[index - 1] ?? rated, rated.atMs),
      result: rated.result,
    })),
    now: recallAfter(latest, nowMs),
    returns: recallAfter(latest, state.dueAt),
  };
}
