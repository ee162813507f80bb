import { v4 as uuid } from 'uuid';
import { enterRoom } from 'core/exam/room';
import { makePaper } from 'core/paper/makePaper';
import type { AppThunk } from 'store/types';
import { admitExam } from './admission';
import { withCleanUp } from './files';
import { instantOf } from './room';
import { selectIsBeingScored, selectSitting } from './selectors';
import { examBegun, examDiscarded } from './slice';

const SEED_RANGE = 2 ** 31;

/** Draws a paper and enters the room. False if an exam is under way, or nothing can pay for one. */
export const beginExam =
  (): AppThunk<boolean> =>
  (dispatch, getState, { bank, clock }) => {
    const state = getState();
    const paidBy = dispatch(admitExam());
    if (!paidBy || selectSitting(state)) return false;

    const seed = state.exam.paperSeed ?? Math.floor(Math.random() * SEED_RANGE);
    const number = state.exam.begunCount + 1;
    const exam = {
      ...paidBy,
      id: uuid(),
      number,
      startedAt: clock.now(),
      paper: makePaper(bank, seed, number),
    };
    dispatch(examBegun({ exam, seed, room: enterRoom(instantOf(clock)) }));
    return true;
  };

/** Gives up an unscored exam with its recordings, which frees its card. One that the server is scoring stays. */
export const discardExam =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    if (!selectIsBeingScored(getState(), id))
      dispatch(withCleanUp(examDiscarded(id)));
  };
