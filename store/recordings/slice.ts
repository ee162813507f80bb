import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { progressReset } from 'store/progress/slice';
import type { SavedFields } from 'store/saving/fields';
import { loaded } from 'store/saving/slice';

const ATTEMPT_LIMIT = 200;

const Attempt = v.object({
  id: v.string(),
  itemId: v.string(),
  /** Relative, since an iOS update moves the app's folder. */
  fileName: v.string(),
  createdAt: v.number(),
  durationSec: v.number(),
});

export type Attempt = v.InferOutput<typeof Attempt>;

interface RecordingsState {
  attempts: Record<string, Attempt>;
  /** Files that nothing refers to any more. The list is saved, so that being killed leaves none behind. */
  trash: string[];
  /** The latest practice or sound check file, until it becomes an attempt. The next launch deletes it. */
  pendingFileName: string | null;
}

export const recordingsFields: SavedFields<RecordingsState> = {
  attempts: { rowPerEntry: Attempt },
  trash: { row: v.array(v.string()) },
  pendingFileName: { row: v.nullable(v.string()) },
};

export const newestFirst = (attempts: Attempt[]): Attempt[] =>
  attempts.sort((first, second) => second.createdAt - first.createdAt);

function keepNewest(state: RecordingsState, count: number): void {
  const attempts = newestFirst(Object.values(current(state.attempts)));
  state.trash.push(...attempts.slice(count).map(({ fileName }) => fileName));
  state.attempts = Object.fromEntries(
    attempts.slice(0, count).map(attempt => [attempt.id, attempt]),
  );
}

const initialState: RecordingsState = {
  attempts: {},
  trash: [],
  pendingFileName: null,
};

const slice = createSlice({
  name: 'recordings',
  initialState,
  reducers: {
    fileOpened(state, { payload: fileName }: PayloadAction<string>) {
      state.pendingFileName = fileName;
    },
    attemptAdded(state, { payload }: PayloadAction<Attempt>) {
      // Room is made first, so the new attempt stays even under a clock that was set back.
      keepNewest(state, ATTEMPT_LIMIT - 1);
      state.attempts[payload.id] = payload;
      state.pendingFileName = null;
    },
    filesTrashed(state, { payload }: PayloadAction<readonly string[]>) {
      state.trash.push(...payload);
    },
    filesDeleted(state, { payload }: PayloadAction<readonly string[]>) {
      state.trash = state.trash.filter(fileName => !payload.includes(fileName));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loaded, state => {
        if (state.pendingFileName !== null)
          state.trash.push(state.pendingFileName);
        state.pendingFileName = null;
      })
      .addCase(progressReset, state => keepNewest(state, 0)),
});

export const recordingsReducer = slice.reducer;
export const { fileOpened, attemptAdded, filesTrashed, filesDeleted } =
  slice.actions;
