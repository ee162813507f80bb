import type { Reminder, Reminders } from 'services/reminders';

export class FakeReminders implements Reminders {
  allowed = true;
  scheduled: Reminder | null = null;

  isAllowed = (): Promise<boolean> => Promise.resolve(this.allowed);
  requestPermission = this.isAllowed;

  schedule(reminder: Reminder): Promise<void> {
    this.scheduled = reminder;
    return Promise.resolve();
  }

  cancel(): Promise<void> {
    this.scheduled = null;
    return Promise.resolve();
  }
}
