import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { retryDelayMs } from 'core/exam/life';
import type { WaitReason } from 'services/scoring';
import { progressReset } from 'store/progress/slice';
import type { SavedFields } from 'store/saving/fields';

export type Reach = 'checking' | 'reachable' | 'unreachable';

/** How things stand with the scoring server, which is sent one request at a time. */
interface ServerState {
  reach: Reach;
  request: { kind: 'score'; examId: string } | { kind: 'deleteResults' } | null;
  /** Set while requests get no answer. `retryAt` is monotonic. */
  backOff: { tries: number; retryAt: number; reason: WaitReason } | null;
  /** A reset has yet to reach the server. */
  owesDeletion: boolean;
}

export const serverFields: SavedFields<ServerState> = {
  owesDeletion: { row: v.boolean() },
};

const initialState: ServerState = {
  reach: 'checking',
  request: null,
  backOff: null,
  owesDeletion: false,
};

const slice = createSlice({
  name: 'server',
  initialState,
  reducers: {
    reachChanged(state, { payload }: PayloadAction<Reach>) {
      state.reach = payload;
    },
    requestSent(
      state,
      { payload }: PayloadAction<NonNullable<ServerState['request']>>,
    ) {
      state.request = payload;
    },
    requestAnswered(state) {
      if (state.request?.kind === 'deleteResults') state.owesDeletion = false;
      state.request = null;
      state.backOff = null;
    },
    requestUnanswered(
      state,
      { payload }: PayloadAction<{ reason: WaitReason; monotonicMs: number }>,
    ) {
      const tries = (state.backOff?.tries ?? 0) + 1;
      state.request = null;
      state.backOff = {
        tries,
        retryAt: payload.monotonicMs + retryDelayMs(tries),
        reason: payload.reason,
      };
    },
    waitCutShort(state) {
      if (state.backOff) state.backOff.retryAt = -Infinity;
    },
  },
  extraReducers: builder =>
    builder.addCase(progressReset, state => {
      state.owesDeletion = true;
    }),
});

export const serverReducer = slice.reducer;
export const {
  reachChanged,
  requestSent,
  requestAnswered,
  requestUnanswered,
  waitCutShort,
} = slice.actions;
