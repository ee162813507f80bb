export interface Reminder {
  /** When it first shows, in ms since 1970. It then repeats daily. */
  firstAt: number;
  title: string;
  body: string;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder, so that there is never more than one. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(): Promise<void>;
}
