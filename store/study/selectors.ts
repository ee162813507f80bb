import { createSelector } from '@reduxjs/toolkit';
import type { StudyBank } from 'core/plan/learner';
import type { Rating } from 'core/schedule/reviewState';
import { returnTimes } from 'core/study/rating';
import type { Session } from 'core/study/session';
import { contextOf, dayOn } from 'store/progress/state';
import type { RootState } from 'store/types';

export const selectSession = ({ study }: RootState): Session | null =>
  study.sitting?.session ?? null;

export const selectStepNumber = ({ study }: RootState): number =>
  study.sitting?.stepNumber ?? 0;

export const selectCanUndo = ({ study }: RootState): boolean =>
  Boolean(study.sitting?.undo);

/** The time done on the session's day, earlier sessions included. */
export const selectDoneSec = ({
  progress,
  study: { sitting },
}: RootState): number =>
  (sitting && dayOn(progress, sitting.session.date)?.doneSec) ?? 0;

/** For each rating button, the milliseconds until the card on show would be due. */
export const selectReturnTimes = createSelector(
  [
    selectSession,
    (state: RootState) => state.progress,
    (_state: RootState, bank: StudyBank) => bank,
  ],
  (session, progress, bank): Record<Rating, number> | null =>
    session?.step.action === 'show'
      ? returnTimes(
          contextOf(progress, bank, progress.asOfMs),
          session.step.card,
        )
      : null,
);
