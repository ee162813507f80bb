import { admission, type Admission } from 'core/entitlement/rules';
import type { AppThunk } from 'store/types';
import { selectHeldCardIds } from './selectors';

/** What one more exam would be paid with just now; null calls for the Paywall. */
export const admitExam =
  (): AppThunk<Admission | null> =>
  (_dispatch, getState, { clock }) =>
    admission(
      getState().entitlement,
      selectHeldCardIds(getState()),
      clock.now(),
    );
