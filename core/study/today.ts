import type { Day } from 'core/calendar/day';
import type { Shortfall } from 'core/plan/dayPlan';
import { todayOf, type Context } from 'core/plan/learner';
import { daysRemaining } from 'core/plan/plan';
import { fitsUnderCap, type Card } from './card';
import { hasExtraCards, pendingReturns, plannedQueue } from './queues';

export interface Count {
  planned: number;
  done: number;
}

export interface TodaySummary {
  date: Day;
  plannedSec: number;
  doneSec: number;
  /** The estimate of the planned cards that are left. */
  leftSec: number;
  newItems: Count;
  reviews: Count;
  reviewsWaiting: number;
  /** Cards forgotten today that have yet to come back. */
  returnCount: number;
  daysRemaining: number;
  /** Every planned card is rated, or none fits under the cap. */
  completed: boolean;
  shortfall: Shortfall | null;
}

export const totalEstimateSec = (cards: readonly Card[]): number =>
  cards.reduce((sum, card) => sum + card.estimateSec, 0);

/** Null until there is a plan and today is open. */
export function todaySummary(context: Context): TodaySummary | null {
  const { plan, days } = context.learner;
  const day = days.get(todayOf(context));
  if (!plan || !day) return null;
  const left = plannedQueue(context, day);
  const leftSec = totalEstimateSec(left);
  const newLeft = left.filter(({ kind }) => kind === 'new').length;
  const { newCount, reviewCount, estimateSec } = day.plannedDone;
  return {
    date: day.date,
    plannedSec: estimateSec + leftSec,
    doneSec: day.doneSec,
    leftSec,
    newItems: { planned: newCount + newLeft, done: newCount },
    reviews: {
      planned: reviewCount + left.length - newLeft,
      done: reviewCount,
    },
    reviewsWaiting: day.reviewsWaiting,
    returnCount: pendingReturns(context, day).length,
    daysRemaining: daysRemaining(plan.endDate, day.date),
    completed: !left.some(card => fitsUnderCap(card, day.doneSec)),
    shortfall: day.shortfall,
  };
}

const FINAL_SWEEP_DAYS = 2;

/** What a completed day still offers. It reads the whole bank, but only once the day is completed. */
export function extraOnOffer(context: Context): 'extra' | 'finalSweep' | null {
  const today = todaySummary(context);
  const day = today?.completed
    ? context.learner.days.get(today.date)
    : undefined;
  if (!today || !day) return null;
  const hasCards =
    pendingReturns(context, day).some(({ card }) =>
      fitsUnderCap(card, day.doneSec),
    ) || hasExtraCards(context, day);
  if (!hasCards) return null;
  return today.daysRemaining > 0 && today.daysRemaining <= FINAL_SWEEP_DAYS
    ? 'finalSweep'
    : 'extra';
}
