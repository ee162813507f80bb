import { withCleanUp } from './exam/files';
import { progressReset } from './progress/slice';
import { openToday } from './progress/thunks';
import { emptyTrash } from './recordings/thunks';
import { save } from './saving/thunks';
import type { AppThunk } from './types';

/** Erases the plan, the history, the attempts and the exam results with their files. Settings, purchases and unscored exams stay. */
export const resetProgress = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(withCleanUp(progressReset()));
  dispatch(openToday());
  await dispatch(save());
  await dispatch(emptyTrash());
};
