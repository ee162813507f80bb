import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { progressReset } from 'store/progress/slice';
import type { SavedFields } from './fields';
import type { Stored } from './read';

const DamagedRow = v.object({
  key: v.string(),
  text: v.string(),
  dismissed: v.boolean(),
});

export type LoadStatus =
  'unopened' | 'loading' | 'ready' | 'loadFailed' | 'newerFormat';

interface SavingState {
  status: LoadStatus;
  /** The latest write failed, so some of the state is only in memory. */
  saveFailed: boolean;
  /** Rows that made no sense, with their text as it was found. */
  setAside: Record<string, v.InferOutput<typeof DamagedRow>>;
}

export const savingFields: SavedFields<SavingState> = {
  setAside: { rowPerEntry: DamagedRow },
};

const initialState: SavingState = {
  status: 'unopened',
  saveFailed: false,
  setAside: {},
};

const slice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    loadStarted(state) {
      state.status = 'loading';
    },
    loadStopped(
      state,
      { payload }: PayloadAction<'loadFailed' | 'newerFormat'>,
    ) {
      state.status = payload;
    },
    loaded(state, { payload }: PayloadAction<Stored & { atMs: number }>) {
      payload.damaged.forEach(row => {
        state.setAside[`${payload.atMs}/${row.key}`] = {
          ...row,
          dismissed: false,
        };
      });
    },
    opened(state) {
      state.status = 'ready';
    },
    saveSettled(state, { payload: saved }: PayloadAction<boolean>) {
      state.saveFailed = !saved;
    },
    damageDismissed(state) {
      Object.values(state.setAside).forEach(row => {
        row.dismissed = true;
      });
    },
  },
  extraReducers: builder =>
    builder.addCase(progressReset, state => {
      state.setAside = {};
    }),
});

export const savingReducer = slice.reducer;
export const {
  loadStarted,
  loadStopped,
  loaded,
  opened,
  saveSettled,
  damageDismissed,
} = slice.actions;
