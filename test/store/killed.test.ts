import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_CHOICES } from 'core/plan/plan';
import { seededRandom } from 'core/random';
import { createStore } from 'store/createStore';
import { choosePlan, reviewExamMisses } from 'store/progress/thunks';
import { keepAttempt } from 'store/recordings/thunks';
import { resetProgress } from 'store/reset';
import { load } from 'store/saving/thunks';
import { skipCountdown, startStudy, undoRating } from 'store/study/thunks';
import type { RootState } from 'store/types';
import { openApp, settle, type App } from 'test/support/app';
import {
  answer,
  cardOnShow,
  openTomorrow,
  typicalRating,
} from 'test/support/learner';
import { fakeServices, stubBank } from 'test/support/services';
import { MemoryStorage } from 'test/support/storage';

const bank = stubBank({ mono: 30, multi: 30, passage: 2 });

const lasting = ({ progress, recordings, saving }: RootState) => ({
  ...progress,
  asOfMs: 0,
  attempts: recordings.attempts,
  setAside: saving.setAside,
});

async function foundIn(storage: MemoryStorage) {
  const store = createStore(fakeServices({ bank, storage }));
  await store.dispatch(load());
  return lasting(store.getState());
}

/** Does one thing, and opens what a kill after each of its writes would leave: all of the thing, or none of it. */
async function killedAtEachWrite(
  app: App,
  act: () => unknown,
): Promise<number> {
  const { storage } = app.services;
  const before = lasting(app.getState());
  const remains: MemoryStorage[] = [];
  storage.onWrite = () => remains.push(new MemoryStorage(storage.rows));
  await act();
  await settle();
  const after = lasting(app.getState());

  let found = before;
  for (const left of remains) {
    found = await foundIn(left);
    if (!isDeepStrictEqual(found, before) && !isDeepStrictEqual(found, after))
      break;
  }
  // Jest's own comparison is too slow to run at every write, so it runs only to show a difference.
  if (!isDeepStrictEqual(found, after)) expect(found).toStrictEqual(after);
  return remains.length;
}

test('killed at any write of a 30-day run, the app loses at most the action in flight', async () => {
  const app = await openApp({ bank });
  const random = seededRandom(1);
  let kills = 0;
  const step = async (act: () => unknown) => {
    kills += await killedAtEachWrite(app, act);
  };

  await step(() => app.dispatch(choosePlan(DEFAULT_CHOICES)));
  for (let day = 1; day <= 30; day++) {
    if (day === 10)
      await step(() =>
        app.dispatch(
          choosePlan({ ...DEFAULT_CHOICES, days: 18, region: 'hunan' }),
        ),
      );
    if (day % 7 === 0) {
      await step(() =>
        app.dispatch(reviewExamMisses(`exam-${day}`, ['mono-1', 'multi-30'])),
      );
      await step(() =>
        app.dispatch(
          keepAttempt({
            itemId: 'passage-1',
            fileName: `${day}.m4a`,
            durationSec: 90,
          }),
        ),
      );
    }
    app.dispatch(startStudy('planned'));
    while (cardOnShow(app)) {
      await step(() => answer(app, typicalRating(random)));
      if (random() < 0.05) await step(() => app.dispatch(undoRating()));
      app.dispatch(skipCountdown());
    }
    await step(() => openTomorrow(app));
  }
  expect(Object.values(app.getState().progress.reviews).flat()).toHaveLength(
    62,
  );
  await step(() => app.dispatch(resetProgress()));
  expect(kills).toBeGreaterThan(300);
});
