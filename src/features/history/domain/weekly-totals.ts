import range from 'lodash/range';
import takeWhile from 'lodash/takeWhile';

import { getWeekIndex } from './calendar';

export interface WeeklyTotals {
  weekIndex: number;
  completedCount: number;
  roundsFinished: number;
  workSec: number;
}

/**
 * Counts consecutive weeks with a completed session. `weeks` is ordered newest first. The current
 * week cannot break a streak until it has ended.
 */
export function countStreakWeeks(weeks: readonly WeeklyTotals[], today: string): number {
  const currentWeekIndex = getWeekIndex(today);
  // Travel can put a record in the next week. A later one was recorded with an incorrect clock.
  const completedWeeks = weeks.filter(
    (week) => week.completedCount > 0 && week.weekIndex <= currentWeekIndex + 1,
  );
  const latestWeek = completedWeeks[0];
  if (!latestWeek || latestWeek.weekIndex < currentWeekIndex - 1) return 0;

  return takeWhile(
    completedWeeks,
    (week, offset) => week.weekIndex === latestWeek.weekIndex - offset,
  ).length;
}

/** Returns the last `weekCount` weeks, oldest first, including those without a session. */
export function listRecentWorkTimes(
  weeks: readonly WeeklyTotals[],
  today: string,
  weekCount: number,
): Pick<WeeklyTotals, 'weekIndex' | 'workSec'>[] {
  const endWeekIndex = getWeekIndex(today) + 1;
  return range(endWeekIndex - weekCount, endWeekIndex).map((weekIndex) => ({
    weekIndex,
    workSec: weeks.find((week) => week.weekIndex === weekIndex)?.workSec ?? 0,
  }));
}
