import { MINUTE_MS } from 'core/calendar/day';
import { EASE, RESULTS, TOP_STAGE, type Result } from './reviewState';

/** A past result, to the minute, with the stage and ease that it led to. */
export interface PastResult {
  atMs: number;
  result: Result;
  stage: number;
  ease: number;
}

// An entry is one mixed-radix number (minute, result, stage, ease), written as eight base-36 digits.
const RADIX = 36;
const ENTRY_LENGTH = 8;
const EASES = EASE.most - EASE.least + 1;
const STAGES = TOP_STAGE + 1;

/** Years of reviews for an item that is known, and a bound on the row of one that is forgotten daily. */
export const HISTORY_LIMIT = 40;

export function appendHistory(
  history: string,
  { atMs, result, stage, ease }: PastResult,
): string {
  const minute = Math.max(0, Math.floor(atMs / MINUTE_MS));
  const packed =
    ((minute * RESULTS.length + RESULTS.indexOf(result)) * STAGES + stage) *
      EASES +
    ease -
    EASE.least;
  return (history + packed.toString(RADIX).padStart(ENTRY_LENGTH, '0')).slice(
    -HISTORY_LIMIT * ENTRY_LENGTH,
  );
}

function readEntry(entry: string): PastResult {
  const packed = parseInt(entry, RADIX);
  const above = (size: number): number => Math.floor(packed / size);
  return {
    atMs: above(EASES * STAGES * RESULTS.length) * MINUTE_MS,
    result: RESULTS[above(EASES * STAGES) % RESULTS.length] ?? 'knew',
    stage: above(EASES) % STAGES,
    ease: (packed % EASES) + EASE.least,
  };
}

/** In the order given. */
export const readHistory = (history: string): PastResult[] =>
  Array.from({ length: history.length / ENTRY_LENGTH }, (_, index) =>
    readEntry(history.slice(index * ENTRY_LENGTH, (index + 1) * ENTRY_LENGTH)),
  );
