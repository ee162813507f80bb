import type { UnknownAction } from '@reduxjs/toolkit';
import { filesOf } from 'core/exam/life';
import { filesIn } from 'core/exam/room';
import { discardRecordings } from 'store/recordings/thunks';
import type { AppThunk } from 'store/types';
import type { ExamState } from './state';

const filesInUse = ({ room, unscored, reports }: ExamState): string[] => [
  ...(room ? filesIn(room) : []),
  ...[...Object.values(unscored), ...Object.values(reports)].flatMap(
    ({ takes }) => filesOf(takes),
  ),
];

/** Dispatches an action, and deletes the exam recordings that it leaves unused. */
export const withCleanUp =
  (action: UnknownAction): AppThunk =>
  (dispatch, getState) => {
    const before = filesInUse(getState().exam);
    dispatch(action);
    const after = new Set(filesInUse(getState().exam));
    const unused = before.filter(file => !after.has(file));
    if (unused.length > 0) void dispatch(discardRecordings(unused));
  };
