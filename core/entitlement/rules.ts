import type { Exam } from 'core/exam/life';
import type { Payment } from 'core/exam/wire';
import type { Entitlement } from './types';

export const NO_ENTITLEMENT: Entitlement = { membership: null, cards: [] };

/** A trial counts. */
export const isMember = ({ membership }: Entitlement, now: number): boolean =>
  membership !== null && now < membership.expiresAt;

export type Admission = Pick<Exam, 'cardId'>;

/** What one more exam would be paid with: the membership, else the oldest card that no exam holds. Null if nothing can. */
export function admission(
  entitlement: Entitlement,
  heldCardIds: readonly string[],
  now: number,
): Admission | null {
  if (isMember(entitlement, now)) return { cardId: null };
  const card = entitlement.cards.find(({ id }) => !heldCardIds.includes(id));
  return card ? { cardId: card.id } : null;
}

/** The proof to send with an exam. A lapsed membership is sent too, since the server honours it for a while. */
export function paymentFor(
  { membership, cards }: Entitlement,
  cardId: string | null,
): Payment | null {
  const purchase =
    cardId === null ? membership : cards.find(({ id }) => id === cardId);
  return purchase
    ? { source: cardId === null ? 'member' : 'card', proof: purchase.proof }
    : null;
}
