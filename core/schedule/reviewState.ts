import type { Day } from 'core/calendar/day';

export const RATINGS = ['knew', 'unsure', 'forgot'] as const;
export type Rating = (typeof RATINGS)[number];

/** Saved histories hold positions in this list. */
export const RESULTS = [...RATINGS, 'exam_miss'] as const;
export type Result = (typeof RESULTS)[number];

export const TOP_STAGE = 7;

/** Ease is kept in whole hundredths, so that its sums are exact. */
export const EASE = { least: 130, start: 250, most: 280 } as const;

export interface Memory {
  stage: number;
  ease: number;
  lapses: number;
}

export interface Schedule extends Memory {
  /** Milliseconds since 1970. */
  dueAt: number;
  lastResult: Result;
}

/** What is kept for each item once it is introduced. */
export interface ReviewState extends Schedule {
  itemId: string;
  /** The study day on which its card was last rated; null after an exam miss, which calls for another look. */
  seenOn: Day | null;
  /** Past results, packed: see history.ts. */
  history: string;
  /** Missed in an exam: reviewed whatever the plan covers, until it is mastered. */
  pinned?: boolean;
  /** The exams whose miss it has taken. */
  missedIn?: readonly string[];
  /** A passage begun while it was free, which stays free if its number changes. */
  begunFree?: boolean;
}

export type Level = 'learning' | 'solid' | 'mastered';

const SOLID_STAGE = 3;
const MASTERED_STAGE = 6;

export function levelOf({ stage }: Memory): Level {
  if (stage >= MASTERED_STAGE) return 'mastered';
  return stage >= SOLID_STAGE ? 'solid' : 'learning';
}
