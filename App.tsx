import './global.css';

import type { AppServices } from '@core/services';
import { SafetyNoticeGate } from '@features/onboarding';
import type { ReactNode } from 'react';

import { AppNavigation } from './src/navigation/app-navigation';
import { AppProviders } from './src/startup/app-providers';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <SafetyNoticeGate>
        <AppNavigation />
      </SafetyNoticeGate>
    </AppProviders>
  );
}
