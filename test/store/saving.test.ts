import { daysFrom } from 'core/calendar/day';
import { blankDay } from 'core/plan/dayPlan';
import { DEFAULT_CHOICES } from 'core/plan/plan';
import { todaySummary } from 'core/study/today';
import { launch, tick } from 'store/lifecycle';
import { selectPlan, selectReviewState } from 'store/progress/selectors';
import { progressChanged } from 'store/progress/slice';
import { choosePlan } from 'store/progress/thunks';
import { keepAttempt } from 'store/recordings/thunks';
import { resetProgress } from 'store/reset';
import {
  selectDamagedCount,
  selectLoadStatus,
  selectSaveFailed,
} from 'store/saving/selectors';
import { damageDismissed } from 'store/saving/slice';
import { save } from 'store/saving/thunks';
import { preferencesChanged } from 'store/settings/slice';
import { closeStudy, startStudy } from 'store/study/thunks';
import { stateOf } from 'test/core/support/studying';
import {
  killAndOpen,
  openApp,
  relaunch,
  settle,
  type App,
} from 'test/support/app';
import {
  answer,
  cardOnShow,
  contextIn,
  openTomorrow,
  plannedApp,
} from 'test/support/learner';
import { MemoryStorage } from 'test/support/storage';

/** One day studied, one recording made, and the second day's session begun. */
async function usedApp(): Promise<App> {
  const app = await plannedApp();
  app.dispatch(startStudy('planned'));
  while (cardOnShow(app)) answer(app, 'knew');
  app.services.recorder.files.add('take.m4a');
  await app.dispatch(
    keepAttempt({ itemId: 'mono-1', fileName: 'take.m4a', durationSec: 1 }),
  );
  app.dispatch(preferencesChanged({ language: 'zh' }));
  openTomorrow(app);
  app.dispatch(startStudy('planned'));
  await settle();
  return app;
}

const usedStorage = async () =>
  new MemoryStorage((await usedApp()).services.storage.rows);

const savedDoneSec = async (app: App) =>
  todaySummary(contextIn(await killAndOpen(app)))!.doneSec;

const stateCount = (app: App) =>
  Object.values(app.getState().progress.reviews).flat().length;

describe('a full disk', () => {
  test('is shown while study goes on, and once there is room a tick saves everything', async () => {
    const app = await usedApp();
    const { failing } = app.services.storage;
    failing.add('setMany');
    for (let count = 0; count < 3; count++) {
      answer(app, 'knew', 10);
      expect(await app.dispatch(save())).toBe(false);
    }
    expect(selectSaveFailed(app.getState())).toBe(true);
    expect(await savedDoneSec(app)).toBe(0);

    failing.clear();
    app.dispatch(tick());
    await settle();
    expect(selectSaveFailed(app.getState())).toBe(false);
    expect(await savedDoneSec(app)).toBe(30);
    expect((await relaunch(app)).getState().progress.reviews).toEqual(
      app.getState().progress.reviews,
    );
  });

  test('is not tried again in a loop', async () => {
    const app = await usedApp();
    const setMany = jest
      .spyOn(app.services.storage, 'setMany')
      .mockRejectedValue(new Error('Full'));
    answer(app, 'knew');
    await settle();
    expect(setMany).toHaveBeenCalledTimes(1);
  });
});

test('on slow storage, ratings made during a write go together into the next', async () => {
  const app = await usedApp();
  const { storage } = app.services;
  const write = storage.setMany.bind(storage);
  const held: (() => void)[] = [];
  storage.setMany = rows =>
    new Promise<void>(resolve => held.push(resolve)).then(() => write(rows));
  for (let count = 0; count < 3; count++) {
    answer(app, 'knew', 10);
    await settle();
  }
  const saved = jest.fn();
  void app.dispatch(save()).then(saved);
  for (const doneSec of [10, 30]) {
    expect(held).toHaveLength(1);
    expect(saved).not.toHaveBeenCalled();
    held.pop()!();
    await settle();
    expect(await savedDoneSec(app)).toBe(doneSec);
  }
  expect(saved).toHaveBeenCalledWith(true);
});

describe('a damaged row', () => {
  test.each<[string, (text: string) => string]>([
    ['cut short', text => text.slice(0, -1)],
    ['of the wrong shape', () => '[{"stage":"three"}]'],
  ])(
    '%s is set aside and reported, whichever it is, and the rest opens',
    async (_, damage) => {
      const { rows } = await usedStorage();
      for (const [key, sound] of [...rows].filter(
        ([name]) => name !== 'v1/removed',
      )) {
        const text = damage(sound);
        const app = await relaunch(
          await openApp({ storage: new MemoryStorage([...rows, [key, text]]) }),
        );
        const state = app.getState();
        expect(selectLoadStatus(state)).toBe('ready');
        expect(Object.values(state.saving.setAside)).toEqual([
          { key, text, dismissed: false },
        ]);
        expect(stateCount(app)).toBe(
          key.includes('/reviews/') ? 3 - JSON.parse(sound).length : 3,
        );
        expect(todaySummary(contextIn(app)) === null).toBe(
          key === 'v1/progress/plan',
        );
      }
    },
  );

  test.each([
    { stage: 8 },
    { stage: 1.5 },
    { ease: 2.5 },
    { lapses: -1 },
    { dueAt: null },
    { history: 'abc' },
    { seenOn: 'soon' },
    { lastResult: 'easy' },
    { missedIn: 3 },
  ])('is one whose review state has %j', async fields => {
    const row = JSON.stringify([{ ...stateOf('mono-1'), ...fields }]);
    const app = await openApp({
      storage: new MemoryStorage([['v1/progress/reviews/0', row]]),
    });
    expect(selectDamagedCount(app.getState())).toBe(1);
  });

  test('stays where it is until its copy is saved, and the copy outlasts the notice', async () => {
    const storage = await usedStorage();
    storage.rows.set('v1/progress/days/2027-06-01', '{"da');
    storage.failing.add('setMany');
    const app = await openApp({ storage });
    await settle();
    expect(storage.rows.get('v1/progress/days/2027-06-01')).toBe('{"da');

    storage.failing.clear();
    app.dispatch(damageDismissed());
    const state = (await relaunch(app)).getState();
    expect(selectDamagedCount(state)).toBe(0);
    expect(Object.values(state.saving.setAside)).toMatchObject([
      { text: '{"da' },
    ]);
  });
});

