import type { Item } from 'core/bank/types';
import { CAP_SEC, newSec, reviewSec } from 'core/plan/costs';

/** A return is a card forgotten earlier today. Practice is a card that is not due. */
export type CardKind = 'new' | 'review' | 'return' | 'practice';

export interface Card {
  itemId: string;
  kind: CardKind;
  estimateSec: number;
}

export const cardFor = (item: Item, kind: CardKind): Card => ({
  itemId: item.id,
  kind,
  estimateSec: kind === 'new' ? newSec(item) : reviewSec(item),
});

export const fitsUnderCap = (card: Card, doneSec: number): boolean =>
  doneSec + card.estimateSec <= CAP_SEC;

const IDLE_LIMIT_SEC = 60;

const tenths = (seconds: number): number => Math.round(seconds * 10) / 10;

/** The time that a card counts for. A phone left lying on a card does not eat the day. */
export const countedSec = (
  estimateSec: number,
  foregroundSec: number,
): number =>
  foregroundSec > 0
    ? tenths(Math.min(foregroundSec, Math.max(IDLE_LIMIT_SEC, 2 * estimateSec)))
    : 0;

/** An open card is never cut off, so the last one may run over; the day still reads as the cap. */
export const addTime = (doneSec: number, seconds: number): number =>
  Math.min(CAP_SEC, tenths(doneSec + seconds));
