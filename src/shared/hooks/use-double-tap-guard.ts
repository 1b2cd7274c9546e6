import { useServices } from '@core/services';
import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs its action unless the tap is the second of a double tap. */
export function useDoubleTapGuard({
  isMountedByTap,
}: {
  isMountedByTap: boolean;
}): (action: () => void) => void {
  const { clock } = useServices();
  const lastTapMsRef = useRef(isMountedByTap ? clock.getMonotonicMs() : -Infinity);

  return (action) => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastTapMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapMsRef.current = nowMs;
    action();
  };
}
