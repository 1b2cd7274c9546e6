import type { ReminderSettings } from '@features/settings/domain';
import { padTwoDigits } from '@shared/format';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export function parseTime(time: ReminderSettings['time']): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function serializeTime({ hour, minute }: TimeOfDay): ReminderSettings['time'] {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Formats in the device locale's 12-hour or 24-hour style. */
export function formatTime({ hour, minute }: TimeOfDay): string {
  return new Date(2000, 0, 1, hour, minute).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatHour(hour: number): string {
  return new Date(2000, 0, 1, hour).toLocaleTimeString(undefined, { hour: 'numeric' });
}
