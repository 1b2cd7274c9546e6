export interface Clock {
  /** Wall-clock time. The user can change it, so it never measures a duration. */
  getEpochMs: () => number;
  getMonotonicMs: () => number;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
