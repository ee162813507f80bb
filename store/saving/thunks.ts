import type { AppThunk } from 'store/types';
import { saveRequested } from './middleware';
import { readStored } from './read';
import { loaded, loadStarted, loadStopped } from './slice';

/** Reads storage into the store, and says whether it did. It never reads over state that is loaded or loading. */
export const load =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { storage, clock }) => {
    const { status } = getState().saving;
    if (status === 'loading' || status === 'ready') return false;
    dispatch(loadStarted());
    const stored = await readStored(storage).catch(() => 'loadFailed' as const);
    if (typeof stored === 'string') {
      dispatch(loadStopped(stored));
      return false;
    }
    dispatch(loaded({ ...stored, atMs: clock.now() }));
    return true;
  };

/** Waits for all that was dispatched so far to be written, and says whether it was. Saving itself needs no call. */
export const save = (): AppThunk<Promise<boolean>> => dispatch =>
  new Promise(resolve => {
    dispatch(saveRequested(resolve));
  });
