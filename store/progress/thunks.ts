import type { Contrast } from 'core/pinyin/contrasts';
import { todayOf, type Change, type Context } from 'core/plan/learner';
import type { Choices } from 'core/plan/plan';
import { extendPlan, openDay, savePlan, setMembership } from 'core/plan/steps';
import { addExamContrasts, addExamMiss } from 'core/study/examMiss';
import type { AppThunk } from 'store/types';
import { progressChanged } from './slice';
import { contextOf, withChange } from './state';

type Step = (context: Context) => Change;

/** Runs each step on the result of the one before, and dispatches once, if they changed anything or the date has moved. */
const runSteps =
  (steps: readonly Step[]): AppThunk =>
  (dispatch, getState, { bank, clock }) => {
    const atMs = clock.now();
    const changes: Change[] = [];
    let { progress } = getState();
    for (const step of steps) {
      const change = step(contextOf(progress, bank, atMs));
      if (Object.keys(change).length === 0) continue;
      changes.push(change);
      progress = withChange(progress, change);
    }
    const dateAt = (ms: number): string =>
      todayOf(contextOf(progress, bank, ms));
    if (changes.length > 0 || dateAt(atMs) !== dateAt(progress.asOfMs))
      dispatch(progressChanged({ changes, atMs }));
  };

/** A card on show holds the old day open, so that the new day's plan takes its rating into account. */
export const openToday = (): AppThunk => (dispatch, getState) => {
  if (getState().study.sitting?.session.step.action !== 'show')
    dispatch(runSteps([openDay]));
};

/** Creates or edits the plan. Throws a RangeError on choices that the form does not allow. */
export const choosePlan = (choices: Choices): AppThunk =>
  runSteps([context => savePlan(context, choices)]);

export const extendDeadline = (): AppThunk => runSteps([openDay, extendPlan]);

export const changeMembership = (member: boolean): AppThunk =>
  runSteps([context => setMembership(context, member)]);

export const reviewExamMisses = (
  examId: string,
  itemIds: readonly string[],
): AppThunk =>
  runSteps([
    openDay,
    ...itemIds.map<Step>(
      itemId => context => addExamMiss(context, examId, itemId),
    ),
  ]);

export const noteWeakContrasts = (weak: readonly Contrast[]): AppThunk =>
  runSteps([context => addExamContrasts(context, weak)]);
