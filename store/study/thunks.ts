import { SECOND_MS } from 'core/calendar/day';
import type { Context } from 'core/plan/learner';
import type { Rating } from 'core/schedule/reviewState';
import {
  checkWait,
  finishSession,
  rateCard,
  reviewNow,
  startSession,
  type Session,
  type SessionKind,
} from 'core/study/session';
import { turnTaken } from 'store/progress/slice';
import { contextOf } from 'store/progress/state';
import { openToday } from 'store/progress/thunks';
import type { AppThunk } from 'store/types';
import { sessionClosed, sessionMoved, sessionStarted } from './slice';
import { elapsedMs } from './stopwatch';

/** Leaves the session, at whatever step. What is unrated stays due. */
export const closeStudy = (): AppThunk => dispatch => {
  dispatch(sessionClosed());
  dispatch(openToday());
};

export const startStudy =
  (kind: SessionKind): AppThunk =>
  (dispatch, getState, { bank, clock }) => {
    dispatch(closeStudy());
    const { progress } = getState();
    const session = startSession(contextOf(progress, bank, clock.now()), kind);
    dispatch(
      sessionStarted({ session, progress, monotonicMs: clock.monotonic() }),
    );
  };

/** Rates the card on show. Does nothing if there is none. */
export const rate =
  (rating: Rating): AppThunk =>
  (dispatch, getState, { bank, clock }) => {
    const { progress, study } = getState();
    if (!study.sitting) return;
    const atMs = clock.now();
    const monotonicMs = clock.monotonic();
    const seconds = elapsedMs(study.stopwatch, monotonicMs) / SECOND_MS;
    const turn = rateCard(
      contextOf(progress, bank, atMs),
      study.sitting.session,
      rating,
      seconds,
    );
    if (!turn) return;
    dispatch(turnTaken({ ...turn, atMs, monotonicMs }));
    dispatch(openToday());
  };

export const undoRating =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const undo = getState().study.sitting?.undo;
    if (undo)
      dispatch(
        turnTaken({
          ...undo,
          undo: null,
          atMs: clock.now(),
          monotonicMs: clock.monotonic(),
        }),
      );
  };

const moveSession =
  (move: (session: Session, context: Context) => Session): AppThunk =>
  (dispatch, getState, { bank, clock }) => {
    const { progress, study } = getState();
    const before = study.sitting?.session;
    if (!before) return;
    const session = move(before, contextOf(progress, bank, clock.now()));
    if (session.step.action === before.step.action) return;
    dispatch(sessionMoved({ session, monotonicMs: clock.monotonic() }));
    dispatch(openToday());
  };

export const checkCountdown = (): AppThunk =>
  moveSession((session, context) => checkWait(context, session));

/** "Review now": shows the forgotten card without waiting for it. */
export const skipCountdown = (): AppThunk => moveSession(reviewNow);

/** "Finish": goes to the summary. */
export const finishStudy = (): AppThunk => moveSession(finishSession);
