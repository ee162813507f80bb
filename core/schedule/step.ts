import { DAY_MS, MINUTE_MS } from 'core/calendar/day';
import {
  EASE,
  TOP_STAGE,
  type Memory,
  type Result,
  type Schedule,
} from './reviewState';

const TOP_INTERVAL_DAYS = 60;
const INTERVAL_DAYS = [0.25, 1, 2, 4, 7, 15, 30, TOP_INTERVAL_DAYS];

export const RETURN_MS = 10 * MINUTE_MS;

export const NEW_MEMORY: Memory = { stage: 0, ease: EASE.start, lapses: 0 };

const LAPSE: Memory = { stage: -2, ease: -20, lapses: 1 };
const EFFECTS: Record<Result, Memory> = {
  knew: { stage: 1, ease: 10, lapses: 0 },
  unsure: { stage: 0, ease: -5, lapses: 0 },
  forgot: LAPSE,
  exam_miss: LAPSE,
};

export const fullIntervalMs = (stage: number, ease: number): number =>
  ((INTERVAL_DAYS[stage] ?? TOP_INTERVAL_DAYS) * DAY_MS * ease) / EASE.start;

/** How long an item rests after a result that left it at this stage and ease. */
export function restMs(result: Result, stage: number, ease: number): number {
  if (result === 'knew') return fullIntervalMs(stage, ease);
  return result === 'unsure' ? fullIntervalMs(stage, ease) / 2 : RETURN_MS;
}

/** The scheduling step. Stage and ease move first, and the new values set the rest. */
export function schedule(
  memory: Memory,
  result: Result,
  atMs: number,
): Schedule {
  const effect = EFFECTS[result];
  const stage = Math.min(TOP_STAGE, Math.max(0, memory.stage + effect.stage));
  const ease = Math.min(
    EASE.most,
    Math.max(EASE.least, memory.ease + effect.ease),
  );
  return {
    stage,
    ease,
    lapses: memory.lapses + effect.lapses,
    dueAt: atMs + restMs(result, stage, ease),
    lastResult: result,
  };
}
