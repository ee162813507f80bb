import { setReminder, syncReminder } from 'store/settings/reminder';
import { preferencesChanged, selectSettings } from 'store/settings/slice';
import { openApp, relaunch, type App } from 'test/support/app';
import { MemoryStorage } from 'test/support/storage';

const TEXT = { title: 'Time to study', body: 'Your cards are ready.' };

const settingsOf = (app: App) => selectSettings(app.getState());

async function remindedAt(time: string): Promise<App> {
  const app = await openApp();
  app.services.clock.set('2027-06-01T21:00');
  await app.dispatch(setReminder(time, TEXT));
  return app;
}

test('preferences are kept', async () => {
  const app = await openApp();
  const preferences = {
    language: 'zh',
    playbackRate: 0.75,
    pinyinDefault: false,
  } as const;
  app.dispatch(preferencesChanged(preferences));
  expect(settingsOf(await relaunch(app))).toMatchObject(preferences);
});

describe('the reminder', () => {
  test.each([
    ['20:00', '2027-06-02T20:00'],
    ['21:00', '2027-06-02T21:00'],
    ['21:01', '2027-06-01T21:01'],
    ['00:05', '2027-06-02T00:05'],
  ])('for %s, chosen at 21:00, first shows at %s', async (time, first) => {
    const { services } = await remindedAt(time);
    expect(services.reminders.scheduled).toEqual({
      ...TEXT,
      firstAt: Date.parse(first),
    });
  });

  test('is set again at launch after the system has dropped it', async () => {
    const app = await remindedAt('20:00');
    app.services.reminders.scheduled = null;
    app.services.clock.set('2027-06-05T08:00');
    await (await relaunch(app)).dispatch(syncReminder(TEXT));
    expect(app.services.reminders.scheduled).toEqual({
      ...TEXT,
      firstAt: Date.parse('2027-06-05T20:00'),
    });
  });

  test('can be turned off', async () => {
    const app = await remindedAt('20:00');
    await app.dispatch(setReminder(null, TEXT));
    expect(app.services.reminders.scheduled).toBeNull();
    expect(settingsOf(app)).toMatchObject({
      reminderTime: null,
      reminderProblem: null,
    });
  });

  test('is off, and says why, when permission is refused', async () => {
    const app = await openApp();
    app.services.reminders.allowed = false;
    await app.dispatch(setReminder('20:00', TEXT));
    expect(app.services.reminders.scheduled).toBeNull();
    expect(settingsOf(app)).toMatchObject({
      reminderTime: null,
      reminderProblem: 'denied',
    });
  });

  test('goes off when permission is withdrawn, and says so until it is given back', async () => {
    const app = await remindedAt('20:00');
    const { reminders } = app.services;
    reminders.allowed = false;
    await app.dispatch(syncReminder(TEXT));
    const reopened = await relaunch(app);
    await reopened.dispatch(syncReminder(TEXT));
    expect(reminders.scheduled).toBeNull();
    expect(settingsOf(reopened)).toMatchObject({
      reminderTime: null,
      reminderProblem: 'denied',
    });
    reminders.allowed = true;
    await reopened.dispatch(syncReminder(TEXT));
    expect(settingsOf(reopened).reminderProblem).toBeNull();
  });

  test('says so when the system will not schedule it, and keeps its time for the next try', async () => {
    const app = await openApp();
    jest
      .spyOn(app.services.reminders, 'schedule')
      .mockRejectedValueOnce(new Error('No alarms'));
    await app.dispatch(setReminder('07:30', TEXT));
    expect(settingsOf(app)).toMatchObject({
      reminderTime: '07:30',
      reminderProblem: 'failed',
    });
    await app.dispatch(syncReminder(TEXT));
    expect(settingsOf(app).reminderProblem).toBeNull();
    expect(app.services.reminders.scheduled).not.toBeNull();
  });

  test('is left alone when the settings could not be read', async () => {
    const app = await remindedAt('20:00');
    const storage = new MemoryStorage();
    storage.failing.add('getAllKeys');
    await (await relaunch(app, { storage })).dispatch(syncReminder(TEXT));
    expect(app.services.reminders.scheduled).not.toBeNull();
  });
});
