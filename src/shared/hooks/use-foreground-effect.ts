import { useEffect } from 'react';

import { addForegroundListener } from '../app-state';

/** Calls the memoized `callback` on mount, when it changes, and on each return to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useEffect(() => {
    callback();
    return addForegroundListener(callback);
  }, [callback]);
}
