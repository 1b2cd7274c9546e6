import { type Database, migrateDatabase } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { loadFonts } from '@core/theme';
import { preloadSettings } from '@features/settings';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { installBundledContent } from './install-bundled-content';
import { StartupErrorScreen } from './startup-error-screen';

void SplashScreen.preventAutoHideAsync();

async function prepareDatabase(database: Database, queryClient: QueryClient): Promise<void> {
  await migrateDatabase(database);
  await installBundledContent(database);
  await preloadSettings(queryClient, database);
}

/** Holds the splash screen until the fonts and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { database } = useServices();
  const { isPending, error, refetch } = useQuery({
    queryKey: QUERY_KEYS.startup,
    queryFn: async ({ client }) => {
      // A font failure falls back to the system font; the error screen needs the fonts too.
      const fontsSettled = Promise.allSettled([loadFonts()]);
      await prepareDatabase(database, client).finally(() => fontsSettled);
      return null;
    },
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (error) return <StartupErrorScreen error={error} onRetry={() => void refetch()} />;
  return isPending ? null : children;
}