describe('data that cannot be opened', () => {
  async function expectUntouched(
    storage: MemoryStorage,
    status: string,
  ): Promise<App> {
    const rows = new Map(storage.rows);
    const app = await openApp({ storage });
    app.dispatch(preferencesChanged({ language: 'en' }));
    app.dispatch(tick());
    expect(await app.dispatch(save())).toBe(false);
    expect(selectLoadStatus(app.getState())).toBe(status);
    expect(storage.rows).toEqual(rows);
    return app;
  }

  test.each(['getAllKeys', 'getMany'] as const)(
    'as %s fails is no first launch, and opens on Retry',
    async call => {
      const storage = await usedStorage();
      storage.failing.add(call);
      const app = await expectUntouched(storage, 'loadFailed');
      storage.failing.clear();
      expect(await app.dispatch(launch())).toBe(true);
      expect(stateCount(app)).toBe(3);
    },
  );

  test('as its rows come back empty is no first launch', async () => {
    const storage = await usedStorage();
    storage.getMany = keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, null])));
    await expectUntouched(storage, 'loadFailed');
  });

  test.each(['v2/progress/plan', 'v10/anything'])(
    'as a newer release wrote %s is left as it is',
    async key => {
      const storage = await usedStorage();
      storage.rows.set(key, '{}');
      await expectUntouched(storage, 'newerFormat');
    },
  );
});

test('a second launch does not read over what is in memory', async () => {
  const app = await usedApp();
  answer(app, 'knew');
  const { progress } = app.getState();
  expect(await app.dispatch(launch())).toBe(false);
  expect(app.getState().progress).toBe(progress);
});

describe('18,442 review states and three years of days', () => {
  const history = '0123abcd'.repeat(10);
  const reviews = Array.from({ length: 18_442 }, (_, index) =>
    stateOf(`word-${index}`, { history, dueAt: 1.8e12 + index }),
  );

  async function largeApp(): Promise<App> {
    const app = await usedApp();
    const { currentDay } = app.getState().progress;
    const days = [...daysFrom('2024-01-01', 1096).map(blankDay), currentDay!];
    app.dispatch(
      progressChanged({
        changes: [{ reviews }, ...days.map(day => ({ day }))],
        atMs: app.services.clock.now(),
      }),
    );
    return relaunch(app);
  }

  test('all return where a row over 1 MB cannot be read, and a rating writes under 32 KB', async () => {
    const app = await largeApp();
    const lost = reviews.filter(
      ({ itemId, dueAt }) =>
        selectReviewState(app.getState(), itemId)?.dueAt !== dueAt,
    );
    expect(lost.length).toBe(0);

    const setMany = jest.spyOn(app.services.storage, 'setMany');
    app.dispatch(startStudy('planned'));
    answer(app, 'knew');
    await settle();
    expect(setMany).toHaveBeenCalledTimes(1);
    expect(
      Buffer.byteLength(Object.entries(setMany.mock.calls[0]![0]).join()),
    ).toBeLessThan(32_000);
  });

  test('are all erased by a reset, with the recordings, while settings and foreign rows stay', async () => {
    const app = await largeApp();
    const { storage, recorder } = app.services;
    storage.rows.set('firebase:authUser', 'hers');
    await app.dispatch(resetProgress());
    const state = (await relaunch(app)).getState();
    expect(
      [...storage.rows.keys()].filter(key =>
        /\/(reviews|days|attempts)\//.test(key),
      ),
    ).toEqual([]);
    expect(recorder.files.size).toBe(0);
    expect(selectPlan(state)).toBeNull();
    expect(state.settings.language).toBe('zh');
    expect(storage.rows.get('firebase:authUser')).toBe('hers');
  });
});

test('rows that could not be removed stay gone, and can be written again', async () => {
  const app = await usedApp();
  app.services.storage.failing.add('removeMany');
  await app.dispatch(resetProgress());
  expect(stateCount(await relaunch(app))).toBe(0);

  app.dispatch(choosePlan(DEFAULT_CHOICES));
  app.dispatch(startStudy('planned'));
  answer(app, 'knew');
  app.dispatch(closeStudy());
  const reopened = await relaunch(await relaunch(app));
  expect(stateCount(reopened)).toBe(1);
  expect(
    [...reopened.services.storage.rows.keys()].filter(key =>
      key.includes('/reviews/'),
    ),
  ).toHaveLength(1);
});
