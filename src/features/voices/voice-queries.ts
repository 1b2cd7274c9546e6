import bundledPackAsset from '@assets/voices/default.zip';
import { QUERY_KEYS } from '@core/query';
import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import { parseVoicePack, type VoicePack } from './domain';
import { loadInstalledPack, type VoiceServices } from './load-voice-pack';

/** The prefix of every query that depends on which packs are installed. */
export const INSTALLED_VOICES_KEY = [...QUERY_KEYS.voices, 'installed'];

export interface LoadedVoice {
  pack: VoicePack;
  /** True if the requested voice is unusable, so that `pack` is the bundled voice instead. */
  isFallback: boolean;
}

export function fetchBundledPack(
  queryClient: QueryClient,
  { fileStore }: VoiceServices,
): Promise<VoicePack> {
  return queryClient.fetchQuery({
    queryKey: [...QUERY_KEYS.voices, 'bundled'],
    queryFn: async () => parseVoicePack(await fileStore.readAsset(bundledPackAsset)),
    gcTime: Infinity,
    // The calling query or mutation reports the failure.
    meta: { errorCategory: null },
  });
}

export function createVoiceQuery(
  services: VoiceServices,
  voiceId: string,
): FetchQueryOptions<LoadedVoice> {
  return {
    queryKey: [...INSTALLED_VOICES_KEY, 'pack', voiceId],
    queryFn: async ({ client }) => {
      const bundledPack = await fetchBundledPack(client, services);
      const requestedPack =
        voiceId === bundledPack.id
          ? bundledPack
          : await loadInstalledPack(services, voiceId, bundledPack);
      return { pack: requestedPack ?? bundledPack, isFallback: !requestedPack };
    },
    meta: { errorCategory: 'audio' },
  };
}

export function fetchVoice(
  queryClient: QueryClient,
  services: VoiceServices,
  voiceId: string,
): Promise<LoadedVoice> {
  return queryClient.fetchQuery(createVoiceQuery(services, voiceId));
}
