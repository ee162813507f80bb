import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { PALETTES } from 'constants/theme/palette';
import type { Reminder, Reminders } from 'services/reminders';

/** Names the notification and its Android channel. A trigger replaces any other with its id. */
const ID = 'daily-reminder';

const allows = async ({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(ID));

async function schedule({ firstAt, title, body }: Reminder): Promise<void> {
  await notifee.createChannel({ id: ID, name: title, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: ID,
      title,
      body,
      android: {
        channelId: ID,
        smallIcon: 'ic_notification',
        color: PALETTES.light.brand,
        // Without this, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt,
      repeatFrequency: RepeatFrequency.DAILY,
      // An exact alarm needs a special permission, without which notifee silently drops it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createPhoneReminders(): Reminders {
  // notifee expects a handler, and a reminder leaves it nothing to do.
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    isAllowed: () => notifee.getNotificationSettings().then(allows),
    requestPermission: () =>
      notifee.requestPermission({ badge: false, carPlay: false }).then(allows),
    schedule,
    cancel: () => notifee.cancelTriggerNotification(ID),
  };
}
