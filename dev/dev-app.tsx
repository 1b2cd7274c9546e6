import { type ReactNode, useEffect, useState } from 'react';

import { App } from '../App';
import { devControls, devServices, restoreDevState } from './dev-services';

declare global {
  /** Defined once the stand-ins have restored their state. */
  var roundcallDev: typeof devControls;
}

export function DevApp(): ReactNode {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreDevState().then(() => {
      globalThis.roundcallDev = devControls;
      setIsRestored(true);
    });
  }, []);

  return isRestored && <App services={devServices} />;
}
