import { createQueryClient } from '@core/query';
import { type AppServices, ServicesContext } from '@core/services';
import { ThemeProvider } from '@core/theme';
import { ReminderSync } from '@features/reminders';
import { SubscriptionSync } from '@features/subscription';
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { ToastProvider } from '@shared/components';
import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './crash-boundary';
import { StartupGate } from './startup-gate';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.crashReporter));

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <CrashBoundary>
                <TrueSheetProvider>
                  <ToastProvider>
                    <StartupGate>
                      <SubscriptionSync />
                      <ReminderSync />
                      {children}
                    </StartupGate>
                  </ToastProvider>
                </TrueSheetProvider>
              </CrashBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
