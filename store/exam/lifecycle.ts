import { followMembership, refreshEntitlement } from 'store/entitlement/thunks';
import type { AppThunk } from 'store/types';
import { sendDue, sendNow } from './sending';
import { reachChanged } from './serverSlice';
import { recoverRoom, tellRoom } from './room';

/** Finds out whether an exam sent now could be scored. A warning on show stays until the answer comes. */
export const checkReach =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { scoring }) => {
    if (getState().server.reach === 'reachable')
      dispatch(reachChanged('checking'));
    dispatch(
      reachChanged(
        (await scoring?.isReachable()) ? 'reachable' : 'unreachable',
      ),
    );
  };

const catchUp = (): AppThunk => (dispatch, getState) => {
  // A renewed membership has a new proof, which a waiting exam should carry.
  void dispatch(refreshEntitlement()).then(() => dispatch(sendNow()));
  if (getState().server.reach === 'unreachable') void dispatch(checkReach());
};

/** Signs in, refreshes the purchases and sends waiting exams, now and whenever the network returns. It waits for none of it. */
export const startExams =
  (): AppThunk =>
  (dispatch, _getState, { network, scoring }) => {
    dispatch(recoverRoom());
    void scoring?.signIn();
    dispatch(catchUp());
    network.onChange(online => {
      if (online) dispatch(catchUp());
    });
  };

export const tickExams = (): AppThunk => dispatch => {
  // A membership that has just run out has usually been renewed.
  if (dispatch(followMembership())) void dispatch(refreshEntitlement());
  void dispatch(sendDue());
};

export const setExamsForeground =
  (inFront: boolean): AppThunk =>
  (dispatch, getState) => {
    if (getState().saving.status === 'ready')
      dispatch(
        inFront ? catchUp() : tellRoom({ type: 'pause', cause: 'away' }),
      );
  };
