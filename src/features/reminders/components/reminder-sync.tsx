import { useServices } from '@core/services';
import { useSettings, useUpdateSettings } from '@features/settings';
import type { ReminderSettings } from '@features/settings/domain';
import { useShowToast } from '@shared/components';
import { useForegroundEffect } from '@shared/hooks';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { buildReminders } from '../domain';

/**
 * Makes the scheduled notifications match the settings. It repeats on each foreground, because the
 * permission or the time zone may have changed, and Android does not reschedule for a new zone.
 */
export function ReminderSync(): null {
  const { reminderScheduler } = useServices();
  const { reminders } = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  const { mutate: syncReminders } = useMutation({
    // A shared scope runs the mutations in order, so the last edit wins.
    scope: { id: 'reminders' },
    meta: { errorCategory: 'reminders' },
    mutationFn: async (settings: ReminderSettings) => {
      if (settings.enabled && !(await reminderScheduler.hasPermission())) {
        updateSettings({ reminders: { ...settings, enabled: false, isPermissionDenied: true } });
      } else {
        await reminderScheduler.replaceReminders(buildReminders(settings));
      }
    },
    onError: () =>
      showToast({
        tone: 'error',
        title: 'Reminders weren’t updated',
        message: 'We’ll try again when you next open Roundcall.',
      }),
  });

  useForegroundEffect(useCallback(() => syncReminders(reminders), [reminders, syncReminders]));

  return null;
}
