import type { Category } from 'core/bank/types';
import type { Day } from 'core/calendar/day';
import { CAP_SEC, newQuota } from './costs';
import { blankDay, type Shortfall } from './dayPlan';
import { dailyBudgetSec, shortfallOf } from './forecast';
import { todayOf, type Context } from './learner';
import { paceOf } from './pace';
import { planFrom, type Choices } from './plan';
import { byCategory, plannedCount, surveyBank } from './survey';
import { runTrial } from './trial';
import { owedReviews, workloadOf } from './workload';

export interface DayLoad {
  newSec: number;
  reviewSec: number;
}

export interface PlanPreview {
  /** What the deadline asks for. With a shortfall, the cap allows fewer. */
  newPerDay: number;
  /** The mean over `load`. */
  secPerDay: number;
  endDate: Day;
  shortfall: Shortfall | null;
  /** "300 of 3,500", for every category, chosen or not. Locked passages count only in `total`. */
  counts: Record<Category, { planned: number; total: number }>;
  /** Each day from today to the deadline, at the learner's pace. No day passes the cap. */
  load: DayLoad[];
}

/** Reads the learner's state once, and gives a function that is quick enough for every tick of the stepper. */
export function planPreviewer(
  context: Context,
): (choices: Choices) => PlanPreview {
  const { learner, bank } = context;
  const date = todayOf(context);
  const today = learner.days.get(date) ?? blankDay(date);
  const survey = surveyBank(context);
  const pace = paceOf(learner);
  const owedByCategories = new Map<string, number[]>();

  return choices => {
    const plan = planFrom(choices, learner.plan, date);
    const key = plan.categories.join();
    const owed =
      owedByCategories.get(key) ??
      owedReviews(context, survey, plan.categories);
    owedByCategories.set(key, owed);
    const workload = workloadOf(survey, plan, today, owed);

    const load: DayLoad[] = [];
    runTrial(workload, choices.days, dailyBudgetSec(pace), day => {
      const done = load.length === 0 ? today : { doneSec: 0, doneNewSec: 0 };
      const newSec = Math.floor(day.newSec * pace.factor + done.doneNewSec);
      const totalSec = Math.min(
        CAP_SEC,
        Math.floor((day.newSec + day.reviewSec) * pace.factor + done.doneSec),
      );
      load.push({ newSec, reviewSec: totalSec - newSec });
    });

    return {
      newPerDay: newQuota(
        workload.cards + workload.passageSecs.length + workload.introducedToday,
        0,
        choices.days,
      ),
      secPerDay: Math.round(
        load.reduce((sum, day) => sum + day.newSec + day.reviewSec, 0) /
          load.length,
      ),
      endDate: plan.endDate,
      shortfall: shortfallOf(workload, choices.days, pace),
      counts: byCategory(category => ({
        planned: plannedCount(survey, category, plan.places),
        total: bank.items[category].length,
      })),
      load,
    };
  };
}
