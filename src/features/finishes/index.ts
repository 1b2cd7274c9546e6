export { FinishDetailScreen } from './screens/finish-detail-screen';
export { FinishesScreen } from './screens/finishes-screen';
