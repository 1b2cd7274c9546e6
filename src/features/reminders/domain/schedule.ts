import type { WeeklyReminder } from '@core/reminders';
import type { ReminderSettings } from '@features/settings/domain';
import { WEEKDAY_NAMES } from '@shared/weekdays';

import { formatTime, parseTime } from './time-of-day';

export function formatSchedule({ enabled, weekdays, time }: ReminderSettings): string {
  if (!enabled) return 'Off';
  const dayNames = WEEKDAY_NAMES.filter((_name, dayIndex) => weekdays.includes(dayIndex + 1));
  const days =
    dayNames.length === WEEKDAY_NAMES.length
      ? 'Every day'
      : dayNames.map((name) => name.slice(0, 3)).join(', ');
  return `${days} at ${formatTime(parseTime(time))}`;
}

export function buildReminders({ enabled, weekdays, time }: ReminderSettings): WeeklyReminder[] {
  if (!enabled) return [];
  return weekdays.map((weekday) => ({
    weekday,
    ...parseTime(time),
    title: 'Time to train',
    body: 'Wrap your hands. Your rounds are ready.',
  }));
}
