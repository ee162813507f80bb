import type { StudyBank } from 'core/plan/learner';

// The simulator keeps its own cap and card times, so that a mistake in the planner's would show as a breach.

export const DAILY_LIMIT_SEC = 30 * 60;

/** The time that a card takes at a pace of 1. */
export function nominalSec(
  bank: StudyBank,
  itemId: string,
  isNew: boolean,
): number {
  const item = bank.get(itemId);
  if (item?.category === 'passage') return (item.charCount * 3) / 10;
  return isNew ? 20 : 8;
}
