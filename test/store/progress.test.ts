import { HOUR_MS } from 'core/calendar/day';
import { todayOf } from 'core/plan/learner';
import { choicesOf } from 'core/plan/plan';
import { todaySummary } from 'core/study/today';
import { tick } from 'store/lifecycle';
import { selectPlan, selectReviewState } from 'store/progress/selectors';
import {
  changeMembership,
  choosePlan,
  extendDeadline,
  reviewExamMisses,
} from 'store/progress/thunks';
import { startStudy } from 'store/study/thunks';
import { openApp, relaunch, settle, type App } from 'test/support/app';
import {
  answer,
  cardOnShow,
  contextIn,
  openTomorrow,
  plannedApp,
} from 'test/support/learner';
import { stubBank } from 'test/support/services';

const today = (app: App) => todaySummary(contextIn(app))!;

function finishToday(app: App): void {
  app.dispatch(startStudy('planned'));
  while (cardOnShow(app)) answer(app, 'knew');
}

test('before onboarding there is no plan, and the date still follows the clock', async () => {
  const app = await openApp();
  expect(selectPlan(app.getState())).toBeNull();
  expect(todayOf(contextIn(app))).toBe('2027-06-01');
  openTomorrow(app);
  expect(todayOf(contextIn(app))).toBe('2027-06-02');
});

test('a tick with nothing to do neither dispatches nor writes', async () => {
  const app = await plannedApp();
  await settle();
  const listener = jest.fn();
  app.subscribe(listener);
  app.services.storage.onWrite = listener;
  app.services.clock.advance(7 * HOUR_MS);
  app.dispatch(tick());
  await settle();
  expect(listener).not.toHaveBeenCalled();
});

test("launching the next morning finds last night's items due", async () => {
  const app = await plannedApp();
  finishToday(app);
  app.services.clock.set('2027-06-02T07:00');
  expect(today(await relaunch(app))).toMatchObject({
    date: '2027-06-02',
    doneSec: 0,
    reviews: { planned: 3 },
  });
});

test('saving the same plan after a restart owes nothing new', async () => {
  const app = await plannedApp({ days: 10 }, { bank: stubBank({ mono: 300 }) });
  finishToday(app);
  const reopened = await relaunch(app);
  reopened.dispatch(
    choosePlan(choicesOf(selectPlan(reopened.getState())!, '2027-06-01')),
  );
  expect(today(reopened)).toMatchObject({
    doneSec: 600,
    completed: true,
    newItems: { planned: 30, done: 30 },
  });
});

test('a clock set back and forward again keeps the time done, and plans what was learnt in between', async () => {
  const app = await plannedApp();
  app.dispatch(startStudy('planned'));
  answer(app, 'knew');
  for (let count = 0; count < 3; count++) openTomorrow(app);
  expect(today(app).reviews).toEqual({ planned: 1, done: 0 });

  app.services.clock.set('2027-06-01T21:00');
  app.dispatch(tick());
  expect(today(app).doneSec).toBe(20);
  finishToday(app);
  expect(today(await relaunch(app)).doneSec).toBe(60);

  app.services.clock.set('2027-06-04T21:00');
  const reopened = await relaunch(app);
  const doneSecs: number[] = [];
  contextIn(reopened).learner.days.forEach(day => doneSecs.push(day.doneSec));
  expect(today(reopened).reviews).toEqual({ planned: 3, done: 0 });
  expect(doneSecs.sort()).toEqual([0, 0, 0, 60]);
});

test('Extend moves the deadline to the one suggested and clears the warning', async () => {
  const app = await plannedApp({ days: 3 }, { bank: stubBank({ mono: 300 }) });
  const { extendTo } = today(app).shortfall!;
  app.dispatch(extendDeadline());
  expect(today(app)).toMatchObject({
    daysRemaining: extendTo,
    shortfall: null,
  });
});

test('a membership opens the locked passages to the plan, and its end locks them again', async () => {
  const places = { mono: 300, multi: 300, passage: 15 } as const;
  const app = await plannedApp(
    { days: 5, places },
    { bank: stubBank({ passage: 15 }) },
  );
  app.dispatch(changeMembership(true));
  expect(today(app).newItems.planned).toBe(3);
  app.dispatch(changeMembership(false));
  expect(today(app).newItems.planned).toBe(1);
});

test("an exam's misses join today's reviews in one dispatch, each once", async () => {
  const app = await plannedApp();
  const listener = jest.fn();
  await settle();
  app.subscribe(listener);
  app.dispatch(reviewExamMisses('exam', ['mono-40', 'multi-40', 'mono-40']));
  app.dispatch(reviewExamMisses('exam', ['multi-40']));
  expect(listener).toHaveBeenCalledTimes(1);
  const reopened = await relaunch(app);
  expect(today(reopened).reviews.planned).toBe(2);
  expect(selectReviewState(reopened.getState(), 'mono-40')).toMatchObject({
    lapses: 1,
    pinned: true,
  });
});
