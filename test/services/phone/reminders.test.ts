import type { Reminders } from 'services/reminders';
import { SYSTEMS } from './support/platform';

const STATUS = { undecided: -1, denied: 0, authorized: 1 };
const DAILY = 1;
const INEXACT_EVEN_WHEN_IDLE = 1;
const REMINDER = {
  firstAt: Date.parse('2027-03-02T20:00'),
  title: '该练习了',
  body: '今天的内容已排好',
};

jest.useFakeTimers({ now: Date.parse('2027-03-01T21:00') });

/** notifee's own JavaScript, which checks every argument, runs over a fake native side. */
function install(system: string) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const phone = {
    status: STATUS.undecided,
    answer: STATUS.authorized,
    channels: new Map<string, { blocked: boolean }>(),
    triggers: new Map<string, object>(),
  };
  Platform.OS = system;
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => ({
      authorizationStatus: phone.status,
    }),
    requestPermission: async () => ({
      authorizationStatus: (phone.status = phone.answer),
    }),
    createChannel: async ({ id }: { id: string }) =>
      phone.channels.set(id, { blocked: false }),
    isChannelBlocked: async (id: string) =>
      phone.channels.get(id)?.blocked ?? false,
    createTriggerNotification: async (
      notification: { id: string },
      trigger: object,
    ) => phone.triggers.set(notification.id, { ...notification, ...trigger }),
    cancelTriggerNotification: async (id: string) => phone.triggers.delete(id),
    cancelAllNotificationsWithIds: async ([id]: [string]) =>
      phone.triggers.delete(id),
  };
  const reminders: Reminders =
    require('services/phone/reminders').createPhoneReminders();
  return { phone, reminders };
}

describe.each(SYSTEMS)('reminders on %s', system => {
  it('keeps exactly one daily reminder, also after the system drops it', async () => {
    const { phone, reminders } = install(system);
    await reminders.schedule(REMINDER);
    phone.triggers.clear();
    await reminders.schedule({ ...REMINDER, title: 'Time to practise' });
    await reminders.schedule(REMINDER);
    expect([...phone.triggers.values()]).toMatchObject([
      {
        title: REMINDER.title,
        body: REMINDER.body,
        timestamp: REMINDER.firstAt,
        repeatFrequency: DAILY,
      },
    ]);
    await reminders.cancel();
    expect(phone.triggers.size).toBe(0);
  });

  it.each([
    { answer: STATUS.authorized, allowed: true },
    { answer: STATUS.denied, allowed: false },
  ])(
    'follows the answer to its question: $allowed',
    async ({ answer, allowed }) => {
      const { phone, reminders } = install(system);
      phone.answer = answer;
      expect(await reminders.isAllowed()).toBe(false);
      expect(await reminders.requestPermission()).toBe(allowed);
      expect(await reminders.isAllowed()).toBe(allowed);
    },
  );
});

it('needs no exact alarm on Android, opens the app, and heeds a muted channel', async () => {
  const { phone, reminders } = install('android');
  await reminders.schedule(REMINDER);
  const [channelId, channel] = [...phone.channels][0]!;
  expect([...phone.triggers.values()]).toMatchObject([
    {
      alarmManager: { type: INEXACT_EVEN_WHEN_IDLE },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      },
    },
  ]);
  await reminders.requestPermission();
  channel.blocked = true;
  expect(await reminders.isAllowed()).toBe(false);
});
