import { type ReactNode, useEffect, useState } from 'react';

import { App } from '../App';
import { devControls, devServices, restoreDevState } from './dev-services';
import { DevPanel } from './panel/dev-panel';

declare global {
  /** Defined once the fakes have restored their state. */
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

  if (!isRestored) return null;

  return (
    <>
      <App services={devServices} />
      <DevPanel />
    </>
  );
}
