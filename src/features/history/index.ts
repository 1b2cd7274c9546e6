export { LifetimeStats } from './components/lifetime-stats';
export { SessionReport } from './components/session-report';
export { WeekStrip } from './components/week-strip';
export { insertSessionRecord, listCampSessionTotals, listWeeklyTotals } from './history-repository';
export {
  preloadLatestSessionRecord,
  useCampSessionTotals,
  useLatestSessionRecord,
  useSessionRecord,
} from './hooks/use-history';
export { useToday } from './hooks/use-today';
export { HistoryDetailScreen } from './screens/history-detail-screen';
export { HistoryScreen } from './screens/history-screen';
