// React Native has this global, and its types leave it out.
declare const performance: { now(): number };

export interface Clock {
  /** The wall clock, in ms since 1970. The user can move it. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never goes back, so durations use it. */
  monotonic(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
};
