import { DAY_MS, MINUTE_MS, SECOND_MS } from 'core/calendar/day';
import { todaySummary } from 'core/study/today';
import { setForeground, tick } from 'store/lifecycle';
import { selectReviewState } from 'store/progress/selectors';
import { noteWeakContrasts } from 'store/progress/thunks';
import {
  selectCanUndo,
  selectDoneSec,
  selectReturnTimes,
  selectSession,
  selectStepNumber,
} from 'store/study/selectors';
import {
  closeStudy,
  finishStudy,
  rate,
  skipCountdown,
  startStudy,
  undoRating,
} from 'store/study/thunks';
import { relaunch, type App } from 'test/support/app';
import {
  answer,
  cardOnShow,
  contextIn,
  openTomorrow,
  plannedApp,
} from 'test/support/learner';

/** On the first of the day's three new cards. */
async function studying(): Promise<App> {
  const app = await plannedApp();
  app.dispatch(startStudy('planned'));
  return app;
}

async function waitingForReturn(): Promise<App> {
  const app = await studying();
  answer(app, 'knew');
  answer(app, 'knew');
  answer(app, 'forgot');
  return app;
}

const stepOf = (app: App) => selectSession(app.getState())!.step;

describe('a session', () => {
  test('ends in a summary, and the day is still done after a relaunch', async () => {
    const app = await studying();
    while (cardOnShow(app)) answer(app, 'knew');
    expect(selectSession(app.getState())).toMatchObject({
      step: { action: 'end', reason: 'done' },
      summary: { newCount: 3, seconds: 60 },
    });
    expect(todaySummary(contextIn(await relaunch(app)))).toMatchObject({
      doneSec: 60,
      completed: true,
    });
  });

  test('goes on with the unrated cards after a relaunch', async () => {
    const app = await studying();
    answer(app, 'knew');
    const reopened = await relaunch(app);
    reopened.dispatch(startStudy('planned'));
    expect(cardOnShow(reopened)).toEqual(cardOnShow(app));
  });

  test('when extra, shares the cap with the planned one', async () => {
    const app = await studying();
    while (cardOnShow(app)) answer(app, 'knew', 60);
    app.dispatch(startStudy('extra'));
    while (cardOnShow(app)) answer(app, 'knew', 60);
    expect(stepOf(app)).toEqual({ action: 'end', reason: 'cap' });
    expect(selectDoneSec(app.getState())).toBe(1800);
    expect(selectSession(app.getState())!.summary.newCount).toBe(27);
  });

  test('tells when each rating would bring the card back', async () => {
    const app = await studying();
    expect(selectReturnTimes(app.getState(), app.services.bank)).toMatchObject({
      knew: 1.04 * DAY_MS,
      forgot: 10 * MINUTE_MS,
    });
  });

  test('ignores a rating with no card on show', async () => {
    for (const app of [await plannedApp(), await waitingForReturn()]) {
      const before = app.getState();
      app.dispatch(rate('knew'));
      expect(app.getState()).toBe(before);
    }
  });

  test('leaves the screens that it covers alone until it ends', async () => {
    const app = await studying();
    const before = contextIn(app);
    answer(app, 'knew');
    expect(contextIn(app)).toBe(before);
    app.dispatch(finishStudy());
    expect(todaySummary(contextIn(app))!.doneSec).toBe(20);
  });
});

describe('time on a card', () => {
  test('leaves out time in the background', async () => {
    const app = await studying();
    app.services.clock.advance(3 * SECOND_MS);
    // iOS reports "inactive" and then "background".
    for (const seconds of [1, 30]) {
      app.dispatch(setForeground(false));
      app.services.clock.advance(seconds * SECOND_MS);
    }
    app.dispatch(setForeground(true));
    answer(app, 'knew', 4);
    expect(selectDoneSec(app.getState())).toBe(7);
  });

  test('is not moved by the wall clock going back', async () => {
    const app = await studying();
    answer(app, 'knew', 20);
    app.services.clock.set('2027-06-01T19:00');
    answer(app, 'knew', 8);
    expect(selectDoneSec(app.getState())).toBe(28);
  });

  test('does not start for a card that returns in the background', async () => {
    const app = await waitingForReturn();
    app.dispatch(setForeground(false));
    app.services.clock.advance(10 * MINUTE_MS);
    app.dispatch(tick());
    app.services.clock.advance(MINUTE_MS);
    app.dispatch(setForeground(true));
    answer(app, 'knew', 5);
    expect(selectDoneSec(app.getState())).toBe(65);
  });
});

