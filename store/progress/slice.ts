import { createAction, type Reducer } from '@reduxjs/toolkit';
import { NEW_PROFILE, type Change } from 'core/plan/learner';
import type { Session, Turn } from 'core/study/session';
import { withChange, type ProgressState } from './state';

export const progressChanged = createAction<{
  changes: Change[];
  atMs: number;
}>('progress/changed');

/** A rating or its undo, which moves progress and the session as one. */
export const turnTaken = createAction<{
  change: Change;
  session: Session;
  undo: Turn | null;
  atMs: number;
  monotonicMs: number;
}>('progress/turnTaken');

export const progressReset = createAction('progress/reset');

const NO_PROGRESS: ProgressState = {
  ...NEW_PROFILE,
  currentDay: null,
  days: {},
  reviews: {},
  asOfMs: 0,
};

/** Not a `createSlice`: Immer would walk and freeze every review state, and the rules already return new values. */
export const progressReducer: Reducer<ProgressState> = (
  state = NO_PROGRESS,
  action,
) => {
  if (turnTaken.match(action))
    return {
      ...withChange(state, action.payload.change),
      asOfMs: action.payload.atMs,
    };
  if (progressChanged.match(action))
    return {
      ...action.payload.changes.reduce(withChange, state),
      asOfMs: action.payload.atMs,
    };
  if (progressReset.match(action))
    return { ...NO_PROGRESS, member: state.member, asOfMs: state.asOfMs };
  return state;
};
