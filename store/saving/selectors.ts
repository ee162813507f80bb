import type { RootState } from 'store/types';
import type { LoadStatus } from './slice';

export const selectLoadStatus = ({ saving }: RootState): LoadStatus =>
  saving.status;

export const selectSaveFailed = ({ saving }: RootState): boolean =>
  saving.saveFailed;

/** The rows set aside that the learner has yet to dismiss. */
export const selectDamagedCount = ({ saving }: RootState): number =>
  Object.values(saving.setAside).filter(({ dismissed }) => !dismissed).length;
