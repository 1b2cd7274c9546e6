import bundledPackAsset from '@assets/voices/default.zip';
import type { FileStore } from '@core/files';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useSettings } from '@features/settings';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { parseVoicePack, type VoicePack } from '../domain';
import { loadInstalledPack } from '../load-voice-pack';

/** The prefix of every query that depends on which packs are installed. */
export const INSTALLED_VOICES_KEY = [...QUERY_KEYS.voices, 'installed'];

interface ActiveVoice {
  pack: VoicePack;
  /** True if the selected voice is unusable, so that `pack` is the bundled voice instead. */
  isFallback: boolean;
}

export function fetchBundledPack(
  queryClient: QueryClient,
  fileStore: FileStore,
): Promise<VoicePack> {
  return queryClient.fetchQuery({
    queryKey: [...QUERY_KEYS.voices, 'bundled'],
    queryFn: async () => parseVoicePack(await fileStore.readAsset(bundledPackAsset)),
    gcTime: Infinity,
    // The calling query or mutation reports the failure.
    meta: { errorCategory: null },
  });
}

export function useActiveVoice(): UseQueryResult<ActiveVoice> {
  const services = useServices();
  const { voiceId } = useSettings();

  return useQuery({
    queryKey: [...INSTALLED_VOICES_KEY, 'active', voiceId],
    queryFn: async ({ client }) => {
      const bundledPack = await fetchBundledPack(client, services.fileStore);
      const selectedPack =
        voiceId === bundledPack.id
          ? bundledPack
          : await loadInstalledPack(services, voiceId, bundledPack);
      return { pack: selectedPack ?? bundledPack, isFallback: !selectedPack };
    },
    meta: { errorCategory: 'audio' },
  });
}
