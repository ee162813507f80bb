import { DAY_MS, HOUR_MS, MINUTE_MS, utcDay, type Day } from './day';

/** Gives the minutes that the local clock is ahead of UTC at an instant. */
export type TimeZone = (ms: number) => number;

/** The wall clock: milliseconds since 1970, and the zone that it is read in. */
export interface Moment {
  ms: number;
  zone: TimeZone;
}

/** A study day runs from 04:00 to 04:00, so a late evening stays in one piece. */
export const DAY_START_HOUR = 4;

const deviceZone: TimeZone = ms => 0 - new Date(ms).getTimezoneOffset();

export const localMoment = (ms: number): Moment => ({ ms, zone: deviceZone });

/** The current study day. Flying west does not reopen yesterday, but a clock set further back is followed. */
export function studyDay({ ms, zone }: Moment, latestDay: Day | null): Day {
  const byClockMs = ms + zone(ms) * MINUTE_MS - DAY_START_HOUR * HOUR_MS;
  // Within a day of the latest day's start is that day or the one before it.
  const stays =
    latestDay !== null &&
    [-1, 0].includes(Math.floor((byClockMs - Date.parse(latestDay)) / DAY_MS));
  return stays ? latestDay : utcDay(byClockMs);
}

export function studyDayEndMs(day: Day, zone: TimeZone): number {
  const onLocalClock = Date.parse(day) + DAY_MS + DAY_START_HOUR * HOUR_MS;
  // The offset depends on the instant sought, so a first guess finds which side of a clock change it is on.
  const guess = onLocalClock - zone(onLocalClock) * MINUTE_MS;
  return onLocalClock - zone(guess) * MINUTE_MS;
}
