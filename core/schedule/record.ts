import type { Day } from 'core/calendar/day';
import { appendHistory, readHistory } from './history';
import { levelOf, type Result, type ReviewState } from './reviewState';
import { NEW_MEMORY, schedule } from './step';

interface Outcome {
  itemId: string;
  result: Result;
  atMs: number;
  seenOn: Day | null;
}

/** An item's state after one more result. The first result introduces it. */
export function recordResult(
  before: ReviewState | undefined,
  { itemId, result, atMs, seenOn }: Outcome,
): ReviewState {
  const next = schedule(before ?? NEW_MEMORY, result, atMs);
  const history = appendHistory(before?.history ?? '', {
    atMs,
    result,
    stage: next.stage,
    ease: next.ease,
  });
  const state: ReviewState = { ...before, itemId, ...next, seenOn, history };
  if (levelOf(state) === 'mastered') delete state.pinned;
  return state;
}

export const wasEverMissed = ({ lapses, history }: ReviewState): boolean =>
  lapses > 0 || readHistory(history).some(({ result }) => result !== 'knew');
