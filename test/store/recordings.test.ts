import { validate } from 'uuid';
import { SECOND_MS } from 'core/calendar/day';
import { selectAttemptsOf } from 'store/recordings/selectors';
import { keepAttempt } from 'store/recordings/thunks';
import {
  killAndOpen,
  openApp,
  relaunch,
  settle,
  type App,
} from 'test/support/app';

async function record(
  app: App,
  take: number,
  itemId = 'passage-1',
): Promise<void> {
  const fileName = `${take}.m4a`;
  app.services.recorder.files.add(fileName);
  app.services.clock.advance(SECOND_MS);
  await app.dispatch(keepAttempt({ itemId, fileName, durationSec: 1 }));
}

async function atTheLimit(): Promise<App> {
  const app = await openApp();
  for (let take = 1; take <= 200; take++) await record(app, take);
  return relaunch(app);
}

const fileNames = (app: App) =>
  selectAttemptsOf(app.getState(), 'passage-1').map(({ fileName }) => fileName);

test("an item's attempts are kept, the newest first, each under a uuid", async () => {
  const app = await openApp();
  await record(app, 1);
  await record(app, 2, 'passage-2');
  await record(app, 3);
  expect(fileNames(await relaunch(app))).toEqual(['3.m4a', '1.m4a']);
  expect(validate(selectAttemptsOf(app.getState(), 'passage-2')[0]!.id)).toBe(
    true,
  );
});

describe('past 200 attempts', () => {
  test('the oldest goes, with its file', async () => {
    const app = await atTheLimit();
    await record(app, 201);
    const kept = fileNames(await relaunch(app));
    expect(kept).toHaveLength(200);
    expect(kept).not.toContain('1.m4a');
    expect(app.services.recorder.files).toEqual(new Set(kept));
  });

  test('the new one stays even when the clock makes it the oldest', async () => {
    const app = await atTheLimit();
    app.services.clock.set('2026-01-01T12:00');
    await record(app, 201);
    expect(fileNames(app)).toContain('201.m4a');
  });

  test('no file goes while a saved attempt still names it', async () => {
    const app = await atTheLimit();
    app.services.storage.failing.add('setMany');
    await record(app, 201);
    expect(fileNames(await killAndOpen(app))).toContain('1.m4a');
    expect(app.services.recorder.files).toContain('1.m4a');
  });

  test('a file that could not be deleted goes at the next launch', async () => {
    const app = await atTheLimit();
    jest
      .spyOn(app.services.recorder, 'remove')
      .mockRejectedValueOnce(new Error('Busy'));
    await record(app, 201);
    expect(app.services.recorder.files).toContain('1.m4a');
    const reopened = await relaunch(app);
    await settle();
    expect(app.services.recorder.files).not.toContain('1.m4a');
    expect(reopened.getState().recordings.trash).toEqual([]);
  });
});
