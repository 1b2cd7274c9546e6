import type { Database } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { SAVE_FAILED_NOTICE, useShowToast } from '@shared/components';
import {
  type QueryClient,
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';

import type { Settings } from '../domain';
import { getSettings, saveSettings } from '../settings-repository';

function createSettingsQuery(database: Database): UseSuspenseQueryOptions<Settings> {
  return { queryKey: QUERY_KEYS.settings, queryFn: () => getSettings(database), gcTime: Infinity };
}

/** Runs at startup, so that `useSettings` never suspends. */
export async function preloadSettings(queryClient: QueryClient, database: Database): Promise<void> {
  await queryClient.fetchQuery(createSettingsQuery(database));
}

export function useSettings(): Settings {
  const { database } = useServices();
  return useSuspenseQuery(createSettingsQuery(database)).data;
}

/** Applies changes optimistically. A failed write reverts them and shows a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (changes: Partial<Settings>) => saveSettings(database, changes),
    onMutate: (changes) => {
      queryClient.setQueryData<Settings>(
        QUERY_KEYS.settings,
        (settings) => settings && { ...settings, ...changes },
      );
    },
    onError: () => {
      showToast(SAVE_FAILED_NOTICE);
      return queryClient.invalidateQueries({ queryKey: QUERY_KEYS.settings });
    },
  }).mutate;
}
