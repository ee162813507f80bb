import type { Category } from 'core/bank/types';
import type { Context } from 'core/plan/learner';
import { byCategory, surveyBank, unintroducedCount } from 'core/plan/survey';
import { levelOf, type Level } from 'core/schedule/reviewState';

/** `ahead` counts the items that the plan has still to introduce. */
export type LevelCounts = Record<Level | 'ahead', number>;

export function levelsByCategory(
  context: Context,
): Record<Category, LevelCounts> {
  const { plan } = context.learner;
  const survey = surveyBank(context);
  return byCategory(category => {
    const counts = {
      learning: 0,
      solid: 0,
      mastered: 0,
      ahead: plan ? unintroducedCount(survey, category, plan) : 0,
    };
    survey[category].studied.forEach(({ state }) => counts[levelOf(state)]++);
    return counts;
  });
}
