import { createAction, type Middleware } from '@reduxjs/toolkit';
import type { Storage } from 'services/storage';
import type { RootState } from 'store/types';
import { needsSaving, snapshotOf } from './layout';
import { loaded, saveSettled } from './slice';
import { createWriter, type Writer } from './write';

/** Carries the function that is told whether the state, as it is now, reached storage. */
export const saveRequested = createAction<(saved: boolean) => void>(
  'saving/saveRequested',
);

/** Saves after every action that changes a saved field. Nothing is written until a load has succeeded. */
export const savingMiddleware =
  (storage: Storage): Middleware<object, RootState> =>
  store => {
    let write: Writer | undefined;
    let latest = Promise.resolve(true);
    let isQueued = false;

    async function writeState(): Promise<boolean> {
      isQueued = false;
      if (!write) return false;
      const saved = await write(snapshotOf(store.getState())).then(
        () => true,
        () => false,
      );
      if (store.getState().saving.saveFailed === saved)
        store.dispatch(saveSettled(saved));
      return saved;
    }

    /** One write waits behind the one under way, so actions dispatched together are saved together. */
    function queueWrite(): Promise<boolean> {
      if (!isQueued) latest = latest.then(writeState, writeState);
      isQueued = true;
      return latest;
    }

    return next => action => {
      if (saveRequested.match(action)) return queueWrite().then(action.payload);
      if (loaded.match(action)) write = createWriter(storage, action.payload);
      const before = store.getState();
      const result = next(action);
      if (needsSaving(before, store.getState())) void queueWrite();
      return result;
    };
  };
