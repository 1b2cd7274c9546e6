export { RemindersScreen } from './screens/reminders-screen';
