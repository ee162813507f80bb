import { DAY_MS, HOUR_MS } from 'core/calendar/day';
import { DAY_START_HOUR } from 'core/calendar/studyDay';
import { EASE, TOP_STAGE, type Memory } from 'core/schedule/reviewState';
import { schedule } from 'core/schedule/step';

/** The forecast looks this many days ahead, counting today. */
export const HORIZON_DAYS = 366;

const TRIAL_STUDY_HOUR = 20;

/** Reviews that fall due together and share a stage and an ease, and so stay together from then on. */
export interface Cohort {
  /** Days from today. */
  day: number;
  memory: Memory;
  seconds: number;
}

export const MEMORY_KINDS = (EASE.most + 1) * (TOP_STAGE + 1);

/** One number for each pair of stage and ease. */
export const memoryKind = ({ stage, ease }: Memory): number =>
  ease * (TOP_STAGE + 1) + stage;

const followUpsByKind = new Map<number, number[]>();

/** The days, counted from a review, of all that follow it if each is rated Knew it in the evening. */
export function followUpDays(start: Memory): readonly number[] {
  const known = followUpsByKind.get(memoryKind(start));
  if (known) return known;
  const days: number[] = [];
  for (let memory = start, day = 0; day < HORIZON_DAYS;) {
    const next = schedule(
      memory,
      'knew',
      (TRIAL_STUDY_HOUR - DAY_START_HOUR) * HOUR_MS,
    );
    day += Math.floor(next.dueAt / DAY_MS);
    days.push(day);
    memory = next;
  }
  followUpsByKind.set(memoryKind(start), days);
  return days;
}

/** Adds to `load`, in place, the reviews that follow from work done on a day. */
export function bookFollowUps(
  load: number[],
  day: number,
  followUps: readonly number[],
  seconds: number,
): void {
  // The forecast's innermost loop: an index is several times faster than an iterator without a JIT.
  for (let index = 0; ; index++) {
    const then = day + (followUps[index] ?? Infinity);
    if (then >= load.length) return;
    load[then] = (load[then] ?? 0) + seconds;
  }
}

/** The seconds of review on each day ahead that the items studied so far will need. A backlog is spread out. */
export function reviewLoad(
  cohorts: readonly Cohort[],
  budgetSec: number,
): number[] {
  const load = new Array<number>(HORIZON_DAYS).fill(0);
  let day = 0;
  for (const cohort of cohorts
    .slice()
    .sort((first, second) => first.day - second.day)) {
    const followUps = followUpDays(cohort.memory);
    day = Math.max(day, cohort.day);
    for (let left = cohort.seconds; left > 0 && day < HORIZON_DAYS;) {
      const booked = load[day] ?? 0;
      const seconds = Math.min(left, Math.max(0, budgetSec - booked));
      load[day] = booked + seconds;
      bookFollowUps(load, day, followUps, seconds);
      left -= seconds;
      if (left > 0) day++;
    }
  }
  return load;
}
