import { progressReset } from './progress/slice';
import { openToday } from './progress/thunks';
import { emptyTrash } from './recordings/thunks';
import { save } from './saving/thunks';
import type { AppThunk } from './types';

/** Erases the plan, the history and the attempts with their files. Settings and purchases stay. */
export const resetProgress = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(progressReset());
  dispatch(openToday());
  await dispatch(save());
  await dispatch(emptyTrash());
};
