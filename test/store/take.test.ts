import { selectAttemptsOf } from 'store/recordings/selectors';
import { endTake, recordAttempt } from 'store/recordings/take';
import { openApp, relaunch, settle } from 'test/support/app';

const ITEM = 'initial:b';

test('ending a take frees the microphone and keeps it, even before it has started', async () => {
  const app = await openApp();
  void app.dispatch(recordAttempt(ITEM));
  await app.dispatch(endTake());
  expect(app.services.recorder.listener).toBeNull();
  expect(
    selectAttemptsOf(app.getState(), ITEM).map(({ fileName }) => fileName),
  ).toEqual([...app.services.recorder.files]);
  expect(app.services.recorder.files.size).toBe(1);
});

test('a call ends a take and keeps it', async () => {
  const app = await openApp();
  const kept = app.dispatch(recordAttempt(ITEM));
  await settle();
  app.services.recorder.listener!.onInterrupted();
  await kept;
  expect(selectAttemptsOf(app.getState(), ITEM)).toHaveLength(1);
});

test('a take that cannot start fails alone, and the next one works', async () => {
  const app = await openApp();
  app.services.recorder.permission = 'denied';
  await expect(app.dispatch(recordAttempt(ITEM))).rejects.toThrow(
    'No microphone',
  );
  app.services.recorder.permission = 'granted';
  void app.dispatch(recordAttempt(ITEM));
  await app.dispatch(endTake());
  expect(selectAttemptsOf(app.getState(), ITEM)).toHaveLength(1);
});

test('a launch deletes the file of a recording that was in progress at exit', async () => {
  const app = await openApp();
  void app.dispatch(recordAttempt(ITEM));
  await settle();
  expect(app.services.recorder.files.size).toBe(1);
  await relaunch(app);
  await settle();
  expect(app.services.recorder.files.size).toBe(0);
  // Clears the first instance's duration timeout.
  await app.dispatch(endTake());
});

test('a launch keeps the file of a completed recording', async () => {
  const app = await openApp();
  void app.dispatch(recordAttempt(ITEM));
  await app.dispatch(endTake());
  await relaunch(app);
  await settle();
  expect(app.services.recorder.files.size).toBe(1);
});
