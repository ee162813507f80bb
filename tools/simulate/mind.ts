import { fsrs, Rating, type FSRSState } from 'ts-fsrs';
import { DAY_MS } from 'core/calendar/day';
import { seededRandom, type Random } from 'core/random';
import { between, SLIP_RATE, type Candidate } from './candidates';

const MEMORY_MODEL = fsrs();
const TIME_SPREAD = [0.7, 1.3] as const;

interface Trace {
  state: FSRSState;
  atMs: number;
}

interface Attempt {
  /** She said it wrong and knows it. An error that she does not hear is rated as a success. */
  noticedError: boolean;
  seconds: number;
}

/** A candidate's true memory, which no scheduler can see. It follows the FSRS model with its default weights. */
export class Mind {
  private readonly random: Random;
  secondsStudied = 0;

  constructor(
    readonly candidate: Candidate,
    private readonly traces = new Map<string, Trace>(),
  ) {
    this.random = seededRandom(candidate.seed);
  }

  /** The same memory with fresh luck, to try another future from here. */
  fork(): Mind {
    return new Mind(
      { ...this.candidate, seed: this.candidate.seed + 1 },
      new Map(this.traces),
    );
  }

  attempt(itemId: string, estimateSec: number, atMs: number): Attempt {
    const { wrongIds, noticing, pace } = this.candidate;
    const isHard = wrongIds.has(itemId);
    const right =
      this.random() < (isHard ? this.recall(itemId, atMs) : 1 - SLIP_RATE);
    const noticedError = !right && this.random() < noticing;
    // An error that goes unheard teaches nothing.
    if (isHard && (right || noticedError)) this.rehearse(itemId, right, atMs);
    const seconds = estimateSec * pace * between(TIME_SPREAD, this.random);
    this.secondsStudied += seconds;
    return { noticedError, seconds };
  }

  /** The expected number of items, first said wrong, that she would say right at this time. */
  itemsLearnt(atMs: number): number {
    return [...this.traces.keys()].reduce(
      (sum, itemId) => sum + this.recall(itemId, atMs),
      0,
    );
  }

  private recall(itemId: string, atMs: number): number {
    const trace = this.traces.get(itemId);
    return trace
      ? MEMORY_MODEL.forgetting_curve(
          (atMs - trace.atMs) / DAY_MS,
          trace.state.stability,
        )
      : 0;
  }

  private rehearse(itemId: string, right: boolean, atMs: number): void {
    const trace = this.traces.get(itemId);
    const wholeDays = trace ? Math.round((atMs - trace.atMs) / DAY_MS) : 0;
    const state = MEMORY_MODEL.next_state(
      trace?.state ?? null,
      wholeDays,
      right ? Rating.Good : Rating.Again,
    );
    this.traces.set(itemId, { state, atMs });
  }
}
