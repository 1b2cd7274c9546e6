export { SessionRecovery } from './components/session-recovery';
export { PreSessionScreen } from './screens/pre-session-screen';
export { SessionScreen } from './screens/session-screen';
export { SummaryScreen } from './screens/summary-screen';
