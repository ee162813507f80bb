import type { ReviewState } from 'core/schedule/reviewState';
import { fullIntervalMs } from 'core/schedule/step';
import { blankDay, type DayPlan } from './dayPlan';
import { fillDay } from './fillDay';
import { shortfallOf } from './forecast';
import { excusedDaysBefore } from './gap';
import { todayOf, withStates, type Change, type Context } from './learner';
import { paceOf } from './pace';
import { choicesOf, daysLeft, planFrom, type Choices, type Plan } from './plan';
import { surveyBank } from './survey';
import { owedReviews, workloadOf } from './workload';

/** After the clock is set back, the states that are due more than a full interval ahead, pulled in to that. */
function pulledIn(context: Context): ReviewState[] {
  const { learner, now } = context;
  const pulled: ReviewState[] = [];
  if (learner.latestDay === null || todayOf(context) >= learner.latestDay)
    return pulled;
  learner.reviews.forEach(state => {
    const dueAt = now.ms + fullIntervalMs(state.stage, state.ease);
    if (dueAt < state.dueAt) pulled.push({ ...state, dueAt });
  });
  return pulled;
}

/** Builds today, or rebuilds its undone part, and works out the warning. */
function buildToday(context: Context, plan: Plan): DayPlan {
  const { learner, now } = context;
  const date = todayOf(context);
  const survey = surveyBank(context);
  const day = learner.days.get(date) ?? {
    ...blankDay(date),
    utcOffsetMin: now.zone(now.ms),
    excusedBefore: excusedDaysBefore(context, survey, date),
  };
  const workload = workloadOf(
    survey,
    plan,
    day,
    owedReviews(context, survey, plan.categories),
  );
  const shortfall = shortfallOf(
    workload,
    daysLeft(plan.endDate, date),
    paceOf(learner),
  );
  return { ...fillDay(context, survey, plan, day), shortfall };
}

/** Makes today the latest day, and builds it if given a plan. */
function enterToday(context: Context, plan: Plan | null): Change {
  const reviews = pulledIn(context);
  const change: Change = { profile: { latestDay: todayOf(context) }, reviews };
  return plan
    ? { ...change, day: buildToday(withStates(context, reviews), plan) }
    : change;
}

/** Freezes today's plan at its first opening. Once today is open, this changes nothing and costs nothing. */
export function openDay(context: Context): Change {
  const { plan, latestDay, days } = context.learner;
  const date = todayOf(context);
  if (!plan) return {};
  // A day ahead that has a plan already was opened by a wrong clock, and much may have been studied since.
  if (!days.get(date) || (latestDay !== null && date > latestDay))
    return enterToday(context, plan);
  return date === latestDay ? {} : enterToday(context, null);
}

/** Creates or edits the plan. All progress stays, and only the undone part of today is planned again. */
export function savePlan(context: Context, choices: Choices): Change {
  if (choices.categories.length === 0)
    throw new RangeError('A plan needs at least one category');
  const plan = planFrom(choices, context.learner.plan, todayOf(context));
  const change = enterToday(context, plan);
  return { ...change, profile: { ...change.profile, plan } };
}

/** Moves the deadline to where today's warning suggests. */
export function extendPlan(context: Context): Change {
  const { plan, days } = context.learner;
  const date = todayOf(context);
  const shortfall = days.get(date)?.shortfall;
  return plan && shortfall
    ? savePlan(context, { ...choicesOf(plan, date), days: shortfall.extendTo })
    : {};
}

/** A change of membership opens or locks passages, so it is an edit of the plan. */
export function setMembership(context: Context, member: boolean): Change {
  const { learner } = context;
  if (member === learner.member) return {};
  const change = learner.plan
    ? enterToday({ ...context, learner: { ...learner, member } }, learner.plan)
    : {};
  return { ...change, profile: { ...change.profile, member } };
}
