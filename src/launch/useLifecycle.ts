import { useEffect } from 'react';
import { SECOND_MS } from 'core/calendar/day';
import { useForeground } from 'hooks/useForeground';
import { useInterval } from 'hooks/useInterval';
import { useReminderText } from 'hooks/useReminderText';
import { useAppDispatch } from 'hooks/useStore';
import { launch, setForeground, tick } from 'store/lifecycle';
import { syncReminder } from 'store/settings/reminder';

/** Opens the saved data, and then keeps the store in step with the clock and the system. */
export function useLifecycle(ready: boolean): void {
  const dispatch = useAppDispatch();
  const reminderText = useReminderText();

  useEffect(() => {
    // After a remount the store is open already, and last heard that the app had left.
    dispatch(setForeground(true));
    void dispatch(launch());
  }, [dispatch]);

  useEffect(() => {
    if (ready) void dispatch(syncReminder(reminderText));
  }, [dispatch, ready, reminderText]);

  useInterval(() => dispatch(tick()), ready ? SECOND_MS : null);

  useForeground(inFront => {
    dispatch(setForeground(inFront));
    if (ready && inFront) void dispatch(syncReminder(reminderText));
  });
}
