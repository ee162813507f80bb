import dayjs from 'dayjs';
import type { Reminder } from 'services/reminders';
import type { AppThunk } from 'store/types';
import { reminderChanged } from './slice';

type ReminderText = Pick<Reminder, 'title' | 'body'>;

const DENIED = reminderChanged({
  reminderTime: null,
  reminderProblem: 'denied',
});
const FAILED = reminderChanged({ reminderProblem: 'failed' });

/** The first instant after now at which the local clock reads this `HH:mm`. */
function nextOccurrence(time: string, nowMs: number): number {
  const after = (days: number): number =>
    dayjs(
      `${dayjs(nowMs).add(days, 'day').format('YYYY-MM-DD')} ${time}`,
    ).valueOf();
  return after(0) > nowMs ? after(0) : after(1);
}

/** Makes the system's reminder match the setting. The system can drop a trigger or withdraw permission at any time. */
export const syncReminder =
  (text: ReminderText): AppThunk<Promise<void>> =>
  async (dispatch, getState, { reminders, clock }) => {
    if (getState().saving.status !== 'ready') return;
    try {
      const isAllowed = await reminders.isAllowed();
      const { reminderTime } = getState().settings;
      if (isAllowed) dispatch(reminderChanged({ reminderProblem: null }));
      else if (reminderTime !== null) dispatch(DENIED);
      await (isAllowed && reminderTime !== null
        ? reminders.schedule({
            ...text,
            firstAt: nextOccurrence(reminderTime, clock.now()),
          })
        : reminders.cancel());
    } catch {
      if (getState().settings.reminderTime !== null) dispatch(FAILED);
    }
  };

/** Sets the daily reminder to an `HH:mm`, asking for permission if need be, or turns it off with null. */
export const setReminder =
  (time: string | null, text: ReminderText): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { reminders }) => {
    const isRefused =
      time !== null &&
      !(await reminders.requestPermission().catch(() => false));
    dispatch(
      isRefused
        ? DENIED
        : reminderChanged({ reminderTime: time, reminderProblem: null }),
    );
    await dispatch(syncReminder(text));
  };
