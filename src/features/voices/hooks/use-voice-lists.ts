import { readResponse, useApiClient } from '@core/api';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CatalogVoice, LocalVoice } from '../domain/voice-options';
import { listInstalledVoices } from '../voice-pack-repository';
import { fetchBundledPack, fetchVoice, INSTALLED_VOICES_KEY } from '../voice-queries';

/** Lists the bundled voice, and each installed voice whose pack is usable. */
export function useLocalVoices(): UseQueryResult<LocalVoice[]> {
  const services = useServices();

  return useQuery({
    queryKey: [...INSTALLED_VOICES_KEY, 'list'],
    queryFn: async ({ client }) => {
      const localVoices: LocalVoice[] = [{ pack: await fetchBundledPack(client, services) }];
      for (const { id, size } of await listInstalledVoices(services.database)) {
        const { pack, isFallback } = await fetchVoice(client, services, id);
        if (!isFallback) localVoices.push({ pack, size });
      }
      return localVoices;
    },
  });
}

export function useVoiceCatalog(): UseQueryResult<CatalogVoice[]> {
  const api = useApiClient();

  return useQuery({
    queryKey: [...QUERY_KEYS.voices, 'catalog'],
    queryFn: () => readResponse(api.GET('/voices')),
    staleTime: 0,
    meta: { errorCategory: null },
  });
}
