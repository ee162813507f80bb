import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  inOrderSat,
  REPORTS_KEPT,
  type Exam,
  type Failure,
} from 'core/exam/life';
import type { Room } from 'core/exam/roomTypes';
import type { ExamResult } from 'core/exam/types';
import { progressReset } from 'store/progress/slice';
import { loaded } from 'store/saving/slice';
import type { ExamState } from './state';

const initialState: ExamState = {
  paperSeed: null,
  begunCount: 0,
  sitting: null,
  room: null,
  unscored: {},
  scores: {},
  reports: {},
};

const without = <Value>(
  entries: Record<string, Value>,
  ids: readonly string[],
): Record<string, Value> =>
  Object.fromEntries(
    Object.entries(entries).filter(([id]) => !ids.includes(id)),
  );

function leaveRoom(state: ExamState): void {
  state.sitting = null;
  state.room = null;
}

const slice = createSlice({
  name: 'exam',
  initialState,
  reducers: {
    examBegun(
      state,
      {
        payload: { exam, room, seed },
      }: PayloadAction<{ exam: Exam; room: Room; seed: number }>,
    ) {
      state.paperSeed = seed;
      state.begunCount = exam.number;
      state.sitting = exam;
      state.room = room;
    },
    roomChanged(state, { payload: room }: PayloadAction<Room>) {
      const { sitting } = state;
      state.room = room;
      if (!sitting || room.phase.name !== 'finished') return;
      state.unscored[sitting.id] = {
        ...sitting,
        topic: room.topic,
        takes: room.takes,
        failure: null,
      };
      leaveRoom(state);
    },
    examFailed(
      state,
      {
        payload: { id, failure },
      }: PayloadAction<{ id: string; failure: Failure }>,
    ) {
      const exam = state.unscored[id];
      if (!exam) return;
      exam.failure = failure;
      if (failure === 'unpaid' || failure === 'resultGone') exam.cardId = null;
    },
    examRetried(
      state,
      { payload: { id, cardId } }: PayloadAction<Pick<Exam, 'id' | 'cardId'>>,
    ) {
      const exam = state.unscored[id];
      if (exam) Object.assign(exam, { cardId, failure: null });
    },
    examScored(
      state,
      {
        payload: { id, result },
      }: PayloadAction<{ id: string; result: ExamResult }>,
    ) {
      const exam = state.unscored[id];
      if (!exam) return;
      const { number, startedAt, paper, topic, takes } = exam;
      // Room is made first, so that an exam which waited long still gets its report.
      const reported = inOrderSat(
        Object.keys(state.reports).flatMap(key => state.scores[key] ?? []),
      );
      const oldest = reported.slice(0, 1 - REPORTS_KEPT).map(score => score.id);
      state.reports = {
        ...without(state.reports, oldest),
        [id]: { paper, topic, takes, result },
      };
      state.scores[id] = {
        id,
        number,
        startedAt,
        sections: result.sections,
        total: result.total,
      };
      state.unscored = without(state.unscored, [id]);
    },
    examDiscarded(state, { payload: id }: PayloadAction<string>) {
      if (state.sitting?.id === id) leaveRoom(state);
      else state.unscored = without(state.unscored, [id]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(loaded, state => {
        // One of the two rows may have been set aside as damaged.
        if (!state.sitting || !state.room) leaveRoom(state);
      })
      .addCase(progressReset, state => {
        state.scores = {};
        state.reports = {};
      }),
});

export const examReducer = slice.reducer;
export const {
  examBegun,
  roomChanged,
  examFailed,
  examRetried,
  examScored,
  examDiscarded,
} = slice.actions;
