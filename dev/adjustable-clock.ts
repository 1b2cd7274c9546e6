import { type Clock, systemClock } from '@core/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface AdjustableClock extends Clock {
  state: StoreApi<{ offsetMs: number }>;
  /** Moves the wall clock, as a change in the phone's settings does. `deltaMs` may be negative. */
  shiftDate: (deltaMs: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  const state = createStore(() => ({ offsetMs: 0 }));

  return {
    state,
    getEpochMs: () => systemClock.getEpochMs() + state.getState().offsetMs,
    getMonotonicMs: systemClock.getMonotonicMs,
    shiftDate: (deltaMs) => state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + deltaMs })),
  };
}
