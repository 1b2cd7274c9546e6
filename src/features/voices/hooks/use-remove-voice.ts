import { useServices } from '@core/services';
import { useSettings, useUpdateSettings } from '@features/settings';
import { DEFAULT_VOICE_ID } from '@features/settings/domain';
import { SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { uninstallVoice } from '../install-voice';
import { INSTALLED_VOICES_KEY } from '../voice-queries';

export function useRemoveVoice(): (voiceId: string) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: async (voiceId: string) => {
      await uninstallVoice(services, voiceId);
      if (settings.voiceId === voiceId) updateSettings({ voiceId: DEFAULT_VOICE_ID });
    },
    onError: () => showToast(SAVE_FAILED_NOTICE),
    onSettled: () => queryClient.invalidateQueries({ queryKey: INSTALLED_VOICES_KEY }),
  }).mutate;
}
