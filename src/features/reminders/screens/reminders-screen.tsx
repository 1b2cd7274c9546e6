import { useServices } from '@core/services';
import { useSettings, useUpdateSettings } from '@features/settings';
import type { ReminderSettings } from '@features/settings/domain';
import { Button, EmptyState, Notice, RowGroup, StackScreen, SwitchRow } from '@shared/components';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { TimePicker } from '../components/time-picker';
import { WeekdayPicker } from '../components/weekday-picker';
import { formatSchedule, parseTime, serializeTime } from '../domain';

export function RemindersScreen(): ReactNode {
  const { reminderScheduler } = useServices();
  const { reminders } = useSettings();
  const updateSettings = useUpdateSettings();

  function updateReminders(changes: Partial<ReminderSettings>): void {
    updateSettings({ reminders: { ...reminders, ...changes } });
  }

  const { mutate: enableReminders } = useMutation({
    meta: { errorCategory: 'reminders' },
    mutationFn: () => reminderScheduler.requestPermission(),
    onSettled: (isGranted = false) =>
      updateReminders({ enabled: isGranted, isPermissionDenied: !isGranted }),
  });

  return (
    <StackScreen title="Reminders">
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me to train"
          subtitle={formatSchedule(reminders)}
          value={reminders.enabled}
          onChange={(enabled) => (enabled ? enableReminders() : updateReminders({ enabled }))}
        />
      </RowGroup>
      {reminders.isPermissionDenied && (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Reminders need notifications"
          message="Allow them for Roundcall in your phone’s settings, then turn reminders on again."
        >
          <Button
            role="link"
            label="Open settings"
            variant="secondary"
            onPress={() => void openSettings()}
          />
        </Notice>
      )}
      {reminders.enabled ? (
        <>
          <WeekdayPicker
            weekdays={reminders.weekdays}
            onChange={(weekdays) => updateReminders({ weekdays })}
          />
          <TimePicker
            time={parseTime(reminders.time)}
            onChange={(time) => updateReminders({ time: serializeTime(time) })}
          />
        </>
      ) : (
        <EmptyState
          pose="jab"
          title="Make it a habit"
          message="Pick your days and a time, and we’ll tell you when to glove up."
        />
      )}
    </StackScreen>
  );
}
