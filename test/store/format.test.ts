import { loadBank } from 'core/bank/load';
import { streak } from 'core/progress/streak';
import { readHistory } from 'core/schedule/history';
import { todaySummary } from 'core/study/today';
import type { Billing } from 'services/billing';
import { selectCardCount, selectMembership } from 'store/entitlement/selectors';
import {
  selectReport,
  selectRoom,
  selectScoreTrend,
  selectUnscored,
} from 'store/exam/selectors';
import { selectPlan, selectReviewState } from 'store/progress/selectors';
import { selectAttemptsOf } from 'store/recordings/selectors';
import { selectDamagedCount, selectLoadStatus } from 'store/saving/selectors';
import { selectSettings } from 'store/settings/slice';
import { startStudy } from 'store/study/thunks';
import fixture from 'test/fixtures/store-format-1.json';
import { openApp, relaunch, type App } from 'test/support/app';
import { ManualClock } from 'test/support/clock';
import { answer, contextIn } from 'test/support/learner';
import { MemoryStorage } from 'test/support/storage';

// The fixture stands for data on learners' phones. If a test here fails, change the code and not the fixture.

const bank = loadBank();

const outOfReach = () => Promise.reject(new Error('Offline'));

/** With the app store out of reach, only the saved purchases count. */
const billing: Billing = {
  getProducts: outOfReach,
  getEntitlement: outOfReach,
  consume: outOfReach,
  purchase: async () => 'offline',
  restore: async () => 'offline',
};

const open = (rows: Record<string, string>): Promise<App> =>
  openApp({
    bank,
    billing,
    clock: new ManualClock(Date.parse('2027-06-04T21:00')),
    storage: new MemoryStorage(Object.entries(rows)),
  });

describe('a store of format 1', () => {
  test('opens with its plan, days and review states', async () => {
    const app = await open(fixture);
    const state = app.getState();
    expect(selectDamagedCount(state)).toBe(0);
    expect(selectPlan(state)).toMatchObject({
      region: 'hunan',
      startDate: '2027-06-01',
      endDate: '2027-06-08',
    });
    expect(streak(contextIn(app))).toBe(4);

    const itemIds: string[] = [];
    contextIn(app).learner.reviews.forEach(({ itemId }) =>
      itemIds.push(itemId),
    );
    expect(
      itemIds.filter(id => bank.get(id) && selectReviewState(state, id)),
    ).toHaveLength(19);
    expect(selectReviewState(state, 'c:址zhi3')).toMatchObject({
      lastResult: 'exam_miss',
      pinned: true,
    });
    expect(
      readHistory(selectReviewState(state, 'passage:practice-1')!.history),
    ).toMatchObject([
      {
        result: 'knew',
        stage: 1,
        ease: 260,
        atMs: Date.parse('2027-06-01T12:02Z'),
      },
      { result: 'unsure', stage: 1, ease: 255 },
      { result: 'knew', stage: 2, ease: 265 },
    ]);
  });

  test('opens with its settings, attempts, exams and purchases', async () => {
    const state = (await open(fixture)).getState();
    const [score] = selectScoreTrend(state);
    expect(selectSettings(state)).toMatchObject({
      language: 'zh',
      playbackRate: 0.75,
      pinyinDefault: false,
      reminderTime: '20:30',
    });
    expect(selectAttemptsOf(state, 'passage:practice-1')).toMatchObject([
      { durationSec: 131.5 },
    ]);
    expect(score!.total).toBe(87.4);
    expect(selectReport(state, score!.id)!.result.mistakes).toHaveLength(2);
    expect(selectUnscored(state)).toMatchObject([{ failure: 'server' }]);
    expect(selectRoom(state)).toMatchObject({
      section: 2,
      phase: { name: 'paused' },
    });
    expect(selectMembership(state)).toMatchObject({ product: 'yearly' });
    expect(selectCardCount(state)).toBe(1);
  });

  test('can be studied on from', async () => {
    const app = await open(fixture);
    app.dispatch(startStudy('planned'));
    answer(app, 'knew', 8);
    expect(todaySummary(contextIn(await relaunch(app)))!.doneSec).toBe(24);
  });

  test('opens with any one of its rows damaged', async () => {
    for (const key of Object.keys(fixture).filter(
      name => name !== 'v1/removed',
    )) {
      const state = (await open({ ...fixture, [key]: '\0\0' })).getState();
      expect([key, selectLoadStatus(state), selectDamagedCount(state)]).toEqual(
        [key, 'ready', 1],
      );
    }
  });
});
