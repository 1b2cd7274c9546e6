export { ReminderSync } from './components/reminder-sync';
export { RemindersRow } from './components/reminders-row';
export { RemindersScreen } from './screens/reminders-screen';
