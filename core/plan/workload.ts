import type { Category } from 'core/bank/types';
import { DAY_MS } from 'core/calendar/day';
import { studyDayEndMs } from 'core/calendar/studyDay';
import { CAP_SEC, newSec, reviewSec } from './costs';
import { introducedIn, usedSec, type DayPlan } from './dayPlan';
import { dailyBudgetSec } from './forecast';
import { todayOf, type Context } from './learner';
import { paceOf } from './pace';
import type { Scope } from './plan';
import {
  MEMORY_KINDS,
  memoryKind,
  reviewLoad,
  type Cohort,
} from './reviewLoad';
import {
  plannedCount,
  underReview,
  unintroducedCount,
  unintroducedTotal,
  type Survey,
} from './survey';
import type { Stock, Workload } from './trial';

/** The seconds of review on each day from today that the studied items of these categories will need. */
export function owedReviews(
  context: Context,
  survey: Survey,
  categories: readonly Category[],
): number[] {
  const today = todayOf(context);
  const endMs = studyDayEndMs(today, context.now.zone);
  const cohorts = new Map<number, Cohort>();
  underReview(survey, categories).forEach(({ item, state }) => {
    const day = Math.max(
      state.seenOn === today ? 1 : 0,
      Math.floor((state.dueAt - endMs) / DAY_MS) + 1,
    );
    const key = day * MEMORY_KINDS + memoryKind(state);
    const cohort = cohorts.get(key);
    if (cohort) cohort.seconds += reviewSec(item);
    else cohorts.set(key, { day, memory: state, seconds: reviewSec(item) });
  });
  return reviewLoad(
    Array.from(cohorts.values()),
    dailyBudgetSec(paceOf(context.learner)),
  );
}

export function stockOf(survey: Survey, scope: Scope): Stock {
  const passages = unintroducedCount(survey, 'passage', scope);
  return {
    cards: unintroducedTotal(survey, scope) - passages,
    passageSecs: survey.passage.listUnseen().slice(0, passages).map(newSec),
  };
}

export function workloadOf(
  survey: Survey,
  scope: Scope,
  today: DayPlan,
  owed: readonly number[],
): Workload {
  return {
    ...stockOf(survey, scope),
    reviewLoad: owed,
    passagesPlanned: scope.categories.includes('passage')
      ? plannedCount(survey, 'passage', scope.places)
      : 0,
    introducedToday: introducedIn(today, scope.categories),
    usedToday: usedSec(today) / CAP_SEC,
  };
}
