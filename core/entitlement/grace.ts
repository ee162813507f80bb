import { DAY_MS } from 'core/calendar/day';

const GRACE_MS = 7 * DAY_MS;

/** A membership still pays for a week after it ends, so that an exam sat offline on its last day is scored. */
export const isHonoured = (expiresAt: number, now: number): boolean =>
  now <= expiresAt + GRACE_MS;
