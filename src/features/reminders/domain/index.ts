import type { WeeklyReminder } from '@core/reminders';
import type { ReminderSettings } from '@features/settings/domain';
import { WEEKDAY_NAMES } from '@shared/weekdays';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function parseTime(time: ReminderSettings['time']): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function serializeTime({ hour, minute }: TimeOfDay): ReminderSettings['time'] {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Formats in the device locale's 12-hour or 24-hour style. */
function formatTime({ hour, minute }: TimeOfDay): string {
  return new Date(2000, 0, 1, hour, minute).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatHour(hour: number): string {
  return new Date(2000, 0, 1, hour).toLocaleTimeString(undefined, { hour: 'numeric' });
}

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
