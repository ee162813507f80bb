import { ISO_DATE_REGEX } from 'valibot';
import {
  EASE,
  RESULTS,
  TOP_STAGE,
  type ReviewState,
} from 'core/schedule/reviewState';

const KNOWN_RESULTS = new Set<unknown>(RESULTS);
const PACKED_HISTORY = /^(?:[0-9a-z]{8})*$/;

const isWhole = (value: unknown, least: number, most: number): boolean =>
  typeof value === 'number' &&
  Number.isInteger(value) &&
  value >= least &&
  value <= most;

const matches = (value: unknown, pattern: RegExp): boolean =>
  typeof value === 'string' && pattern.test(value);

/** Written out, as it runs for thousands of states at launch, where a schema is several times slower. */
export function isReviewState(value: unknown): boolean {
  const state: Partial<Record<keyof ReviewState, unknown>> = value ?? {};
  const { pinned = false, begunFree = false, missedIn } = state;
  return (
    typeof state.itemId === 'string' &&
    isWhole(state.stage, 0, TOP_STAGE) &&
    isWhole(state.ease, EASE.least, EASE.most) &&
    isWhole(state.lapses, 0, Infinity) &&
    Number.isFinite(state.dueAt) &&
    KNOWN_RESULTS.has(state.lastResult) &&
    (state.seenOn === null || matches(state.seenOn, ISO_DATE_REGEX)) &&
    matches(state.history, PACKED_HISTORY) &&
    typeof pinned === 'boolean' &&
    typeof begunFree === 'boolean' &&
    (missedIn === undefined ||
      (Array.isArray(missedIn) && missedIn.every(id => typeof id === 'string')))
  );
}
