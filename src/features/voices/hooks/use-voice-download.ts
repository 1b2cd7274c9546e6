import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { getSettings, useUpdateSettings } from '@features/settings';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { CatalogVoice, VoiceOption } from '../domain/voice-options';
import { InstallError, type InstallFailure, installVoice } from '../install-voice';
import { fetchBundledPack, INSTALLED_VOICES_KEY } from '../voice-queries';

export interface DownloadTask {
  voice: CatalogVoice;
  controller: AbortController;
  /** A store, so that progress renders only the progress bar. */
  receivedBytes: StoreApi<number>;
}

interface VoiceDownload {
  /** Present while a download runs. */
  task?: DownloadTask;
  /** The cause of the last download's failure. Cancellation is not a failure. */
  failure?: InstallFailure;
  startDownload: () => void;
}

/** An error of another type comes from the file system or the database. */
function getFailure(error: Error): InstallFailure {
  return error instanceof InstallError ? error.failure : 'storage';
}

/** The download's state lives in the mutation cache, so it continues after the picker closes. */
export function useVoiceDownload(option: VoiceOption): VoiceDownload {
  const services = useServices();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  const mutationKey = [...QUERY_KEYS.voices, 'download', option.id];

  async function downloadVoice({ voice, controller, receivedBytes }: DownloadTask): Promise<void> {
    const initialSettings = await getSettings(services.database);
    await installVoice(services, voice, await fetchBundledPack(queryClient, services), {
      signal: controller.signal,
      onProgress: receivedBytes.setState,
    });
    await queryClient.invalidateQueries({ queryKey: INSTALLED_VOICES_KEY });

    // A new voice is selected, unless the athlete picked another one in the meantime.
    const { voiceId } = await getSettings(services.database);
    if (!option.pack && voiceId === initialSettings.voiceId) updateSettings({ voiceId: voice.id });
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: downloadVoice,
    onError(error) {
      if (getFailure(error) !== 'network') services.crashReporter.recordError('download', error);
    },
    meta: { errorCategory: null },
  });

  function startDownload(): void {
    if (!option.download || queryClient.isMutating({ mutationKey })) return;
    mutate({
      voice: option.download,
      controller: new AbortController(),
      receivedBytes: createStore(() => 0),
    });
  }

  const lastMutation = useMutationState({ filters: { mutationKey } }).at(-1);
  const task = lastMutation?.variables as DownloadTask | undefined;
  if (lastMutation?.status === 'pending') return { startDownload, task };
  if (lastMutation?.error && !task?.controller.signal.aborted) {
    return { startDownload, failure: getFailure(lastMutation.error) };
  }
  return { startDownload };
}
