import type { Clock } from 'services/clock';

/** Stands still until it is moved. Times are on the local clock, so tests hold in any time zone. */
export class ManualClock implements Clock {
  private monotonicMs = 0;

  constructor(private wallMs = Date.parse('2027-06-01T20:00')) {}

  now = (): number => this.wallMs;
  monotonic = (): number => this.monotonicMs;

  /** Time passes. */
  advance(ms: number): void {
    this.wallMs += ms;
    this.monotonicMs += ms;
  }

  /** Moves the wall clock alone, to a time such as `2027-06-02T07:00`. */
  set(time: string): void {
    this.wallMs = Date.parse(time);
  }
}
