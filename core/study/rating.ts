import type { Item } from 'core/bank/types';
import { isFreePassage } from 'core/plan/access';
import { withIntroduced, withoutItem, type DayPlan } from 'core/plan/dayPlan';
import type { Context, Profile } from 'core/plan/learner';
import { withSample } from 'core/plan/pace';
import { addTallies } from 'core/plan/tallies';
import { evidenceFrom } from 'core/plan/weakness';
import { recordResult } from 'core/schedule/record';
import type { Rating, ReviewState } from 'core/schedule/reviewState';
import { NEW_MEMORY, schedule } from 'core/schedule/step';
import { addTime, type Card } from './card';

export interface Answer {
  item: Item;
  card: Card;
  rating: Rating;
  seconds: number;
}

/** Everything that one rating rewrites. */
interface Rated {
  state: ReviewState;
  day: DayPlan;
  profile: Pick<Profile, 'contrasts' | 'pace'>;
}

/** In practice a card is seen early, so only forgetting it says anything about its schedule. */
const reschedules = (card: Card, rating: Rating): boolean =>
  card.kind !== 'practice' || rating === 'forgot';

/** For each rating button, the milliseconds until the card would be due. */
export function returnTimes(
  { learner, now }: Context,
  card: Card,
): Record<Rating, number> {
  const state = learner.reviews.get(card.itemId);
  const after = (rating: Rating): number => {
    const { dueAt } =
      state && !reschedules(card, rating)
        ? state
        : schedule(state ?? NEW_MEMORY, rating, now.ms);
    return Math.max(0, dueAt - now.ms);
  };
  return {
    knew: after('knew'),
    unsure: after('unsure'),
    forgot: after('forgot'),
  };
}

function stateAfter(
  { learner, now }: Context,
  day: DayPlan,
  { item, card, rating }: Answer,
): ReviewState {
  const before = learner.reviews.get(item.id);
  if (before && !reschedules(card, rating))
    return { ...before, seenOn: day.date };
  const state = recordResult(before, {
    itemId: item.id,
    result: rating,
    atMs: now.ms,
    seenOn: day.date,
  });
  return isFreePassage(item) ? { ...state, begunFree: true } : state;
}

function plannedDoneAfter(
  { plannedDone, reviewIds, newIds }: DayPlan,
  card: Card,
): DayPlan['plannedDone'] {
  const estimateSec = plannedDone.estimateSec + card.estimateSec;
  if (reviewIds.includes(card.itemId))
    return {
      ...plannedDone,
      estimateSec,
      reviewCount: plannedDone.reviewCount + 1,
    };
  if (newIds.includes(card.itemId))
    return { ...plannedDone, estimateSec, newCount: plannedDone.newCount + 1 };
  return plannedDone;
}

function dayAfter(
  before: DayPlan,
  { item, card, rating, seconds }: Answer,
): DayPlan {
  const day = withoutItem(
    card.kind === 'new' ? withIntroduced(before, item.category) : before,
    item.id,
  );
  const wasWaiting =
    card.kind === 'review' && !before.reviewIds.includes(item.id);
  return {
    ...day,
    reviewsWaiting: Math.max(0, day.reviewsWaiting - Number(wasWaiting)),
    returnIds:
      rating === 'forgot' ? [...day.returnIds, item.id] : day.returnIds,
    plannedDone: plannedDoneAfter(before, card),
    doneSec: addTime(day.doneSec, seconds),
    doneNewSec: addTime(day.doneNewSec, card.kind === 'new' ? seconds : 0),
    ratings: { ...day.ratings, [rating]: day.ratings[rating] + 1 },
  };
}

/** Reads and writes one review state, one day and the profile's small tallies, however large the bank is. */
export function applyRating(
  context: Context,
  before: DayPlan,
  answer: Answer,
): Rated {
  const { item, card, rating, seconds } = answer;
  const { contrasts, pace, reviews } = context.learner;
  const earlier = reviews.get(item.id);
  const evidence = evidenceFrom(item, rating !== 'knew', contrasts);
  const day = dayAfter(before, answer);
  return {
    state: stateAfter(context, before, answer),
    day:
      earlier?.seenOn === day.date
        ? day
        : { ...day, contrasts: addTallies(day.contrasts, evidence) },
    profile: {
      contrasts: earlier ? contrasts : addTallies(contrasts, evidence),
      pace: withSample(pace, [seconds, card.estimateSec]),
    },
  };
}
