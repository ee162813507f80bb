import type { Day } from 'core/calendar/day';
import { NO_RATINGS, type DayPlan, type RatingCounts } from 'core/plan/dayPlan';
import {
  todayOf,
  withStates,
  type Change,
  type Context,
} from 'core/plan/learner';
import type { Rating } from 'core/schedule/reviewState';
import { addTime, countedSec, type Card } from './card';
import { nextCard, show, type SessionStep } from './nextCard';
import { extraQueue, pendingReturns, plannedQueue } from './queues';
import { applyRating, type Answer } from './rating';

export type SessionKind = 'planned' | 'extra';

export interface SessionSummary {
  ratings: RatingCounts;
  newCount: number;
  seconds: number;
  /** Items rated Unsure or Forgot, each once. */
  missedIds: readonly string[];
}

/** One sitting. It is never saved: all that must last is in the day's plan. */
export interface Session {
  kind: SessionKind;
  date: Day;
  step: SessionStep;
  /** The cards still to rate, with the one on show, and without returns. */
  queue: readonly Card[];
  /** The queue's length at the start. */
  size: number;
  /** Forgotten cards that have yet to be rated again. */
  returnCount: number;
  summary: SessionSummary;
}

/** A change to write, and the session that goes with it. */
export interface Turn {
  change: Change;
  session: Session;
}

function moveOn(
  context: Context,
  session: Session,
  day: DayPlan | undefined,
): Session {
  if (!day || todayOf(context) !== day.date)
    return { ...session, step: { action: 'end', reason: 'newDay' } };
  const returns = pendingReturns(context, day);
  return {
    ...session,
    step: nextCard(session.queue, returns, day.doneSec, context.now.ms),
    returnCount: returns.length,
  };
}

/** Today must be open: see `openDay`. */
export function startSession(context: Context, kind: SessionKind): Session {
  const date = todayOf(context);
  const day = context.learner.days.get(date);
  const queue = day
    ? (kind === 'planned' ? plannedQueue : extraQueue)(context, day)
    : [];
  const summary = {
    ratings: NO_RATINGS,
    newCount: 0,
    seconds: 0,
    missedIds: [],
  };
  const step: SessionStep = { action: 'end', reason: 'done' };
  return moveOn(
    context,
    { kind, date, step, queue, size: queue.length, returnCount: 0, summary },
    day,
  );
}

function summaryAfter(
  { ratings, newCount, seconds, missedIds }: SessionSummary,
  answer: Answer,
): SessionSummary {
  const { card, rating } = answer;
  return {
    ratings: { ...ratings, [rating]: ratings[rating] + 1 },
    newCount: newCount + (card.kind === 'new' ? 1 : 0),
    seconds: addTime(seconds, answer.seconds),
    missedIds:
      rating === 'knew' || missedIds.includes(card.itemId)
        ? missedIds
        : [...missedIds, card.itemId],
  };
}

/**
 * Rates the card on show, which took `foregroundSec` by a monotonic clock, or gives null if none is on show.
 * `undo` takes the rating back, and holds only until the next change of any kind.
 */
export function rateCard(
  context: Context,
  session: Session,
  rating: Rating,
  foregroundSec: number,
): (Turn & { undo: Turn }) | null {
  const { learner, bank } = context;
  if (session.step.action !== 'show') return null;
  const { card, spentSec } = session.step;
  const item = bank.get(card.itemId);
  const dayBefore = learner.days.get(session.date);
  if (!item || !dayBefore) return null;

  const answer: Answer = {
    item,
    card,
    rating,
    seconds: countedSec(card.estimateSec, spentSec + foregroundSec),
  };
  const { state, day, profile } = applyRating(context, dayBefore, answer);
  const queue = session.queue.filter(({ itemId }) => itemId !== item.id);
  const stateBefore = learner.reviews.get(item.id);
  return {
    change: { profile, day, reviews: [state] },
    session: moveOn(
      withStates(context, [state]),
      { ...session, queue, summary: summaryAfter(session.summary, answer) },
      day,
    ),
    undo: {
      change: {
        profile: { contrasts: learner.contrasts, pace: learner.pace },
        day: dayBefore,
        ...(stateBefore
          ? { reviews: [stateBefore] }
          : { removedReviewId: item.id }),
      },
      session: {
        ...session,
        step: { action: 'show', card, spentSec: answer.seconds },
      },
    },
  };
}

/** Looks at the clock during the countdown: the card appears once it is due, and 04:00 ends the session. */
export const checkWait = (context: Context, session: Session): Session =>
  session.step.action === 'wait'
    ? moveOn(context, session, context.learner.days.get(session.date))
    : session;

export const reviewNow = (session: Session): Session =>
  session.step.action === 'wait'
    ? { ...session, step: show(session.step.card) }
    : session;

/** Whatever is left stays due for the next session. */
export const finishSession = (session: Session): Session =>
  session.step.action === 'end'
    ? session
    : { ...session, step: { action: 'end', reason: 'left' } };
