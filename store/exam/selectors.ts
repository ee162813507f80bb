import { createSelector } from '@reduxjs/toolkit';
import {
  inOrderSat,
  type Exam,
  type Report,
  type Score,
  type UnscoredExam,
} from 'core/exam/life';
import type { Room } from 'core/exam/roomTypes';
import { hasExamMiss } from 'core/study/examMiss';
import type { WaitReason } from 'services/scoring';
import { selectReviewState } from 'store/progress/selectors';
import type { RootState } from 'store/types';
import type { Reach } from './serverSlice';

export const selectSitting = ({ exam }: RootState): Exam | null => exam.sitting;

export const selectRoom = ({ exam }: RootState): Room | null => exam.room;

/** Oldest first. */
export const selectUnscored = createSelector(
  [({ exam }: RootState) => exam.unscored],
  (unscored): UnscoredExam[] => inOrderSat(Object.values(unscored)),
);

/** Every scored exam, oldest first. */
export const selectScoreTrend = createSelector(
  [({ exam }: RootState) => exam.scores],
  (scores): Score[] => inOrderSat(Object.values(scores)),
);

/** Every exam handed in, newest first. */
export const selectHistory = createSelector(
  [selectScoreTrend, selectUnscored],
  (scores, unscored): (Score | UnscoredExam)[] =>
    inOrderSat([...scores, ...unscored]).reverse(),
);

export const selectIsHandedIn = ({ exam }: RootState, id: string): boolean =>
  id in exam.unscored || id in exam.scores;

export const selectUnscoredExam = (
  { exam }: RootState,
  id: string,
): UnscoredExam | undefined => exam.unscored[id];

export const selectScore = (
  { exam }: RootState,
  id: string,
): Score | undefined => exam.scores[id];

export const selectReport = (
  { exam }: RootState,
  id: string,
): Report | undefined => exam.reports[id];

export const selectHeldCardIds = createSelector(
  [selectSitting, selectUnscored],
  (sitting, unscored): string[] =>
    [sitting, ...unscored].flatMap(exam => exam?.cardId ?? []),
);

export const selectReach = ({ server }: RootState): Reach => server.reach;

export const selectIsBeingScored = (
  { server: { request } }: RootState,
  id: string,
): boolean => request?.kind === 'score' && request.examId === id;

/** How an unscored exam stands. */
export function selectStatus(
  state: RootState,
  id: string,
): 'scoring' | 'waiting' | 'failed' {
  if (selectUnscoredExam(state, id)?.failure) return 'failed';
  return selectIsBeingScored(state, id) ? 'scoring' : 'waiting';
}

/** With no try behind it, as in a build without a server, an exam waits as it would for sign-in. */
export const selectWaitReason = ({ server }: RootState): WaitReason =>
  server.backOff?.reason ?? 'sign-in';

export const selectIsInReview = (
  state: RootState,
  examId: string,
  itemId: string,
): boolean => hasExamMiss(selectReviewState(state, itemId), examId);
