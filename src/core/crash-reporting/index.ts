export type ErrorCategory = 'audio' | 'billing' | 'database' | 'download' | 'reminders' | 'render';

export interface CrashReporter {
  /** Reports a caught error as non-fatal. */
  recordError: (category: ErrorCategory, error: unknown) => void;
}
