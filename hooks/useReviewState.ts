import type { ReviewState } from 'core/schedule/reviewState';
import { selectReviewState } from 'store/progress/selectors';
import { useAppSelector } from './useStore';

export const useReviewState = (itemId: string): ReviewState | undefined =>
  useAppSelector(state => selectReviewState(state, itemId));
