import type { Refusal } from 'core/exam/wire';

/** Ends a call with an answer that the caller can act on. Nothing has been spent. */
export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    message: string,
  ) {
    super(message);
  }
}
