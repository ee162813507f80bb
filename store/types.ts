import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from 'services/services';
import type { slicesReducer } from './reducer';

export type RootState = ReturnType<typeof slicesReducer>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
