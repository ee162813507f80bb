import type { Item } from 'core/bank/types';
import type { ReviewState } from 'core/schedule/reviewState';

export const FREE_PASSAGES = 5;

export const isFreePassage = (item: Item): boolean =>
  item.category === 'passage' && item.order <= FREE_PASSAGES;

/** Only passages lock: those past the first five, unless they were begun while they were free. */
export const isLocked = (
  item: Item,
  state: ReviewState | undefined,
  member: boolean,
): boolean =>
  item.category === 'passage' &&
  !member &&
  !isFreePassage(item) &&
  state?.begunFree !== true;
