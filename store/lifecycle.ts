import { setExamsForeground, startExams, tickExams } from './exam/lifecycle';
import { openToday } from './progress/thunks';
import { emptyTrash } from './recordings/thunks';
import { opened } from './saving/slice';
import { load, save } from './saving/thunks';
import { foregroundChanged } from './study/slice';
import { checkCountdown } from './study/thunks';
import type { AppThunk } from './types';

/** Opens the saved data, and says whether it could. After a failed read, call it again. */
export const launch = (): AppThunk<Promise<boolean>> => async dispatch => {
  if (!(await dispatch(load()))) return false;
  dispatch(openToday());
  dispatch(opened());
  dispatch(startExams());
  void dispatch(emptyTrash());
  return true;
};

/** Catches up with the clock and retries a failed save. With nothing to do it dispatches nothing, so it can run every second. */
export const tick = (): AppThunk => (dispatch, getState) => {
  const { status, saveFailed } = getState().saving;
  if (status !== 'ready') return;
  dispatch(checkCountdown());
  dispatch(openToday());
  dispatch(tickExams());
  if (saveFailed) void dispatch(save());
};

export const setForeground =
  (inFront: boolean): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(foregroundChanged({ inFront, monotonicMs: clock.monotonic() }));
    dispatch(setExamsForeground(inFront));
    dispatch(tick());
  };
