import { useServices } from '@core/services';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '../domain';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the local date, and renders again if it changed while the app was in the background. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getLocalDate(clock.getEpochMs()));
}
