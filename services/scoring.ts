import type { Refusal, ScoreReply, ScoreRequest } from 'core/exam/wire';

export interface Submission extends ScoreRequest {
  /** The file names of each of the four sections, in the order recorded. */
  recordings: readonly (readonly string[])[];
}

export type WaitReason = 'offline' | 'sign-in' | 'timeout';

export type FailureReason =
  Refusal | 'unreachable' | 'server-error' | 'recording-missing';

/** A waiting exam is sent again by the app, and a failed one by the learner. */
export type ScoringOutcome =
  | ({ status: 'scored' } & ScoreReply)
  | { status: 'waiting'; reason: WaitReason }
  | { status: 'failed'; reason: FailureReason };

/** The scoring server. No call rejects, and each gives up rather than hang. */
export interface Scoring {
  /** Signs in anonymously, unless already signed in. Every other call does so too. */
  signIn(): Promise<boolean>;
  /** Whether an exam sent now could be scored. */
  isReachable(): Promise<boolean>;
  /** An exam sent again gets its stored result, and nothing more is spent. */
  score(submission: Submission): Promise<ScoringOutcome>;
  /** Deletes her results from the server. False if it could not be reached. */
  deleteResults(): Promise<boolean>;
}
