import type { Item } from 'core/bank/types';
import { isLocked } from 'core/plan/access';
import { CAP_SEC, NEW_CARD_SEC, reviewSec } from 'core/plan/costs';
import type { DayPlan } from 'core/plan/dayPlan';
import type { Context } from 'core/plan/learner';
import { nextNewItems } from 'core/plan/newOrder';
import type { Plan } from 'core/plan/plan';
import {
  byDueDate,
  surveyBank,
  underReview,
  type Studied,
  type Survey,
} from 'core/plan/survey';
import { stockOf } from 'core/plan/workload';
import { wasEverMissed } from 'core/schedule/record';
import { levelOf } from 'core/schedule/reviewState';
import { cardFor, fitsUnderCap, type Card, type CardKind } from './card';
import type { Return } from './nextCard';

/** A saved day can name items that have since left the bank or the plan, or were studied under another clock. */
function cardsStillValid(
  { learner, bank }: Context,
  ids: readonly string[],
  kind: CardKind,
): Card[] {
  const cards: Card[] = [];
  for (const id of ids) {
    const item = bank.get(id);
    const state = learner.reviews.get(id);
    if (!item || isLocked(item, state, learner.member)) continue;
    const isOfKind = kind === 'new' ? !state : !!state;
    const isPlanned =
      state?.pinned === true ||
      learner.plan?.categories.includes(item.category);
    if (isOfKind && isPlanned) cards.push(cardFor(item, kind));
  }
  return cards;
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

/** What an extra session can draw on, in no order. */
function extraPool(
  context: Context,
  plan: Plan,
  day: DayPlan,
): { survey: Survey; due: Studied[]; notDue: Studied[] } {
  const survey = surveyBank(context);
  const returning = new Set(day.returnIds);
  const due: Studied[] = [];
  const notDue: Studied[] = [];
  underReview(survey, plan.categories).forEach(entry => {
    if (!returning.has(entry.item.id))
      (entry.state.dueAt <= context.now.ms ? due : notDue).push(entry);
  });
  return { survey, due, notDue };
}

const needsPractice = ({ state }: Studied, day: DayPlan): boolean =>
  state.seenOn !== day.date &&
  levelOf(state) !== 'mastered' &&
  wasEverMissed(state);

const byStage = (first: Studied, second: Studied): number =>
  first.state.stage - second.state.stage || byDueDate(first, second);

/** Cards due by now, then the next new items, then practice of those once missed, as many as fill the day. */
export function extraQueue(context: Context, day: DayPlan): Card[] {
  const { plan, contrasts } = context.learner;
  if (!plan) return [];
  const { survey, due, notDue } = extraPool(context, plan, day);
  const queue: Card[] = [];
  let bookedSec = day.doneSec;
  const offer = (item: Item, kind: CardKind): void => {
    const card = cardFor(item, kind);
    if (!fitsUnderCap(card, bookedSec)) return;
    bookedSec += card.estimateSec;
    queue.push(card);
  };
  due.sort(byDueDate).forEach(({ item }) => offer(item, 'review'));
  nextNewItems(survey, plan, contrasts, Infinity).forEach(item =>
    offer(item, 'new'),
  );
  notDue
    .filter(entry => needsPractice(entry, day))
    .sort(byStage)
    .forEach(({ item }) => offer(item, 'practice'));
  return queue;
}

/** Whether `extraQueue` would hold a card, found without ranking the bank. */
export function hasExtraCards(context: Context, day: DayPlan): boolean {
  const { plan } = context.learner;
  if (!plan) return false;
  const { survey, due, notDue } = extraPool(context, plan, day);
  const { cards, passageSecs } = stockOf(survey, plan);
  const roomSec = CAP_SEC - day.doneSec;
  const fits = ({ item }: Studied): boolean => reviewSec(item) <= roomSec;
  return (
    (cards > 0 && NEW_CARD_SEC <= roomSec) ||
    passageSecs.some(seconds => seconds <= roomSec) ||
    due.some(fits) ||
    notDue.some(entry => fits(entry) && needsPractice(entry, day))
  );
}
