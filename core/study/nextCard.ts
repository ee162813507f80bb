import { RETURN_MS } from 'core/schedule/step';
import { fitsUnderCap, type Card } from './card';

export interface Return {
  card: Card;
  dueAt: number;
}

/** `left` is the learner's own Finish. */
export type EndReason = 'done' | 'cap' | 'newDay' | 'left';

export type SessionStep =
  /** `spentSec` is time that the card took before an undo brought it back. */
  | { action: 'show'; card: Card; spentSec: number }
  | { action: 'wait'; card: Card; untilMs: number }
  | { action: 'end'; reason: EndReason };

export const show = (card: Card): SessionStep => ({
  action: 'show',
  card,
  spentSec: 0,
});

/** A forgotten card that is due comes first, then the queue. Only a card that fits under the cap is started. */
export function nextCard(
  queue: readonly Card[],
  returns: readonly Return[],
  doneSec: number,
  nowMs: number,
): SessionStep {
  const soonest = returns
    .filter(({ card }) => fitsUnderCap(card, doneSec))
    .sort((first, second) => first.dueAt - second.dueAt)[0];
  // A wait of over ten minutes means that the clock was set back, which must not strand the card.
  if (soonest && (soonest.dueAt <= nowMs || soonest.dueAt > nowMs + RETURN_MS))
    return show(soonest.card);
  const queued = queue.find(card => fitsUnderCap(card, doneSec));
  if (queued) return show(queued);
  if (soonest)
    return { action: 'wait', card: soonest.card, untilMs: soonest.dueAt };
  return {
    action: 'end',
    reason: queue.length + returns.length > 0 ? 'cap' : 'done',
  };
}
