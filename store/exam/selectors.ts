import { createSelector } from '@reduxjs/toolkit';
import {
  inOrderSat,
  type Exam,
  type Report,
  type Score,
  type UnscoredExam,
} from 'core/exam/life';
import type { Room } from 'core/exam/roomTypes';
import type { Paper } from 'core/exam/types';
import type { WaitReason } from 'services/scoring';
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

/** The papers of the exams handed in, as far as they are kept, oldest first. */
export const selectKeptPapers = (state: RootState): Paper[] =>
  inOrderSat([...selectScoreTrend(state), ...selectUnscored(state)]).flatMap(
    ({ id }) =>
      (selectReport(state, id) ?? selectUnscoredExam(state, id))?.paper ?? [],
  );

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

export const selectWaitReason = ({
  server,
}: RootState): WaitReason | undefined => server.backOff?.reason;
