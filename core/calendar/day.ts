/** A calendar date, `YYYY-MM-DD`. Days sort as text, and belong to no time zone. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const utcDay = (ms: number): Day =>
  new Date(ms).toISOString().slice(0, 10);

// A bare date parses as midnight in UTC, where every day is equally long.
export const addDays = (day: Day, count: number): Day =>
  utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));
