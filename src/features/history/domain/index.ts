export {
  FIRST_WEEK_DATE,
  formatLocalDate,
  getLocalDate,
  getWeekDate,
  getWeekIndex,
  listWeekDates,
} from './calendar';
export type { CampSessionTotals, SessionRecord, StoredSessionRecord } from './session-record';
export { countStreakWeeks, listRecentWorkTimes, type WeeklyTotals } from './weekly-totals';
