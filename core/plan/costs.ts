import type { Item } from 'core/bank/types';

export const CAP_SEC = 1800;
export const NEW_CARD_SEC = 20;
export const REVIEW_CARD_SEC = 8;

/** A passage is read whole, at 0.3 s a character, whether new or not. */
export const reviewSec = (item: Item): number =>
  item.category === 'passage'
    ? Math.ceil((item.charCount * 3) / 10)
    : REVIEW_CARD_SEC;

export const newSec = (item: Item): number =>
  item.category === 'passage' ? reviewSec(item) : NEW_CARD_SEC;

/** Today's share of the new items. Those introduced earlier today count towards it. */
export const newQuota = (
  unintroduced: number,
  introducedToday: number,
  daysLeft: number,
): number =>
  Math.max(
    0,
    Math.ceil((unintroduced + introducedToday) / daysLeft) - introducedToday,
  );
