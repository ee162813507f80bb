import {
  combineReducers,
  createAction,
  isAnyOf,
  type Reducer,
} from '@reduxjs/toolkit';
import type { Session, Turn } from 'core/study/session';
import {
  progressChanged,
  progressReset,
  turnTaken,
} from 'store/progress/slice';
import type { ProgressState } from 'store/progress/state';
import { restarted, switched, type Stopwatch } from './stopwatch';

/** The open session. It is never saved: all that must last is in the day's plan. */
interface Sitting {
  session: Session;
  undo: Turn | null;
  /** Counts the session's steps, which tells a card from its own return. */
  stepNumber: number;
  progressAtStart: ProgressState;
}

interface SessionAt {
  session: Session;
  monotonicMs: number;
}

export const sessionStarted = createAction<
  SessionAt & { progress: ProgressState }
>('study/sessionStarted');
export const sessionMoved = createAction<SessionAt>('study/sessionMoved');
export const sessionClosed = createAction('study/sessionClosed');
export const foregroundChanged = createAction<{
  inFront: boolean;
  monotonicMs: number;
}>('study/foregroundChanged');

const movedTo = (sitting: Sitting, session: Session): Sitting => ({
  ...sitting,
  session,
  stepNumber: sitting.stepNumber + 1,
});

const sitting: Reducer<Sitting | null> = (state = null, action) => {
  if (sessionStarted.match(action)) {
    const { session, progress } = action.payload;
    return { session, undo: null, stepNumber: 0, progressAtStart: progress };
  }
  if (!state || sessionClosed.match(action) || progressReset.match(action))
    return null;
  if (turnTaken.match(action))
    return {
      ...movedTo(state, action.payload.session),
      undo: action.payload.undo,
    };
  if (sessionMoved.match(action)) return movedTo(state, action.payload.session);
  // An undo would write over whatever has changed since its rating.
  if (progressChanged.match(action)) return { ...state, undo: null };
  return state;
};

const startsStep = isAnyOf(sessionStarted, sessionMoved, turnTaken);

const stopwatch: Reducer<Stopwatch> = (
  state = { running: true, sinceMs: 0, bankedMs: 0 },
  action,
) => {
  if (startsStep(action)) return restarted(state, action.payload.monotonicMs);
  if (foregroundChanged.match(action))
    return switched(state, action.payload.inFront, action.payload.monotonicMs);
  return state;
};

export const studyReducer = combineReducers({ sitting, stopwatch });
