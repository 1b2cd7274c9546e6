/** Key prefixes. A feature extends its own prefix, and any writer invalidates by prefix. */
export const QUERY_KEYS = {
  account: ['account'],
  combinations: ['combinations'],
  /** Also covers camp progress and achievements, which change only when a session is recorded. */
  history: ['history'],
  safetyNotice: ['safetyNotice'],
  settings: ['settings'],
  startup: ['startup'],
  subscription: ['subscription'],
  voices: ['voices'],
  workouts: ['workouts'],
} as const;
