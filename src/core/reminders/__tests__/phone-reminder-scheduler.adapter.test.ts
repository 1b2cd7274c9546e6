import * as Notifications from 'expo-notifications';

import { phoneReminderScheduler } from '../phone-reminder-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const buildPermission = (status: object) =>
  ({ granted: false, canAskAgain: true, ...status }) as Notifications.NotificationPermissionsStatus;

beforeEach(() => jest.clearAllMocks());

it.each([
  ['Monday', 1, 2],
  ['Saturday', 6, 7],
  ['Sunday', 7, 1],
])('converts %s from ISO weekday %i to trigger weekday %i', async (_name, weekday, expected) => {
  await phoneReminderScheduler.replaceReminders([
    { weekday, hour: 7, minute: 30, title: 'Title', body: 'Body' },
  ]);

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ trigger: { type: 'weekly', weekday: expected, hour: 7, minute: 30 } }],
  ]);
});

it('creates the Android channel before it requests permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission({}));
  notifications.requestPermissionsAsync.mockImplementation(() =>
    Promise.resolve(
      buildPermission({ granted: notifications.setNotificationChannelAsync.mock.calls.length > 0 }),
    ),
  );

  expect(await phoneReminderScheduler.requestPermission()).toBe(true);
});

it('does not prompt when the system allows no further request', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission({ canAskAgain: false }));

  expect(await phoneReminderScheduler.requestPermission()).toBe(false);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('treats provisional iOS authorization as permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(
    buildPermission({ ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL } }),
  );

  expect(await phoneReminderScheduler.hasPermission()).toBe(true);
});
