export { RemindersScreen } from './screens/reminders-screen';
export { ReminderSync } from './components/reminder-sync';
export { RemindersRow } from './components/reminders-row';
