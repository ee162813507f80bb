import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from 'store/types';
import { newestFirst, type Attempt } from './slice';

/** The learner's recordings of one item, the newest first. */
export const selectAttemptsOf = createSelector(
  [
    (state: RootState) => state.recordings.attempts,
    (_state: RootState, itemId: string) => itemId,
  ],
  (attempts, itemId): Attempt[] =>
    newestFirst(
      Object.values(attempts).filter(attempt => attempt.itemId === itemId),
    ),
);
