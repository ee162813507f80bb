import type { Clock } from 'services/clock';
import type { Reminders } from 'services/reminders';

const DAY_MS = 86_400_000;
const CHECK_PERIOD_MS = 1000;

/** Shows the reminder while the page is open, by the preview's own clock. */
export function createBrowserReminders(clock: Clock): Reminders {
  let timer: number | undefined;
  return {
    isAllowed: async () =>
      (await navigator.permissions.query({ name: 'notifications' })).state ===
      'granted',
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    schedule({ firstAt, title, body }) {
      let nextAt = firstAt;
      clearInterval(timer);
      timer = window.setInterval(() => {
        if (clock.now() < nextAt) return;
        new Notification(title, { body, tag: 'daily' });
        nextAt += DAY_MS;
      }, CHECK_PERIOD_MS);
      return Promise.resolve();
    },
    cancel() {
      clearInterval(timer);
      return Promise.resolve();
    },
  };
}
