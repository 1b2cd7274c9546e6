import { addDays } from 'date-fns/addDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';

/** The Monday that starts week index 0. */
export const FIRST_WEEK_DATE = '1969-12-29';

/** Returns the `yyyy-MM-dd` date of `time` in the device's current time zone. */
export function getLocalDate(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

export function getWeekIndex(localDate: string): number {
  return differenceInCalendarISOWeeks(parseISO(localDate), parseISO(FIRST_WEEK_DATE));
}

export function getWeekDate(weekIndex: number, dayIndex = 0): string {
  return getLocalDate(addDays(parseISO(FIRST_WEEK_DATE), weekIndex * 7 + dayIndex));
}

/** Returns Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate: string): string[] {
  const weekIndex = getWeekIndex(localDate);
  return range(7).map((dayIndex) => getWeekDate(weekIndex, dayIndex));
}

export function formatLocalDate(localDate: string, options: Intl.DateTimeFormatOptions): string {
  return parseISO(localDate).toLocaleDateString(undefined, options);
}
