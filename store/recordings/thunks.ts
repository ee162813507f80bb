import { v4 as uuid } from 'uuid';
import { save } from 'store/saving/thunks';
import type { AppThunk } from 'store/types';
import {
  attemptAdded,
  filesDeleted,
  filesTrashed,
  type Attempt,
} from './slice';

/** Deletes the files in the trash once no saved row names them. Any that resist stay listed for the next time. */
export const emptyTrash =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { recorder }) => {
    const { trash } = getState().recordings;
    if (trash.length === 0 || !(await dispatch(save()))) return;
    const outcomes = await Promise.allSettled(
      trash.map(fileName => recorder.remove(fileName)),
    );
    dispatch(
      filesDeleted(
        trash.filter((_, index) => outcomes[index]?.status === 'fulfilled'),
      ),
    );
  };

/** Dispatch it together with the action that drops the last mention of these files. */
export const discardRecordings =
  (fileNames: readonly string[]): AppThunk<Promise<void>> =>
  dispatch => {
    dispatch(filesTrashed(fileNames));
    return dispatch(emptyTrash());
  };

/** Keeps a finished recording. Past the limit the oldest goes, with its file. */
export const keepAttempt =
  (recording: Omit<Attempt, 'id' | 'createdAt'>): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) => {
    dispatch(
      attemptAdded({ ...recording, id: uuid(), createdAt: clock.now() }),
    );
    return dispatch(emptyTrash());
  };
