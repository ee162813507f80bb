import { createSelector } from '@reduxjs/toolkit';
import type { Context, StudyBank } from 'core/plan/learner';
import type { Plan } from 'core/plan/plan';
import type { ReviewState } from 'core/schedule/reviewState';
import type { RootState } from 'store/types';
import { findState } from './buckets';
import { contextOf, type ProgressState } from './state';

export const selectPlan = ({ progress }: RootState): Plan | null =>
  progress.plan;

export const selectReviewState = (
  { progress }: RootState,
  itemId: string,
): ReviewState | undefined => findState(progress.reviews, itemId);

const selectSettledProgress = ({
  progress,
  study: { sitting },
}: RootState): ProgressState =>
  sitting && sitting.session.step.action !== 'end'
    ? sitting.progressAtStart
    : progress;

/**
 * What the rules in core/ take to describe the learner. It holds still while a session runs,
 * so that a rating makes no covered screen render or read the bank.
 */
export const selectContext = createSelector(
  [selectSettledProgress, (_state: RootState, bank: StudyBank) => bank],
  (progress, bank): Context => contextOf(progress, bank, progress.asOfMs),
);
