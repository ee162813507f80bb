import { v4 as uuid } from 'uuid';
import { enterRoom } from 'core/exam/room';
import type { Paper } from 'core/exam/types';
import { makePaper } from 'core/paper/makePaper';
import type { AppThunk } from 'store/types';
import { admitExam } from './admission';
import { withCleanUp } from './files';
import { instantOf } from './room';
import { selectIsBeingScored, selectSitting } from './selectors';
import { examBegun, examDiscarded } from './slice';

const SEED_RANGE = 2 ** 31;

interface NumberedPaper {
  seed: number;
  number: number;
  paper: Paper;
}

/** Generates the next exam's paper without changing state. It can exceed one frame, so call it outside press handlers. */
export const generateNextPaper =
  (): AppThunk<NumberedPaper> =>
  (_dispatch, getState, { bank }) => {
    const { paperSeed, begunCount } = getState().exam;
    const seed = paperSeed ?? Math.floor(Math.random() * SEED_RANGE);
    const number = begunCount + 1;
    return { seed, number, paper: makePaper(bank, seed, number) };
  };

/** Starts an exam on `paper`. Returns false if an exam is in progress or no entitlement covers one. */
export const beginExam =
  ({ seed, number, paper }: NumberedPaper): AppThunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const admission = dispatch(admitExam());
    if (!admission || selectSitting(getState())) return false;

    const exam = {
      ...admission,
      id: uuid(),
      number,
      startedAt: clock.now(),
      paper,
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
