import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { flushUpdates, pressControl, renderRoute } from '@tests/render-app';
import { openSettings } from 'expo-linking';

jest.mock('expo-linking');

async function enableReminders({ isPermissionGranted = true } = {}) {
  const services = await createTestServices();
  const { state } = services.reminderScheduler;
  state.setState({ isPermissionGranted });
  await renderRoute(services, 'Reminders');
  await pressControl(/^Remind me/, 'switch');
  return {
    services,
    listWeekdays: () => state.getState().reminders.map((reminder) => reminder.weekday),
  };
}

it('schedules one reminder per selected day after several edits', async () => {
  const { listWeekdays } = await enableReminders();

  await pressControl('Wednesday', 'checkbox');
  await pressControl('Sunday', 'checkbox');

  expect(listWeekdays()).toEqual([1, 5, 7]);
});

it('reschedules when the time changes', async () => {
  const { services } = await enableReminders();

  fireEvent(screen.getByLabelText('Minute'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await flushUpdates();

  expect(services.reminderScheduler.state.getState().reminders[0]).toMatchObject({
    hour: 18,
    minute: 5,
  });
});

it('cancels all reminders when the toggle is turned off', async () => {
  const { listWeekdays } = await enableReminders();

  await pressControl(/^Remind me/, 'switch');

  expect(listWeekdays()).toEqual([]);
});

it('refuses to remove the last day', async () => {
  const { listWeekdays } = await enableReminders();

  for (const weekdayName of ['Monday', 'Wednesday', 'Friday'])
    await pressControl(weekdayName, 'checkbox');

  expect(screen.getByText('Keep at least one day, or turn reminders off')).toBeOnTheScreen();
  expect(listWeekdays()).toEqual([5]);
});

it('turns the toggle off and links to settings when permission is denied', async () => {
  await enableReminders({ isPermissionGranted: false });

  await pressControl('Open settings', 'link');

  expect(screen.getByRole('switch', { name: /^Remind me/ })).not.toBeChecked();
  expect(openSettings).toHaveBeenCalled();
});

it('turns reminders off when permission is revoked later', async () => {
  const { services, listWeekdays } = await enableReminders();
  screen.unmount();

  services.reminderScheduler.state.setState({ isPermissionGranted: false });
  await renderRoute(services, 'Reminders');

  expect(await screen.findByRole('link', { name: 'Open settings' })).toBeOnTheScreen();
  expect(listWeekdays()).toEqual([]);
});
