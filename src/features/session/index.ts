export { SessionRecovery } from './components/session-recovery';
export { useWorkoutAccess } from './hooks/use-workout-access';
export { PreSessionScreen } from './screens/pre-session-screen';
export { SessionScreen } from './screens/session-screen';
export { SummaryScreen } from './screens/summary-screen';
