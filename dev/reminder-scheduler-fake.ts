import type { ReminderScheduler, WeeklyReminder } from '@core/reminders';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeReminderState {
  isPermissionGranted: boolean;
  reminders: WeeklyReminder[];
}

interface FakeReminderScheduler extends ReminderScheduler {
  state: StoreApi<FakeReminderState>;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const state = createStore<FakeReminderState>(() => ({
    isPermissionGranted: true,
    reminders: [],
  }));
  const hasPermission = (): Promise<boolean> =>
    Promise.resolve(state.getState().isPermissionGranted);

  return {
    state,
    hasPermission,
    requestPermission: hasPermission,
    replaceReminders: (reminders) => Promise.resolve(state.setState({ reminders })),
  };
}
