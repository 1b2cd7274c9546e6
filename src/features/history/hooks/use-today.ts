import { useServices } from '@core/services';
import { addForegroundListener } from '@shared/app-state';
import { useSyncExternalStore } from 'react';

import { getLocalDate } from '../domain';

/** Returns the local date, and renders again if it changed while the app was in the background. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(addForegroundListener, () => getLocalDate(clock.getEpochMs()));
}
