import { isLocked } from 'core/plan/access';
import { CAP_SEC, REVIEW_CARD_SEC } from 'core/plan/costs';
import type { DayPlan } from 'core/plan/dayPlan';
import type { Context } from 'core/plan/learner';
import { nextNewItems } from 'core/plan/newOrder';
import {
  byDueDate,
  surveyBank,
  underReview,
  type Studied,
} from 'core/plan/survey';
import { wasEverMissed } from 'core/schedule/record';
import { levelOf } from 'core/schedule/reviewState';
import { cardFor, type Card, type CardKind } from './card';
import type { Return } from './nextCard';

/** A saved day can name items that have since left the bank or the plan, or were studied under another clock. */
function cardsStillValid(
  { learner, bank }: Context,
  ids: readonly string[],
  kind: CardKind,
): Card[] {
  return ids.flatMap(id => {
    const item = bank.get(id);
    const state = learner.reviews.get(id);
    if (
      !item ||
      (kind === 'new') === (state !== undefined) ||
      isLocked(item, state, learner.member)
    )
      return [];
    return state?.pinned || learner.plan?.categories.includes(item.category)
      ? cardFor(item, kind)
      : [];
  });
}

/** The planned cards that are not rated yet, reviews first. */
export const plannedQueue = (context: Context, day: DayPlan): Card[] =>
  cardsStillValid(context, day.reviewIds, 'review').concat(
    cardsStillValid(context, day.newIds, 'new'),
  );

export const pendingReturns = (context: Context, day: DayPlan): Return[] =>
  cardsStillValid(context, day.returnIds, 'return').map(card => ({
    card,
    dueAt: context.learner.reviews.get(card.itemId)?.dueAt ?? context.now.ms,
  }));

/** Cards due by now, then the next new items, then practice of those once missed, as many as fill the day. */
export function extraQueue(context: Context, day: DayPlan): Card[] {
  const { plan, contrasts } = context.learner;
  let roomSec = CAP_SEC - day.doneSec;
  const limit = Math.floor(roomSec / REVIEW_CARD_SEC);
  if (!plan || limit === 0) return [];

  const survey = surveyBank(context);
  const returning = new Set(day.returnIds);
  const studied = underReview(survey, plan.categories).filter(
    ({ item }) => !returning.has(item.id),
  );
  const isDue = ({ state }: Studied): boolean => state.dueAt <= context.now.ms;
  const needsPractice = ({ state }: Studied): boolean =>
    state.seenOn !== day.date &&
    levelOf(state) !== 'mastered' &&
    wasEverMissed(state);
  const practice = studied
    .filter(entry => !isDue(entry) && needsPractice(entry))
    .sort(
      (first, second) =>
        first.state.stage - second.state.stage || byDueDate(first, second),
    );

  const queue: Card[] = [];
  const offer = (card: Card): void => {
    if (card.estimateSec > roomSec) return;
    roomSec -= card.estimateSec;
    queue.push(card);
  };
  studied
    .filter(isDue)
    .sort(byDueDate)
    .forEach(({ item }) => offer(cardFor(item, 'review')));
  nextNewItems(survey, plan, contrasts, limit).forEach(item =>
    offer(cardFor(item, 'new')),
  );
  practice.forEach(({ item }) => offer(cardFor(item, 'practice')));
  return queue;
}
