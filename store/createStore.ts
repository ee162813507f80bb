import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import type { Services } from 'services/services';
import { slicesReducer } from './reducer';
import { withSnapshot } from './saving/layout';
import { savingMiddleware } from './saving/middleware';
import { loaded } from './saving/slice';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Slices see `loaded` with their saved fields already in place. */
const reducer: Reducer<RootState> = (state, action) =>
  slicesReducer(
    state && loaded.match(action)
      ? withSnapshot(state, action.payload.snapshot)
      : state,
    action,
  );

export const createStore = (services: Services): AppStore =>
  configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every review state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(savingMiddleware(services.storage)),
    devTools: false,
  });
