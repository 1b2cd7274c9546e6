export { buildReminders, formatSchedule } from './schedule';
export { formatHour, parseTime, serializeTime, type TimeOfDay } from './time-of-day';
