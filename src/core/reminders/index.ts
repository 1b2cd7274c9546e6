export interface WeeklyReminder {
  /** ISO 8601 weekday: 1 is Monday, 7 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and returns whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders: (reminders: WeeklyReminder[]) => Promise<void>;
}
