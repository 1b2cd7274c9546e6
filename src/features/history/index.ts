export { HistoryDetailScreen } from './screens/history-detail-screen';
export { HistoryScreen } from './screens/history-screen';
