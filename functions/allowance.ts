import { DAY_MS } from 'core/calendar/day';
import { isHonoured } from 'core/entitlement/grace';
import { Refused } from './refusal';
import type { VerifiedPurchase } from './verifier';

const EXAMS_PER_DAY = 30;

/** Given when a purchase last paid for exams, the times to keep once it pays for one more. Refuses if it cannot. */
export function afterPaying(
  purchase: VerifiedPurchase,
  paidAt: readonly number[],
  now: number,
): number[] {
  if (purchase.source === 'card' && paidAt.length > 0)
    throw new Refused('card-spent', 'This card has paid for another exam.');
  if (purchase.source === 'member' && !isHonoured(purchase.expiresAt, now))
    throw new Refused('membership-expired', 'This membership has expired.');
  const recent = paidAt.filter(time => now - time < DAY_MS);
  if (recent.length >= EXAMS_PER_DAY)
    throw new Refused(
      'daily-limit',
      `A membership pays for ${EXAMS_PER_DAY} exams in 24 hours.`,
    );
  return [...recent, now];
}
