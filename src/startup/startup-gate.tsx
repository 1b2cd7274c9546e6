import { migrateDatabase } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { type AppServices, useServices } from '@core/services';
import { loadFonts } from '@core/theme';
import { preloadLatestSessionRecord } from '@features/history';
import { preloadSettings } from '@features/settings';
import { preloadPremiumStatus } from '@features/subscription';
import { preloadWorkouts } from '@features/workouts';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { installBundledContent } from './install-bundled-content';
import { StartupErrorScreen } from './startup-error-screen';

void SplashScreen.preventAutoHideAsync();

async function loadLocalData(services: AppServices, queryClient: QueryClient): Promise<void> {
  await migrateDatabase(services.database);
  await installBundledContent(services.database);
  await preloadSettings(queryClient, services.database);
  await preloadPremiumStatus(queryClient, services);
  await preloadWorkouts(queryClient, services.database);
  await preloadLatestSessionRecord(queryClient, services.database);
}

/** Holds the splash screen until the fonts and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { isPending, error, refetch } = useQuery({
    queryKey: QUERY_KEYS.startup,
    queryFn: async ({ client }) => {
      // A font failure falls back to the system font; the error screen needs the fonts too.
      const fontsSettled = Promise.allSettled([loadFonts()]);
      await loadLocalData(services, client).finally(() => fontsSettled);
      return null;
    },
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (error) return <StartupErrorScreen error={error} onRetry={() => void refetch()} />;
  return isPending ? null : children;
}
