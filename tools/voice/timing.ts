import { sum } from './numbers';
import { FINAL_START, STAGE_COUNT } from './stages';

const LEAD_IN_FRAMES = 3;
const TAIL_FRAMES = 5;

/** An instant in a syllable. */
export interface Moment {
  /** The stage, plus the share of it that has passed. */
  position: number;
  /** The share of the final that has passed: below 0 before it, and above 1 after it. */
  progress: number;
  stageFrames: number;
  finalFrames: number;
}

const midpoints = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => (index + 0.5) / count);

/** The moments of a syllable, given how many frames each stage lasts at the recordings' pace. */
export class Timing {
  private readonly frames: number;
  private readonly finalFrames: number;

  constructor(private readonly durations: readonly number[]) {
    this.frames = sum(durations);
    this.finalFrames = sum(durations.slice(FINAL_START));
  }

  atPace(pace: number): Moment[] {
    return midpoints(Math.round(this.frames / pace)).map(share =>
      this.at(share * this.frames),
    );
  }

  inFinal(progress: number): Moment {
    return this.at(this.frames - (1 - progress) * this.finalFrames);
  }

  /** The near silence before a breath's first syllable. */
  leadIn(): Moment[] {
    return this.edge(-1, LEAD_IN_FRAMES, -Infinity);
  }

  /** The dying away after a breath's last syllable. */
  tail(): Moment[] {
    return this.edge(STAGE_COUNT, TAIL_FRAMES, Infinity);
  }

  private edge(stage: number, stageFrames: number, progress: number): Moment[] {
    const { finalFrames } = this;
    return midpoints(stageFrames).map(share => ({
      position: stage + share,
      progress,
      stageFrames,
      finalFrames,
    }));
  }

  private at(time: number): Moment {
    const { durations, frames, finalFrames } = this;
    let stage = 0;
    let within = time;
    while (stage < STAGE_COUNT - 1 && within >= (durations[stage] ?? 0))
      within -= durations[stage++] ?? 0;
    const stageFrames = durations[stage] ?? 1;
    return {
      position: stage + within / stageFrames,
      progress: 1 - (frames - time) / finalFrames,
      stageFrames,
      finalFrames,
    };
  }
}
