import * as Notifications from 'expo-notifications';

import type { ReminderScheduler, WeeklyReminder } from '.';

const CHANNEL_ID = 'training-reminders';

function isGranted({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

/** Android 13 shows its permission prompt only after a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Training reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder({
  title,
  body,
  weekday,
  hour,
  minute,
}: WeeklyReminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: `${CHANNEL_ID}-${weekday}`,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // expo-notifications numbers weekdays from 1 = Sunday.
      weekday: (weekday % 7) + 1,
      hour,
      minute,
    },
  });
}

// No foreground handler is set, so a reminder never appears over an open session.
export const phoneReminderScheduler: ReminderScheduler = {
  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    const status = await Notifications.getPermissionsAsync();
    if (isGranted(status)) return true;
    return status.canAskAgain && isGranted(await Notifications.requestPermissionsAsync());
  },
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(reminders.map(scheduleReminder));
  },
};