describe('undo', () => {
  test('takes one rating back, in storage too', async () => {
    const app = await studying();
    const card = cardOnShow(app)!;
    answer(app, 'forgot');
    expect(
      selectReviewState((await relaunch(app)).getState(), card.itemId),
    ).toBeDefined();
    app.dispatch(undoRating());
    expect(cardOnShow(app)).toEqual(card);
    expect(selectCanUndo(app.getState())).toBe(false);
    expect(
      selectReviewState((await relaunch(app)).getState(), card.itemId),
    ).toBeUndefined();
    answer(app, 'knew', 2);
    expect(selectReviewState(app.getState(), card.itemId)).toMatchObject({
      stage: 1,
      lapses: 0,
    });
    expect(selectDoneSec(app.getState())).toBe(22);
  });

  test('outlasts idle ticks, but not a change that it would write over', async () => {
    const app = await studying();
    answer(app, 'knew');
    app.dispatch(tick());
    expect(selectCanUndo(app.getState())).toBe(true);
    app.dispatch(noteWeakContrasts(['n/l']));
    expect(selectCanUndo(app.getState())).toBe(false);
  });
});

describe('a forgotten card', () => {
  test('appears by itself at ten minutes, and the wait is not counted', async () => {
    const app = await waitingForReturn();
    const waiting = app.getState();
    app.services.clock.advance(10 * MINUTE_MS - 1);
    app.dispatch(tick());
    expect(app.getState()).toBe(waiting);
    app.services.clock.advance(1);
    app.dispatch(tick());
    expect(cardOnShow(app)!.kind).toBe('return');
    expect(selectStepNumber(app.getState())).toBe(
      selectStepNumber(waiting) + 1,
    );
    answer(app, 'knew', 8);
    expect(selectDoneSec(app.getState())).toBe(68);
  });

  test('appears at once on Review now', async () => {
    const app = await waitingForReturn();
    app.dispatch(skipCountdown());
    expect(cardOnShow(app)!.kind).toBe('return');
  });

  test('stays due after Finish', async () => {
    const app = await waitingForReturn();
    app.dispatch(finishStudy());
    expect(stepOf(app)).toEqual({ action: 'end', reason: 'left' });
    expect(todaySummary(contextIn(await relaunch(app)))!.returnCount).toBe(1);
  });
});

describe('at 04:00', () => {
  const pass0400 = (app: App, date: string) => {
    app.services.clock.set(`${date}T04:00`);
    app.dispatch(tick());
  };

  test('the open card counts for the old day, and the new day does not plan it again', async () => {
    const app = await studying();
    while (cardOnShow(app)) answer(app, 'knew');
    openTomorrow(app);
    app.dispatch(startStudy('planned'));
    const card = cardOnShow(app)!;
    pass0400(app, '2027-06-03');
    expect(cardOnShow(app)).toBe(card);

    answer(app, 'knew');
    const { days } = contextIn(app).learner;
    expect(stepOf(app)).toEqual({ action: 'end', reason: 'newDay' });
    expect(days.get('2027-06-02')!.doneSec).toBe(8);
    expect(days.get('2027-06-03')!.reviewIds).toHaveLength(2);
    expect(days.get('2027-06-03')!.reviewIds).not.toContain(card.itemId);
    expect(selectCanUndo(app.getState())).toBe(false);
  });

  test('a countdown ends the session', async () => {
    const app = await waitingForReturn();
    pass0400(app, '2027-06-02');
    expect(stepOf(app)).toEqual({ action: 'end', reason: 'newDay' });
    expect(todaySummary(contextIn(app))).toMatchObject({
      date: '2027-06-02',
      doneSec: 0,
    });
  });

  test.each([
    ['leaving', closeStudy],
    ['Finish', finishStudy],
  ])('%s with the card unrated opens the new day', async (_, leave) => {
    const app = await studying();
    pass0400(app, '2027-06-02');
    app.dispatch(leave());
    expect(todaySummary(contextIn(app))!.date).toBe('2027-06-02');
  });
});
