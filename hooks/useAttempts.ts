import { selectAttemptsOf } from 'store/recordings/selectors';
import type { Attempt } from 'store/recordings/slice';
import { useAppSelector } from './useStore';

/** The learner's recordings of an item, newest first. */
export const useAttempts = (itemId: string): readonly Attempt[] =>
  useAppSelector(state => selectAttemptsOf(state, itemId));
