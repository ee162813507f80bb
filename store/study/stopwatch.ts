/** Time in the foreground, by the monotonic clock. */
export interface Stopwatch {
  running: boolean;
  sinceMs: number;
  /** The time counted before `sinceMs`. */
  bankedMs: number;
}

export const elapsedMs = (
  { running, sinceMs, bankedMs }: Stopwatch,
  monotonicMs: number,
): number => bankedMs + (running ? monotonicMs - sinceMs : 0);

export const restarted = (
  { running }: Stopwatch,
  monotonicMs: number,
): Stopwatch => ({
  running,
  sinceMs: monotonicMs,
  bankedMs: 0,
});

export const switched = (
  stopwatch: Stopwatch,
  running: boolean,
  monotonicMs: number,
): Stopwatch => ({
  running,
  sinceMs: monotonicMs,
  bankedMs: elapsedMs(stopwatch, monotonicMs),
});
