import { useAppNavigation } from '@core/routes';
import { useServices } from '@core/services';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { liveSessionStore } from '../live-session-store';
import { recoverSession } from '../recover-session';

/** At launch, opens a session that a crash or kill interrupted. It needs no Premium. */
export function SessionRecovery(): null {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const { mutate } = useMutation({
    mutationFn: () => recoverSession(services, queryClient),
    onSuccess(session) {
      if (!session) return;
      liveSessionStore.setState({ session });
      navigation.navigate('Session');
    },
  });

  useEffect(() => {
    if (!liveSessionStore.getState().session) mutate();
  }, [mutate]);

  return null;
}
